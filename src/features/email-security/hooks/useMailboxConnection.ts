import type {MailProvider} from '@porchlight/core/schemas/mailbox';
import {getNotificationPermission} from '../../../services/notificationPermission';
import {showBanner} from '../../../shared/components/Banner';
import {useAsyncAction, type AsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {connectMailbox} from '../actions';
import {describeMailError} from '../wording/mailboxWording';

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
