import type {MailProvider} from '@porchlight/core/schemas/mailbox';
import {memoizeByObject} from '../../services/memoize';
import type {Session} from '../../services/session';
import {createAccessTokenSource, type AccessTokenSource} from './providers/accessTokenSource';
import type {MailClient} from './providers/mailClient';
import {MailError} from './providers/mailError';
import {createMailProviderAdapters, type MailProviderAdapter} from './providers/mailProviders';
import {getCredentialStore} from './credentials';
import {openEmbeddedConsent} from './embeddedConsent';

/** By mailbox id. Scanning and labelling share a source, so that they never refresh twice. */
const getTokenSources = memoizeByObject<Session, Map<string, AccessTokenSource>>(() => new Map());

export function getProviderAdapter(
  {services}: Session,
  provider: MailProvider,
): MailProviderAdapter {
  const {mailSettings, mailConsent} = services;
  return createMailProviderAdapters(mailSettings, mailConsent, openEmbeddedConsent)[provider];
}

/** Call it when the credential of `mailboxId` is replaced or removed. */
export function discardAccessToken(session: Session, mailboxId: string): void {
  getTokenSources(session).delete(mailboxId);
}

/** Throws `access_expired` if this phone holds no credential for `mailboxId`. */
export async function createMailboxClient(
  session: Session,
  mailboxId: string,
  signal?: AbortSignal,
): Promise<MailClient> {
  const credentialStore = getCredentialStore(session);
  const account = (await credentialStore.read())[mailboxId];
  if (!account) {
    throw new MailError('access_expired', `No credential is stored for mailboxId ${mailboxId}`);
  }
  const adapter = getProviderAdapter(session, account.provider);
  const tokenSources = getTokenSources(session);
  const tokenSource: AccessTokenSource =
    tokenSources.get(mailboxId) ??
    createAccessTokenSource({
      authorizer: adapter.authorizer,
      account,
      accessToken: null,
      // A refresh that outlives its credential must not bring that credential back.
      saveRefreshToken: refreshToken =>
        credentialStore.update(credentials =>
          tokenSources.get(mailboxId) === tokenSource
            ? {...credentials, [mailboxId]: {...account, refreshToken}}
            : credentials,
        ),
    });
  tokenSources.set(mailboxId, tokenSource);
  return adapter.createClient({tokenSource, signal});
}
