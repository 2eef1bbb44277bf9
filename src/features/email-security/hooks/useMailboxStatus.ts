import type {Mailbox} from '@porchlight/core/schemas/mailbox';
import {MINUTE_MS} from '@porchlight/core/time';
import {useStore} from 'zustand';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import {getMailboxStatus, type MailboxStatus} from '../mailboxStatus';
import {getScanStates} from '../localState';
import {getScanner} from '../scanning/scanner';

export function useMailboxStatus(mailbox: Mailbox): {
  status: MailboxStatus;
  unreadableCount: number;
  nowMs: number;
} {
  const session = useSession();
  const nowMs = useNow(MINUTE_MS);
  const activity = useStore(getScanner(session).activities, activities => activities[mailbox.id]);
  const scanState = useStore(getScanStates(session), states => states[mailbox.id]);
  return {
    status: getMailboxStatus(mailbox, {deviceId: session.device.id, nowMs, activity, scanState}),
    unreadableCount: scanState?.failedEntries.length ?? 0,
    nowMs,
  };
}
