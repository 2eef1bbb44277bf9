import {createStore, type StoreApi} from 'zustand';
import type {Session} from './session';

export type Unsubscribe = () => void;

/** The read side of a zustand store. Components read it with `useStore`. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

/** Returns a store of `computeState()`, recomputed when one of `sources` changes. */
export function deriveStore<State>(
  session: Session,
  sources: readonly ReadonlyStore<unknown>[],
  computeState: () => State,
): ReadonlyStore<State> {
  const store = createStore(computeState);
  for (const source of sources) {
    session.addCleanup(source.subscribe(() => store.setState(computeState, true)));
  }
  return store;
}
