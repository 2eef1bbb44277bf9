import type {MailEnvelope} from '@porchlight/core/api/mailGateway';
import {toAuthenticationResult} from '@porchlight/core/email/authentication';
import type {ForwardedSender} from '@porchlight/core/email/forwardedSender';
import {isPublicSuffix, normalizeHost} from '@porchlight/core/links/host';
import {authenticate, type AuthenticateResult, type DKIMResult, type DNSResolver} from 'mailauth';
import PostalMime from 'postal-mime';
import {getDomain, isPlainAddress} from './addresses';
import {copyFields, joinMessage, type RawMessage} from './rawMessage';

/** mailauth's types omit `signingHeaders`, whose `keys` names the signed fields that are present. */
type Signature = DKIMResult & {signingHeaders?: {keys: string}};

export interface Sender extends ForwardedSender {
  /** SPF or DKIM authenticates the From domain, whether or not it publishes a DMARC record. */
  isAligned: boolean;
  /** The header fields that the From domain authenticates, in lowercase. */
  authenticatedFieldNames: string[];
  /** DMARC failed, and the domain's policy is `reject`. */
  isRejected: boolean;
}

/** mailauth aligns SPF only under a DMARC record, and ignores `aspf=s`. */
function hasAlignedSpfPass({spf, dmarc}: AuthenticateResult, fromDomain: string): boolean {
  const alignment = dmarc ? dmarc.alignment?.spf : undefined;
  const spfDomain = spf && spf.status.result === 'pass' ? spf.domain.toLowerCase() : '';
  const isRelaxedMatch =
    Boolean(alignment?.result) ||
    (spfDomain.endsWith(`.${fromDomain}`) && !isPublicSuffix(fromDomain));
  return spfDomain === fromDomain || (isRelaxedMatch && !alignment?.strict);
}

/** mailauth ignores `adkim=s`. */
function findAlignedSignatures({dkim, dmarc}: AuthenticateResult, fromDomain: string): Signature[] {
  const isStrict = dmarc && dmarc.alignment?.dkim.strict;
  return dkim.results.filter(
    ({status, signingDomain}) =>
      status.result === 'pass' &&
      // Anyone can append text to a message whose signature covers only part of its body.
      !status.underSized &&
      (isStrict ? normalizeHost(signingDomain) === fromDomain : status.aligned),
  );
}

/** SPF authenticates a whole message, and DKIM only for the fields that it signs. */
function listAuthenticatedFieldNames(
  result: AuthenticateResult,
  message: RawMessage,
  fromDomain: string,
): string[] {
  return hasAlignedSpfPass(result, fromDomain)
    ? message.fields.map(({name}) => name)
    : findAlignedSignatures(result, fromDomain).flatMap(
        ({signingHeaders}) => signingHeaders?.keys.toLowerCase().split(/\s*:\s*/) ?? [],
      );
}

function hasTemporaryError({spf, dkim, dmarc}: AuthenticateResult): boolean {
  return [spf, dmarc, ...dkim.results].some(
    check => check && check.status.result.startsWith('temperr'),
  );
}

/**
 * Checks SPF, DKIM and DMARC. Returns null unless From holds exactly one address, and throws when a
 * DNS failure leaves the result open.
 */
export async function authenticateSender(
  resolveDns: DNSResolver,
  envelope: MailEnvelope,
  message: RawMessage,
): Promise<Sender | null> {
  const headerLines = message.fields.map(({line}) => line);
  const result = await authenticate(joinMessage(headerLines, message.bodyBytes), {
    ip: envelope.client_ip,
    helo: envelope.helo,
    sender: envelope.sender,
    resolver: resolveDns,
    disableArc: true,
    disableBimi: true,
  });
  const {spf, dkim, dmarc} = result;
  const [address, ...otherAddresses] = dkim.headerFrom;
  if (!address || otherAddresses.length > 0 || !isPlainAddress(address) || !spf || !dmarc) {
    return null;
  }
  const fromDomain = normalizeHost(getDomain(address));
  const authenticatedFieldNames = fromDomain
    ? listAuthenticatedFieldNames(result, message, fromDomain)
    : [];
  const isAligned = authenticatedFieldNames.includes('from');
  if (!isAligned && dmarc.status.result !== 'none' && hasTemporaryError(result)) {
    throw Object.assign(new Error('A DNS lookup for SPF, DKIM or DMARC failed'), {code: 'EDNS'});
  }

  const dmarcKeyword = dmarc.status.result === 'pass' && !isAligned ? 'fail' : dmarc.status.result;
  const dkimKeywords = dkim.results.map(({status}) => status.result);
  const {from, replyTo} = await PostalMime.parse(
    joinMessage(copyFields(message, ['from', 'reply-to']), Buffer.alloc(0)),
  );
  const replyAddress = replyTo?.[0]?.address;
  return {
    name: from?.name ?? '',
    address,
    replyTo: replyAddress && isPlainAddress(replyAddress) ? replyAddress : null,
    authentication: {
      spf: toAuthenticationResult(spf.status.result),
      dkim: dkimKeywords.includes('pass')
        ? 'pass'
        : toAuthenticationResult(dkimKeywords[0] ?? 'none'),
      dmarc: toAuthenticationResult(dmarcKeyword),
    },
    isAligned,
    authenticatedFieldNames,
    isRejected: dmarcKeyword === 'fail' && dmarc.policy?.trim().toLowerCase() === 'reject',
  };
}
