import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand';
import type {Connectivity} from '../connectivity';

/** `probeUrl` answers 204. It replaces NetInfo's default, which is a third party's address. */
export function createPhoneConnectivity(probeUrl: string): Connectivity {
  const store = createStore(() => ({isOnline: true}));
  NetInfo.configure({reachabilityUrl: probeUrl});
  NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
    // Null means that NetInfo does not know yet.
    const isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== store.getState().isOnline) {
      store.setState({isOnline});
    }
  });
  return store;
}
