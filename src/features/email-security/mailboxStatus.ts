import type {Mailbox} from '@porchlight/core/schemas/mailbox';
import {DAY_MS} from '@porchlight/core/time';
import type {ScanState} from './scanning/scanState';
import type {ScanActivity} from './scanning/scanner';

/** Background runs can stop without notice, and an older scan no longer protects the user. */
const STALE_SCAN_AGE_MS = DAY_MS;

export type MailboxStatus =
  | {type: 'needs_consent' | 'other_phone' | 'other_phone_stale' | 'stale' | 'scanning' | 'current'}
  | {type: 'initial_scan'; processedCount: number; totalCount: number}
  | {type: 'failed'; error: unknown};

export interface MailboxContext {
  deviceId: string;
  nowMs: number;
  activity: ScanActivity | undefined;
  scanState: ScanState | undefined;
}

export function isScanStale(mailbox: Mailbox, nowMs: number): boolean {
  return nowMs - (mailbox.last_scanned_at ?? mailbox.created_at) > STALE_SCAN_AGE_MS;
}

export function getMailboxStatus(mailbox: Mailbox, context: MailboxContext): MailboxStatus {
  const {deviceId, nowMs, activity, scanState} = context;
  if (mailbox.status !== 'connected') {
    return {type: 'needs_consent'};
  }
  if (mailbox.device_id !== deviceId) {
    return {type: isScanStale(mailbox, nowMs) ? 'other_phone_stale' : 'other_phone'};
  }
  if (activity?.type === 'failed') {
    return activity;
  }
  if (activity?.type !== 'scanning' && isScanStale(mailbox, nowMs)) {
    return {type: 'stale'};
  }
  if (mailbox.last_scanned_at === null) {
    const processedCount = scanState?.processedCount ?? 0;
    const totalCount = processedCount + (scanState?.pendingEntries.length ?? 0);
    return {type: 'initial_scan', processedCount, totalCount};
  }
  return {type: activity?.type === 'scanning' ? 'scanning' : 'current'};
}
