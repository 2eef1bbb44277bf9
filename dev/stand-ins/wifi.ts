import type {NetworkFacts} from '@porchlight/core/network/networkFacts';
import type {DevicePlatform} from '@porchlight/core/schemas/device';
import type {StoreApi} from 'zustand';
import type {StateStorage} from 'zustand/middleware';
import type {Connectivity} from '../../src/native/connectivity';
import type {LocationAccess, Wifi} from '../../src/native/wifi';
import {SAMPLE_NETWORKS} from '../sample-data/sampleNetworks';
import {createPersistentStore} from './persistentStore';

interface WifiControls {
  networkName: keyof typeof SAMPLE_NETWORKS;
  locationAccess: LocationAccess;
  /** How the user answers the permission prompt. */
  promptResult: 'granted' | 'blocked';
  isFailing: boolean;
}

export interface WifiStandIn extends Wifi {
  controls: StoreApi<WifiControls>;
}

export function createWifiStandIn(
  storage: StateStorage,
  connectivity: Connectivity,
  getPlatform: () => DevicePlatform,
): WifiStandIn {
  const controls = createPersistentStore<WifiControls>('wifi', storage, {
    networkName: 'Home',
    locationAccess: 'granted',
    promptResult: 'granted',
    isFailing: false,
  });

  function getFacts(): NetworkFacts {
    const {networkName, locationAccess} = controls.getState();
    const network: NetworkFacts = SAMPLE_NETWORKS[networkName];
    if (network.type !== 'wifi') {
      return network;
    }
    // Without location, Android 12 withholds the name, and iOS the security type as well.
    const isRedacted = locationAccess !== 'granted';
    return {
      ...network,
      connectionId: networkName,
      ssid: isRedacted ? null : network.ssid,
      security: isRedacted && getPlatform() === 'ios' ? 'unknown' : network.security,
    };
  }

  return {
    controls,
    readNetwork: () =>
      controls.getState().isFailing
        ? Promise.reject(new Error('The Wi-Fi stand-in is set to fail'))
        : Promise.resolve(connectivity.getState().isOnline ? getFacts() : {type: 'none'}),
    getLocationAccess: () => Promise.resolve(controls.getState().locationAccess),
    requestLocationAccess() {
      const {locationAccess, promptResult} = controls.getState();
      controls.setState({
        locationAccess: locationAccess === 'requestable' ? promptResult : 'granted',
      });
      return Promise.resolve();
    },
    subscribeToChanges(listener) {
      const unsubscribers = [controls.subscribe(listener), connectivity.subscribe(listener)];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
