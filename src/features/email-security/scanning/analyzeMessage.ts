import {analyzeEmail} from '@porchlight/core/email/analyzeEmail';
import type {EmailVerdict} from '@porchlight/core/email/emailVerdict';
import type {MailProvider} from '@porchlight/core/schemas/mailbox';
import {loadBlocklistLookup} from '../../../services/blocklist';
import type {Session} from '../../../services/session';

/** The only Authentication-Results header to trust is the one that the provider itself added. */
const AUTHSERV_IDS = {gmail: 'mx.google.com', outlook: 'mx.microsoft.com'} as const;

export async function createMessageAnalyzer(
  session: Session,
  provider: MailProvider,
): Promise<(rawMessage: Uint8Array) => Promise<EmailVerdict>> {
  const options = {
    authservId: AUTHSERV_IDS[provider],
    aliasDomain: session.services.mailSettings.aliasDomain,
    lookupBlocklist: await loadBlocklistLookup(session),
  };
  return rawMessage => analyzeEmail(rawMessage, options);
}
