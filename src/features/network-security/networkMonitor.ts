import type {NetworkFacts} from '@porchlight/core/network/networkFacts';
import {
  acceptCurrentNetwork,
  EMPTY_NETWORK_HISTORY,
  getActiveFinding,
  networkHistorySchema,
  recordNetwork,
  setCurrentNetworkMultiSite,
} from '@porchlight/core/network/networkHistory';
import type {DeviceAlertKind} from '@porchlight/core/schemas/alert';
import type {NetworkCheck, NetworkFinding} from '@porchlight/core/schemas/networkCheck';
import {coalesceTask, createSerialQueue} from '@porchlight/core/serialQueue';
import {createStore} from 'zustand';
import type {LocationAccess} from '../../native/wifi';
import {markAlertsRead, raiseDeviceAlert} from '../../services/alerts';
import {memoizeByObject} from '../../services/memoize';
import type {Session} from '../../services/session';
import {defineStoredValue} from '../../services/storage';
import type {ReadonlyStore} from '../../services/store';
import {getIsVpnConnected} from './vpn';

const ALERT_KINDS: Record<NetworkFinding, DeviceAlertKind> = {
  security_downgrade: 'suspiciousNetwork',
  gateway_changed: 'suspiciousNetwork',
  open: 'openNetwork',
  wep: 'weakNetwork',
  captive_portal: 'suspiciousNetwork',
};

export type NetworkState =
  | {type: 'loading' | 'failed' | Exclude<NetworkFacts['type'], 'wifi'>}
  | {type: 'wifi'; check: NetworkCheck; locationAccess: LocationAccess};

export interface NetworkMonitor {
  state: ReadonlyStore<NetworkState>;
  checkNetwork: () => Promise<void>;
  /** Accepts a changed router or security type as normal for the current SSID. */
  acceptChange: () => Promise<void>;
  /** Sets whether the current SSID has a different router at each site. */
  setMultiSite: (isMultiSite: boolean) => Promise<void>;
}

export const getNetworkHistory = defineStoredValue({
  key: 'network_history',
  version: 1,
  schema: networkHistorySchema,
  initialValue: EMPTY_NETWORK_HISTORY,
});

/** Raises the one alert of the current visit, and marks as read those whose cause has ended. */
async function syncAlerts(session: Session): Promise<void> {
  const history = getNetworkHistory(session);
  const {current} = history.getState();
  const finding = current && getActiveFinding(current, getIsVpnConnected(session).getState());
  if (finding && !current.is_alert_raised) {
    await raiseDeviceAlert(session, ALERT_KINDS[finding], {id: current.id, refId: current.id});
    await history.update(value => ({...value, current: {...current, is_alert_raised: true}}));
  }
  const activeId = finding ? current.id : null;
  await markAlertsRead(
    session,
    ({id, source, device_id: deviceId}) =>
      source === 'network' && deviceId === session.device.id && id !== activeId,
  );
}

export const getNetworkMonitor = memoizeByObject((session: Session): NetworkMonitor => {
  const {wifi, crypto, getNowMs} = session.services;
  const history = getNetworkHistory(session);
  const state = createStore<NetworkState>(() => ({type: 'loading'}));

  async function readState(): Promise<NetworkState> {
    const [facts, locationAccess] = await Promise.all([
      wifi.readNetwork(),
      wifi.getLocationAccess(),
    ]);
    const newHistory = recordNetwork(history.getState(), facts, {
      deviceId: session.device.id,
      nowMs: getNowMs(),
      createId: () => crypto.randomUUID(),
      hasLocationAccess: locationAccess === 'granted',
    });
    await history.write(newHistory);
    if (facts.type !== 'wifi') {
      return facts;
    }
    const check = newHistory.current;
    return check ? {type: 'wifi', check, locationAccess} : {type: 'failed'};
  }

  const checkNetwork = coalesceTask(createSerialQueue(), async () => {
    try {
      state.setState(await readState(), true);
    } catch (error) {
      state.setState({type: 'failed'}, true);
      throw error;
    }
    await syncAlerts(session);
  });

  return {
    state,
    checkNetwork,
    async acceptChange() {
      await history.update(acceptCurrentNetwork);
      await checkNetwork();
    },
    async setMultiSite(isMultiSite) {
      await history.update(value => setCurrentNetworkMultiSite(value, isMultiSite));
      await checkNetwork();
    },
  };
});
