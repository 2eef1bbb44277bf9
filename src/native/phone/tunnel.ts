import {sendFetchRequest} from '@porchlight/core/blocklist/fetchHttpClient';
import {systemClock} from '@porchlight/core/dns/clock';
import {requireNativeModule} from 'expo';
import {AppState} from 'react-native';
import {logFailure} from '../../services/log';
import type {Tunnel} from '../tunnel';
import type {NativeTunnel} from './nativeTunnel';
import {createTunnelClient} from './tunnelClient';

export function createPhoneTunnel(): Tunnel {
  const client = createTunnelClient({
    native: requireNativeModule<NativeTunnel>('PorchlightTunnel'),
    clock: systemClock,
    sendHttpRequest: sendFetchRequest,
    isAppInForeground: () => AppState.currentState === 'active',
    onError: error => logFailure('tunnel_refresh_failed', error),
  });
  AppState.addEventListener('change', state => {
    if (state === 'active') client.refreshSubscribers();
  });
  return client;
}
