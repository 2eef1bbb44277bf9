import type {Mailbox} from '@porchlight/core/schemas/mailbox';
import {useStore} from 'zustand';
import {getActionQueue} from '../../../services/actionQueue';
import {getLoadedItems} from '../../../services/cachedQuery';
import {useSession} from '../../../shared/hooks/useSession';
import {listDisconnectingIds} from '../actions';
import {getMailboxesQuery} from '../queries';

/** Returns the user's mailboxes, oldest first, without those whose disconnection is queued. */
export function useMailboxes(): Mailbox[] {
  const session = useSession();
  const mailboxes = getLoadedItems(useStore(getMailboxesQuery(session)));
  const disconnectingIds = listDisconnectingIds(useStore(getActionQueue(session).pendingActions));
  return mailboxes.filter(({id}) => !disconnectingIds.includes(id)).reverse();
}
