import {
  parseAuthenticationResults,
  UNKNOWN_AUTHENTICATION,
  type Authentication,
} from './authentication';
import {
  FORWARDED_SENDER_HEADER,
  parseForwardedSender,
  type ForwardedSender,
} from './forwardedSender';
import {getAddressHost} from './mailDomains';
import {getHeader, type ParsedEmail} from './parseEmail';

export interface SenderOptions {
  /**
   * The identifier that the mailbox's provider writes in Authentication-Results, such as
   * `mx.google.com`. `null` trusts the topmost header, for mail whose provider is unknown.
   */
  authservId: string | null;
  /** The domain of Porchlight's alias gateway. */
  aliasDomain?: string;
}

function readAuthentication(email: ParsedEmail, authservId: string | null): Authentication {
  const headerValue = getHeader(email, 'authentication-results');
  return headerValue === null
    ? UNKNOWN_AUTHENTICATION
    : parseAuthenticationResults(headerValue, authservId);
}

function readForwardedSender(email: ParsedEmail): ForwardedSender | null {
  const key = FORWARDED_SENDER_HEADER.toLowerCase();
  // DKIM signs the bottom instance of a header (RFC 6376 section 5.4.2), so a copy that was added
  // above it in a replay is not covered.
  const signedHeader = email.headers.filter(header => header.key === key).pop();
  return signedHeader ? parseForwardedSender(signedHeader.value) : null;
}

/** Returns who wrote `email`: its From header, or the original sender of an authenticated forward. */
export function resolveSender(email: ParsedEmail, options: SenderOptions): ForwardedSender {
  const authentication = readAuthentication(email, options.authservId);
  const isFromGateway =
    getAddressHost(email.from.address) === options.aliasDomain?.toLowerCase() &&
    authentication.dkim === 'pass' &&
    authentication.dmarc === 'pass';
  const forwardedSender = isFromGateway ? readForwardedSender(email) : null;
  return forwardedSender
    ? {...forwardedSender, address: forwardedSender.address.toLowerCase()}
    : {...email.from, replyTo: email.replyTo?.address || null, authentication};
}
