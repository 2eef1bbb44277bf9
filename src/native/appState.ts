import type {ReadonlyStore} from '../services/store';

/** A system prompt over the app, such as Face ID, still counts as the foreground. */
export type AppState = ReadonlyStore<{isForeground: boolean}>;
