import {DAY_MS, SECOND_MS} from '@porchlight/core/time';
import {z} from 'zod';
import {createStore} from 'zustand';
import {runDetached} from '../../services/log';
import type {Services} from '../../services/services';
import {defineStoredValue, type Storage} from '../../services/storage';
import {isClockWrong, type ServerClock} from '../serverClock';

/** The measurement's error is at most half of the round trip, plus 0.5 s of header resolution. */
const TIMEOUT_MS = 10 * SECOND_MS;
const CHECK_INTERVAL_MS = DAY_MS;

const getClockVerifiedAt = defineStoredValue<number | null>({
  key: 'clock_verified_at',
  version: 1,
  schema: z.number().nullable(),
  initialValue: null,
});

/** Compares the phone's clock with the Date header of an anonymous request to `probeUrl`. */
export async function measureOffsetMs(probeUrl: string, getNowMs: () => number): Promise<number> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), TIMEOUT_MS);
  const startMs = getNowMs();
  const response = await fetch(probeUrl, {
    method: 'HEAD',
    credentials: 'omit',
    headers: {'Cache-Control': 'no-cache'},
    signal: abortController.signal,
  }).finally(() => clearTimeout(timer));

  // Any status but 204 comes from a captive portal, whose clock means nothing.
  const serverTimeMs = Date.parse(response.headers.get('date') ?? '');
  if (response.status !== 204 || Number.isNaN(serverTimeMs)) {
    throw new Error(`The probe returned status ${response.status} or no Date header`);
  }
  return (startMs + getNowMs()) / 2 - (serverTimeMs + SECOND_MS / 2);
}

function isCheckDue(verifiedAtMs: number | null, nowMs: number): boolean {
  return verifiedAtMs === null || nowMs < verifiedAtMs || nowMs - verifiedAtMs >= CHECK_INTERVAL_MS;
}

/**
 * Measures when the app is opened, so no request reveals which screen is in use. A clock that was
 * right is trusted for `CHECK_INTERVAL_MS`; a wrong one is measured at every open.
 */
export function createPhoneServerClock(
  probeUrl: string,
  phoneStorage: Promise<Storage>,
  {appState, connectivity, getNowMs}: Pick<Services, 'appState' | 'connectivity' | 'getNowMs'>,
): ServerClock {
  const store = createStore<{offsetMs: number | null}>(() => ({offsetMs: null}));
  let latestMeasurement: Promise<number> | null = null;

  async function updateOffset(): Promise<void> {
    const verifiedAt = getClockVerifiedAt({storage: await phoneStorage});
    if (!appState.getState().isForeground) {
      // The user can change the clock meanwhile, and a suspended request has no valid round trip.
      latestMeasurement = null;
      store.setState({offsetMs: null});
    } else if (connectivity.getState().isOnline && isCheckDue(verifiedAt.getState(), getNowMs())) {
      const measurement = measureOffsetMs(probeUrl, getNowMs);
      latestMeasurement = measurement;
      const offsetMs = await measurement;
      if (measurement === latestMeasurement) {
        store.setState({offsetMs});
        await verifiedAt.write(isClockWrong(offsetMs) ? null : getNowMs());
      }
    }
  }

  const startUpdate = (): void => runDetached('clock_check_failed', updateOffset());
  appState.subscribe(startUpdate);
  connectivity.subscribe(startUpdate);
  startUpdate();
  return store;
}
