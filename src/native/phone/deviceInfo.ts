import {deviceIdentitySchema, MAX_DEVICE_NAME_LENGTH} from '@porchlight/core/schemas/device';
import {getLocales} from 'expo-localization';
import {Platform} from 'react-native';
import {getDeviceName, getModel, getUniqueId, getVersion} from 'react-native-device-info';
import type {DeviceInfo} from '../deviceInfo';

export const phoneDeviceInfo: DeviceInfo = {
  appVersion: getVersion(),
  countryCode: getLocales()[0].regionCode,
  async getIdentity() {
    const [id, deviceName] = await Promise.all([getUniqueId(), getDeviceName()]);
    // The library answers "unknown" when the system withholds the name.
    const name = deviceName && deviceName !== 'unknown' ? deviceName : getModel();
    return deviceIdentitySchema.parse({
      id,
      platform: Platform.OS,
      name: name.slice(0, MAX_DEVICE_NAME_LENGTH),
    });
  },
};
