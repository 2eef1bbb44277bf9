import {disableNetwork, enableNetwork, type Firestore} from 'firebase/firestore';
import type {Connectivity} from '../../src/native/connectivity';
import {runDetached} from '../../src/services/log';

/** `disableNetwork` closes this stream, which takes one last request. */
const FIRESTORE_STREAM_PATH = '/google.firestore.v1.Firestore/';

/** Cuts the app off while the panel says offline. The panel itself uses the parent page's fetch. */
export function simulateConnectivity(connectivity: Connectivity, firestore: Firestore): void {
  const sendRequest = window.fetch.bind(window);
  window.fetch = (input, options) => {
    const url = input instanceof Request ? input.url : input.toString();
    return connectivity.getState().isOnline || url.includes(FIRESTORE_STREAM_PATH)
      ? sendRequest(input, options)
      : Promise.reject(new TypeError('Failed to fetch'));
  };
  connectivity.subscribe(({isOnline}) =>
    runDetached('network_switch_failed', (isOnline ? enableNetwork : disableNetwork)(firestore)),
  );
}
