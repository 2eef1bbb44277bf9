import type {EmailVerdict} from '@porchlight/core/email/emailVerdict';
import {reportedFindingSchema, type ReportedFinding} from '@porchlight/core/schemas/emailFinding';
import {DAY_MS, MINUTE_MS} from '@porchlight/core/time';
import type {MailClient, MessageEntry, MessageListing} from '../providers/mailClient';
import {isMailError, MailError} from '../providers/mailError';
import {createFinding} from './createFinding';
import {
  addListing,
  listRetryEntries,
  recordOutcomes,
  SCAN_WINDOW_MS,
  type ScanState,
} from './scanState';

/** Microsoft Graph allows 4 concurrent requests for a mailbox, and one is left for labelling. */
const BATCH_SIZE = 3;
/** During a long pass, new mail is listed this often so that it does not wait for the backlog. */
const LISTING_INTERVAL_MS = MINUTE_MS;
/** A checkpoint holds the whole backlog, so one is saved only after each 1% of it. */
const CHECKPOINT_BACKLOG_RATIO = 0.99;
/** Allows for a phone clock that differs from the provider's. */
const RESYNC_OVERLAP_MS = DAY_MS;

export interface ScanPassOptions {
  client: MailClient;
  state: ScanState;
  saveState: (state: ScanState) => Promise<void>;
  analyzeMessage: (rawMessage: Uint8Array) => Promise<EmailVerdict>;
  reportFindings: (findings: ReportedFinding[]) => Promise<void>;
  getNowMs: () => number;
}

type MessageOutcome = {entry: MessageEntry} & (
  | {type: 'scanned'; finding: ReportedFinding | null}
  /** The fault may lie with this message alone. */
  | {type: 'failed'; isDownloadFailure: boolean}
  /** The fault affects every message, so this one stays pending. */
  | {type: 'interrupted'; error: MailError}
);

async function scanMessage(entry: MessageEntry, options: ScanPassOptions): Promise<MessageOutcome> {
  try {
    const {rawMessage, receivedAt} = await options.client.downloadMessage(entry);
    const finding = createFinding(await options.analyzeMessage(rawMessage), entry.ref, receivedAt);
    // A finding that the server would refuse must fail here, or it would block its whole batch.
    return {entry, type: 'scanned', finding: reportedFindingSchema.nullable().parse(finding)};
  } catch (error) {
    if (isMailError(error, 'not_found')) {
      return {entry, type: 'scanned', finding: null};
    }
    if (isMailError(error, 'access_expired', 'network', 'aborted', 'rate_limited')) {
      return {entry, type: 'interrupted', error};
    }
    return {entry, type: 'failed', isDownloadFailure: error instanceof MailError};
  }
}

async function listNewMessages(
  client: MailClient,
  {cursor, listedAt}: ScanState,
  nowMs: number,
): Promise<MessageListing> {
  if (cursor === null || listedAt === null) {
    return client.listMessages(nowMs - SCAN_WINDOW_MS);
  }
  try {
    return await client.listChanges(cursor);
  } catch (error) {
    if (!isMailError(error, 'cursor_expired')) {
      throw error;
    }
    return client.listMessages(Math.min(listedAt, nowMs) - RESYNC_OVERLAP_MS);
  }
}

/**
 * Scans every inbox message that earlier passes have not, newest first. A message leaves the
 * checkpoint only after its finding is reported, so a pass that throws loses nothing.
 */
export async function runScanPass(options: ScanPassOptions): Promise<void> {
  const {client, getNowMs} = options;
  let {state} = options;
  let savedState = state;

  async function saveCheckpoint(): Promise<void> {
    if (state !== savedState) {
      savedState = state;
      await options.saveState(state);
    }
  }

  async function updateListing(): Promise<void> {
    const nowMs = getNowMs();
    state = addListing(state, await listNewMessages(client, state, nowMs), nowMs);
    await saveCheckpoint();
  }

  /** Returns the number of messages whose download failed. */
  async function scanBatch(entries: MessageEntry[]): Promise<number> {
    const outcomes = await Promise.all(entries.map(entry => scanMessage(entry, options)));
    const scans = outcomes.filter(outcome => outcome.type === 'scanned');
    const failures = outcomes.filter(outcome => outcome.type === 'failed');
    const findings = scans.flatMap(({finding}) => finding ?? []);
    if (findings.length > 0) {
      await options.reportFindings(findings);
    }
    const scannedEntries = scans.map(({entry}) => entry);
    const failedEntries = failures.map(({entry}) => entry);
    state = recordOutcomes(state, {scannedEntries, failedEntries}, getNowMs());
    if (
      state.pendingEntries.length <=
      savedState.pendingEntries.length * CHECKPOINT_BACKLOG_RATIO
    ) {
      await saveCheckpoint();
    }
    const interruption = outcomes.find(outcome => outcome.type === 'interrupted');
    if (interruption) {
      throw interruption.error;
    }
    return failures.filter(failure => failure.isDownloadFailure).length;
  }

  try {
    await updateListing();
    const retryEntries = listRetryEntries(state, getNowMs());

    while (state.pendingEntries.length > 0) {
      if ((await scanBatch(state.pendingEntries.slice(0, BATCH_SIZE))) === BATCH_SIZE) {
        throw new MailError('provider', `${BATCH_SIZE} consecutive downloads failed`);
      }
      if (getNowMs() - (state.listedAt ?? 0) >= LISTING_INTERVAL_MS) {
        await updateListing();
      }
    }

    while (retryEntries.length > 0) {
      if ((await scanBatch(retryEntries.splice(0, BATCH_SIZE))) === BATCH_SIZE) {
        return;
      }
    }
  } finally {
    await saveCheckpoint();
  }
}
