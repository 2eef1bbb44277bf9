import {
  classifyProbeResult,
  parseAndroidNetwork,
  parseIosNetwork,
} from '@porchlight/core/network/networkFacts';
import {requireNativeModule, type NativeModule} from 'expo';
import {Linking, PermissionsAndroid, Platform} from 'react-native';
import {z} from 'zod';
import type {LocationAccess, Wifi} from '../wifi';

declare class WifiModule extends NativeModule<{onChange: () => void}> {
  readNetwork(): Promise<unknown>;
  /** Android only. */
  readLocationState(): Promise<unknown>;
  /** iOS only. */
  readLocationAccess(): Promise<unknown>;
  /** iOS only. */
  requestLocationAccess(): Promise<unknown>;
  /** iOS only. */
  sendProbe(url: string): Promise<unknown>;
}

type PlatformWifi = Omit<Wifi, 'subscribeToChanges'>;

const androidLocationSchema = z.object({hasPermission: z.boolean(), isEnabled: z.boolean()});
const iosLocationSchema = z.enum(['granted', 'requestable', 'blocked']);

/** Android detects captive portals itself, so this sends no probe. */
function createAndroidWifi(module: WifiModule): PlatformWifi {
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PermissionsAndroid.PERMISSIONS;
  // Android reveals a permanent denial only as the result of a request.
  let isBlocked = false;

  async function getLocationAccess(): Promise<LocationAccess> {
    const {hasPermission, isEnabled} = androidLocationSchema.parse(
      await module.readLocationState(),
    );
    if (hasPermission) {
      return isEnabled ? 'granted' : 'switched_off';
    }
    return isBlocked ? 'blocked' : 'requestable';
  }

  return {
    readNetwork: async () => parseAndroidNetwork(await module.readNetwork()),
    getLocationAccess,
    async requestLocationAccess() {
      const access = await getLocationAccess();
      if (access === 'switched_off') {
        await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      } else if (access === 'blocked') {
        await Linking.openSettings();
      } else {
        const results = await PermissionsAndroid.requestMultiple([
          ACCESS_FINE_LOCATION,
          ACCESS_COARSE_LOCATION,
        ]);
        isBlocked = results[ACCESS_FINE_LOCATION] === PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN;
      }
    },
  };
}

function createIosWifi(module: WifiModule, probeUrl: string): PlatformWifi {
  const getLocationAccess = async (): Promise<LocationAccess> =>
    iosLocationSchema.parse(await module.readLocationAccess());

  return {
    async readNetwork() {
      const facts = parseIosNetwork(await module.readNetwork());
      return facts.type === 'wifi'
        ? {...facts, captivePortal: classifyProbeResult(await module.sendProbe(probeUrl))}
        : facts;
    },
    getLocationAccess,
    async requestLocationAccess() {
      const isRequestable = (await getLocationAccess()) === 'requestable';
      await (isRequestable ? module.requestLocationAccess() : Linking.openSettings());
    },
  };
}

/** `probeUrl` is the backend's `probe` function. */
export function createPhoneWifi(probeUrl: string): Wifi {
  const module = requireNativeModule<WifiModule>('Wifi');
  return {
    ...(Platform.OS === 'android' ? createAndroidWifi(module) : createIosWifi(module, probeUrl)),
    subscribeToChanges(listener) {
      const subscription = module.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
