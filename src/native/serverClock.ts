import type {ReadonlyStore} from '../services/store';

/** `offsetMs` is the phone's time minus the server's, or null while unknown. Reading sends nothing. */
export type ServerClock = ReadonlyStore<{offsetMs: number | null}>;
