import {SECOND_MS} from '@porchlight/core/time';
import type {ServerClock} from '../serverClock';

/** The measurement's error is at most half of the round trip, plus 0.5 s of header resolution. */
const TIMEOUT_MS = 10 * SECOND_MS;

/** Reads the Date header of `probeUrl`, with the anonymous request of the connectivity check. */
export function createPhoneServerClock(probeUrl: string, getNowMs: () => number): ServerClock {
  return {
    async measureOffsetMs() {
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
    },
  };
}
