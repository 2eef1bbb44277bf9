import {SECOND_MS} from '@porchlight/core/time';
import {createStore} from 'zustand';
import {memoizeByObject} from '../../services/memoize';
import type {Services} from '../../services/services';
import type {ReadonlyStore, Unsubscribe} from '../../services/store';

/** The time in milliseconds. A component selects from it, and renders only if its part changes. */
export interface Ticker extends ReadonlyStore<number> {
  /** Ticks at once, then at the start of each second, where every period begins. */
  start(): Unsubscribe;
}

export const getTicker = memoizeByObject(({getNowMs}: Services): Ticker => {
  const store = createStore(() => getNowMs());
  return {
    ...store,
    start() {
      let timer: ReturnType<typeof setTimeout>;
      function handleTick(): void {
        const nowMs = getNowMs();
        timer = setTimeout(handleTick, SECOND_MS - (nowMs % SECOND_MS));
        store.setState(nowMs);
      }
      handleTick();
      return () => clearTimeout(timer);
    },
  };
});
