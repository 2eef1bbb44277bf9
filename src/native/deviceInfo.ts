import type {DeviceIdentity} from '@porchlight/core/schemas/device';

export interface DeviceInfo {
  appVersion: string;
  getIdentity(): Promise<DeviceIdentity>;
}
