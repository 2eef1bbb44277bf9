import {addMailboxCallable, removeMailboxCallable} from '@porchlight/core/api/emailSecurity';
import type {EmailFinding, UserVerdict} from '@porchlight/core/schemas/emailFinding';
import {idSchema} from '@porchlight/core/schemas/fields';
import type {MailProvider} from '@porchlight/core/schemas/mailbox';
import {z} from 'zod';
import {getActionQueue, type ActionHandler, type QueuedAction} from '../../services/actionQueue';
import {queueDocumentUpdate} from '../../services/backendActions';
import {runDetached} from '../../services/log';
import type {Session} from '../../services/session';
import {createAccessTokenSource} from './providers/accessTokenSource';
import {MailError} from './providers/mailError';
import {discardAccessToken, getProviderAdapter} from './clients';
import {getCredentialStore} from './credentials';
import {deleteLocalMailboxData, revokeCredential} from './localState';
import {
  FINDINGS_COLLECTION,
  getMailboxesQuery,
  listMailboxes,
  MAILBOXES_COLLECTION,
} from './queries';
import {getScanner} from './scanning/scanner';

export const disconnectionHandler: ActionHandler<{mailboxId: string}> = {
  kind: 'disconnect_mailbox',
  payloadSchema: z.object({mailboxId: idSchema}),
  async apply(session, {mailboxId}) {
    await getScanner(session).stop(mailboxId);
    await session.call(removeMailboxCallable, {mailbox_id: mailboxId});
    const credential = (await getCredentialStore(session).read())[mailboxId];
    if (credential) {
      await revokeCredential(session, credential);
    }
    await deleteLocalMailboxData(session, mailboxId);
    await getMailboxesQuery(session).refresh();
  },
};

export function listDisconnectingIds(pendingActions: QueuedAction[]): string[] {
  return pendingActions.flatMap(({kind, patch}) =>
    kind === disconnectionHandler.kind && patch ? patch.id : [],
  );
}

/** Scanning ends at once, and the rest follows when the phone is online. */
export function disconnectMailbox(session: Session, mailboxId: string): Promise<void> {
  const patch = {collection: MAILBOXES_COLLECTION, id: mailboxId, fields: {status: 'revoked'}};
  return getActionQueue(session).enqueue(disconnectionHandler, {mailboxId}, patch);
}

/**
 * Asks for consent and assigns the chosen account's mailbox to this phone. Resolves to false
 * if the user cancels. `addressHint` preselects an account to reconnect.
 */
export async function connectMailbox(
  session: Session,
  provider: MailProvider,
  addressHint: string | null,
): Promise<boolean> {
  // A disconnection that ran later would revoke the new grant.
  const queue = getActionQueue(session);
  await queue.flush();
  if (listDisconnectingIds(queue.pendingActions.getState()).length > 0) {
    throw new MailError('network', 'A queued disconnection has not been applied');
  }

  const adapter = getProviderAdapter(session, provider);
  const grant = await adapter.authorizer.requestConsent(addressHint);
  if (!grant) {
    return false;
  }
  let {refreshToken} = grant;
  const tokenSource = createAccessTokenSource({
    authorizer: adapter.authorizer,
    account: {address: addressHint ?? '', refreshToken},
    accessToken: grant.accessToken,
    saveRefreshToken: token => Promise.resolve(void (refreshToken = token)),
  });
  const address = await adapter.createClient({tokenSource}).getAddress();

  // Inside the update, so that a scan which sees the new mailbox waits for its credential.
  await getCredentialStore(session).update(async credentials => {
    const {mailbox} = await session.call(addMailboxCallable, {provider, address});
    discardAccessToken(session, mailbox.id);
    const grantedAt = session.services.getNowMs();
    return {...credentials, [mailbox.id]: {provider, address, refreshToken, grantedAt}};
  });
  runDetached('mailboxes_refresh_failed', getMailboxesQuery(session).refresh());
  return true;
}

export function setVerdict(
  session: Session,
  finding: EmailFinding,
  verdict: UserVerdict,
): Promise<void> {
  const fields = {user_verdict: verdict};
  return queueDocumentUpdate(session, {collection: FINDINGS_COLLECTION, id: finding.id, fields});
}

/** Deletes this phone's tokens, and revokes each grant that no other phone has taken over. */
export async function clearMailCredentials(session: Session): Promise<void> {
  const credentials = await getCredentialStore(session).destroy();
  for (const [mailboxId, credential] of Object.entries(credentials)) {
    const mailbox = listMailboxes(session).find(({id}) => id === mailboxId);
    if (!mailbox || mailbox.device_id === session.device.id) {
      runDetached('mail_grant_revocation_failed', revokeCredential(session, credential));
    }
  }
}
