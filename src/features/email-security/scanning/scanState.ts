import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {timestampSchema} from '@porchlight/core/schemas/fields';
import {INITIAL_SCAN_DAYS} from '@porchlight/core/schemas/mailbox';
import {DAY_MS} from '@porchlight/core/time';
import {z} from 'zod';
import {
  MAX_LISTED_MESSAGE_COUNT,
  type MessageEntry,
  type MessageListing,
} from '../providers/mailClient';

export const SCAN_WINDOW_MS = INITIAL_SCAN_DAYS * DAY_MS;

/** Digests only save repeated downloads; the server drops a repeated finding in any case. */
const MAX_SCANNED_DIGEST_COUNT = 2000;
const DIGEST_BYTE_COUNT = 8;

const entrySchema = z.object({ref: z.string(), receivedAt: timestampSchema.nullable()});

/** The checkpoint of one mailbox. The cursor and the messages behind it are saved together. */
export const scanStateSchema = z.object({
  cursor: z.string().nullable(),
  listedAt: timestampSchema.nullable(),
  /** Newest first. */
  pendingEntries: z.array(entrySchema),
  /** Messages that could not be read. They are retried for SCAN_WINDOW_MS after `failedAt`. */
  failedEntries: z.array(
    entrySchema.extend({failedAt: timestampSchema, attemptedAt: timestampSchema}),
  ),
  scannedDigests: z.array(z.string()),
  /** The number of messages processed since `pendingEntries` was last empty. */
  processedCount: z.int().nonnegative(),
});
export type ScanState = z.infer<typeof scanStateSchema>;

export const INITIAL_SCAN_STATE: ScanState = {
  cursor: null,
  listedAt: null,
  pendingEntries: [],
  failedEntries: [],
  scannedDigests: [],
  processedCount: 0,
};

function getRefDigest(messageRef: string): string {
  return bytesToHex(sha256(utf8ToBytes(messageRef)).subarray(0, DIGEST_BYTE_COUNT));
}

/** Advances the cursor, and queues the unknown messages of `listing` ahead of the older ones. */
export function addListing(state: ScanState, listing: MessageListing, listedAt: number): ScanState {
  const queuedRefs = new Set([...state.pendingEntries, ...state.failedEntries].map(({ref}) => ref));
  const scannedDigests = new Set(state.scannedDigests);
  const distinctEntries = new Map(listing.entries.map(entry => [entry.ref, entry]));
  const newEntries = [...distinctEntries.values()].filter(
    ({ref}) => !queuedRefs.has(ref) && !scannedDigests.has(getRefDigest(ref)),
  );
  return {
    ...state,
    cursor: listing.cursor,
    listedAt,
    pendingEntries: [...newEntries.slice(0, MAX_LISTED_MESSAGE_COUNT), ...state.pendingEntries],
    failedEntries: state.failedEntries.filter(({failedAt}) => listedAt - failedAt < SCAN_WINDOW_MS),
    processedCount: state.pendingEntries.length === 0 ? 0 : state.processedCount,
  };
}

/**
 * Returns the failed entries that are due. Each retry downloads the whole message, possibly over
 * mobile data, so the interval doubles up to a day.
 */
export function listRetryEntries({failedEntries}: ScanState, nowMs: number): MessageEntry[] {
  return failedEntries.filter(
    ({failedAt, attemptedAt}) => nowMs - attemptedAt >= Math.min(attemptedAt - failedAt, DAY_MS),
  );
}

/** Moves the given entries out of the pending queue. A scanned entry also stops being failed. */
export function recordOutcomes(
  state: ScanState,
  outcomes: {scannedEntries: MessageEntry[]; failedEntries: MessageEntry[]},
  nowMs: number,
): ScanState {
  const scannedRefs = new Set(outcomes.scannedEntries.map(({ref}) => ref));
  const failedRefs = new Set(outcomes.failedEntries.map(({ref}) => ref));
  const pendingEntries = state.pendingEntries.filter(
    ({ref}) => !scannedRefs.has(ref) && !failedRefs.has(ref),
  );
  const newFailures = state.pendingEntries
    .filter(({ref}) => failedRefs.has(ref))
    .map(entry => ({...entry, failedAt: nowMs, attemptedAt: nowMs}));
  return {
    ...state,
    pendingEntries,
    // Entries that just failed go last, so that retries reach every entry in turn.
    failedEntries: [
      ...state.failedEntries.filter(({ref}) => !scannedRefs.has(ref) && !failedRefs.has(ref)),
      ...state.failedEntries
        .filter(({ref}) => failedRefs.has(ref))
        .map(entry => ({...entry, attemptedAt: nowMs})),
      ...newFailures,
    ],
    scannedDigests: [...state.scannedDigests, ...[...scannedRefs].map(getRefDigest)].slice(
      -MAX_SCANNED_DIGEST_COUNT,
    ),
    processedCount: state.processedCount + state.pendingEntries.length - pendingEntries.length,
  };
}
