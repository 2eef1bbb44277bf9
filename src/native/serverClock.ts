import {SECOND_MS} from '@porchlight/core/time';
import type {ReadonlyStore} from '../services/store';

/** `offsetMs` is the phone's time minus the server's, or null while unknown. Reading sends nothing. */
export type ServerClock = ReadonlyStore<{offsetMs: number | null}>;

/** Services accept a TOTP code from about 30 s away, and typing it uses some of that. */
const MAX_OFFSET_MS = 20 * SECOND_MS;

export function isClockWrong(offsetMs: number): boolean {
  return Math.abs(offsetMs) >= MAX_OFFSET_MS;
}
