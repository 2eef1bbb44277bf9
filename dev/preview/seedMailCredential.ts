import {getCredentialStore} from '../../src/features/email-security/credentials';
import {
  getMailboxesQuery,
  listMailboxes,
  MAILBOXES_COLLECTION,
} from '../../src/features/email-security/queries';
import {queueDocumentUpdate} from '../../src/services/backendActions';
import type {Session} from '../../src/services/session';
import {getAccountPath, type AccountSnapshot} from '../mail-providers/commands';
import {requestDevServer} from './panel/devServer';

/** Hands this phone the token of the sample mailbox, as consent would have. */
export async function seedMailCredential(session: Session): Promise<void> {
  await getMailboxesQuery(session).refresh();
  for (const {id, provider, address} of listMailboxes(session)) {
    const path = getAccountPath({provider, address});
    const {refreshTokens} = await requestDevServer<AccountSnapshot>(path, {type: 'inspect'});
    const grantedAt = session.services.getNowMs();
    const credential = {provider, address, refreshToken: refreshTokens[0] ?? null, grantedAt};
    await getCredentialStore(session).update(credentials => ({...credentials, [id]: credential}));
    await queueDocumentUpdate(session, {
      collection: MAILBOXES_COLLECTION,
      id,
      fields: {status: 'connected'},
    });
  }
}
