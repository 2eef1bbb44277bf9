import {emailFindingSchema, type EmailFinding} from '@porchlight/core/schemas/emailFinding';
import {mailboxSchema, type Mailbox} from '@porchlight/core/schemas/mailbox';
import {defineCachedQuery, getLoadedItems} from '../../services/cachedQuery';
import type {Session} from '../../services/session';

export const MAILBOXES_COLLECTION = 'mailboxes';
export const FINDINGS_COLLECTION = 'email_findings';

export const getMailboxesQuery = defineCachedQuery<Mailbox>({
  key: 'mailboxes',
  collection: MAILBOXES_COLLECTION,
  schema: mailboxSchema,
  newestFirstBy: 'created_at',
});

export const getFindingsQuery = defineCachedQuery<EmailFinding>({
  key: 'email_findings',
  collection: FINDINGS_COLLECTION,
  schema: emailFindingSchema,
  newestFirstBy: 'at',
  pageSize: 50,
});

export function listMailboxes(session: Session): Mailbox[] {
  return getLoadedItems(getMailboxesQuery(session).getState());
}

export function listFindings(session: Session): EmailFinding[] {
  return getLoadedItems(getFindingsQuery(session).getState());
}

/** Returns the mailboxes that this phone is responsible for and has access to. */
export function listScannableMailboxes(session: Session): Mailbox[] {
  return listMailboxes(session).filter(
    mailbox => mailbox.device_id === session.device.id && mailbox.status === 'connected',
  );
}

/** Extends the findings query until it holds `findingId`. Resolves to false if that is gone. */
export async function loadFinding(session: Session, findingId: string): Promise<boolean> {
  const query = getFindingsQuery(session);
  while (!listFindings(session).some(({id}) => id === findingId)) {
    query.loadMore();
    await query.refresh();
    const state = query.getState();
    if (state.status === 'ready' && !state.hasMore) {
      return state.items.some(({id}) => id === findingId);
    }
  }
  return true;
}
