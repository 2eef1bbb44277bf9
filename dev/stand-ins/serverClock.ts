import {createStore, type StoreApi} from 'zustand';
import type {ServerClock} from '../../src/native/serverClock';

export interface ServerClockStandIn extends ServerClock {
  /** A null offset makes the server unreachable. */
  controls: StoreApi<{offsetMs: number | null}>;
}

export function createServerClockStandIn(): ServerClockStandIn {
  const controls = createStore<{offsetMs: number | null}>(() => ({offsetMs: 0}));
  return {
    controls,
    measureOffsetMs() {
      const {offsetMs} = controls.getState();
      return offsetMs === null
        ? Promise.reject(new Error('The server is unreachable'))
        : Promise.resolve(offsetMs);
    },
  };
}
