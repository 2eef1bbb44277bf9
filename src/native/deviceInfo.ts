import type {DeviceIdentity} from '@porchlight/core/schemas/device';

export interface DeviceInfo {
  appVersion: string;
  /** The region of the phone's settings (ISO 3166-1 alpha-2). */
  countryCode: string | null;
  getIdentity(): Promise<DeviceIdentity>;
}
