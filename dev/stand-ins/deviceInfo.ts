import type {DevicePlatform} from '@porchlight/core/schemas/device';
import type {StoreApi} from 'zustand';
import type {StateStorage} from 'zustand/middleware';
import {version} from '../../package.json';
import type {DeviceInfo} from '../../src/native/deviceInfo';
import {createPersistentStore} from './persistentStore';

interface DeviceControls {
  id: string;
  platform: DevicePlatform;
}

export interface DeviceInfoStandIn extends DeviceInfo {
  controls: StoreApi<DeviceControls>;
}

const DEVICE_NAMES: Record<DevicePlatform, string> = {android: 'Pixel 9', ios: 'iPhone 16'};

export function createDeviceInfoStandIn(storage: StateStorage): DeviceInfoStandIn {
  const controls = createPersistentStore<DeviceControls>('device', storage, {
    id: crypto.randomUUID(),
    platform: 'android',
  });
  // The store saves only on a change, and the generated id must outlive a restart.
  controls.setState({});
  return {
    controls,
    appVersion: version,
    countryCode: 'US',
    getIdentity() {
      const {id, platform} = controls.getState();
      return Promise.resolve({id, platform, name: DEVICE_NAMES[platform]});
    },
  };
}
