import {createStore, type StoreApi} from 'zustand';
import {createJSONStorage, persist, type StateStorage} from 'zustand/middleware';

/** State of the simulated phone that outlives a restart of the app, such as a granted permission. */
export function createPersistentStore<State extends object>(
  name: string,
  storage: StateStorage,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: `stand-in/${name}`,
      storage: createJSONStorage(() => storage),
    }),
  );
}
