import type {Mailbox, MailProvider} from '@porchlight/core/schemas/mailbox';
import {MINUTE_MS} from '@porchlight/core/time';
import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {getActionQueue} from '../../services/actionQueue';
import {getUnreadWarningsQuery, markAlertsRead} from '../../services/alerts';
import {getLoadedItems} from '../../services/cachedQuery';
import {runDetached} from '../../services/log';
import {getNotificationPermission} from '../../services/notificationPermission';
import {showBanner} from '../../shared/components/Banner';
import {useAsyncAction, type AsyncAction} from '../../shared/hooks/useAsyncAction';
import {useNow} from '../../shared/hooks/useNow';
import {useSession} from '../../shared/hooks/useSession';
import {getMailboxStatus, type MailboxStatus} from './mailboxStatus';
import {connectMailbox, listDisconnectingIds} from './store/actions';
import {getScanStates} from './store/localState';
import {getMailboxesQuery} from './store/queries';
import {getScanner} from './store/scanner';
import {describeMailError} from './wording/mailboxText';

/** Returns the user's mailboxes, oldest first, without those whose disconnection is queued. */
export function useMailboxes(): Mailbox[] {
  const session = useSession();
  const mailboxes = getLoadedItems(useStore(getMailboxesQuery(session)));
  const disconnectingIds = listDisconnectingIds(useStore(getActionQueue(session).pendingActions));
  return mailboxes.filter(({id}) => !disconnectingIds.includes(id)).reverse();
}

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

interface ConnectionOptions {
  addressHint?: string;
  onConnected?: () => void;
  /** Replaces the banner that reports a failure. */
  onFailure?: (message: string) => void;
}

export function useMailboxConnection(
  provider: MailProvider,
  options: ConnectionOptions,
): AsyncAction<[]> {
  const {
    addressHint,
    onConnected,
    onFailure = title => showBanner({title, tone: 'danger'}),
  } = options;
  const session = useSession();
  return useAsyncAction(
    async () => {
      if (await connectMailbox(session, provider, addressHint ?? null)) {
        session.services.haptics.play('success');
        onConnected?.();
        if ((await session.services.notifications.getPermission()) === 'requestable') {
          await getNotificationPermission(session).request();
        }
      }
    },
    error => onFailure(describeMailError(error, provider)),
  );
}

/** Marks the warnings about the given findings or mailboxes read while the screen shows them. */
export function useMarkWarningsRead(refIds: string[]): void {
  const session = useSession();
  const isFocused = useIsFocused();
  const {isForeground} = useStore(session.services.appState);
  const warnings = getLoadedItems(useStore(getUnreadWarningsQuery(session)));
  const alertId = warnings.find(alert => refIds.includes(alert.ref_id))?.id;
  useEffect(() => {
    if (isFocused && isForeground && alertId) {
      runDetached(
        'alert_update_failed',
        markAlertsRead(session, ({id}) => id === alertId),
      );
    }
  }, [alertId, isFocused, isForeground, session]);
}
