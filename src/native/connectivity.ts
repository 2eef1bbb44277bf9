import type {ReadonlyStore} from '../services/store';

/** Notifies its subscribers only when `isOnline` changes. */
export type Connectivity = ReadonlyStore<{isOnline: boolean}>;
