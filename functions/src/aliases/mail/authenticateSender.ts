import type {MailEnvelope} from '@porchlight/core/api/mailGateway';
import {toAuthenticationResult} from '@porchlight/core/email/authentication';
import type {ForwardedSender} from '@porchlight/core/email/forwardedSender';
import {authenticate, type AuthenticateResult, type DNSResolver} from 'mailauth';
import PostalMime from 'postal-mime';
import {getDomain, isPlainAddress} from './addresses';
import type {RawMessage} from './rawMessage';

export interface Sender extends ForwardedSender {
  /** SPF or DKIM vouches for the From domain, whether or not it publishes a DMARC record. */
  isAligned: boolean;
  /** DMARC failed, and the domain's policy is `reject`. */
  isRejected: boolean;
}

function hasAlignedPass({spf, dkim, dmarc}: AuthenticateResult, fromDomain: string): boolean {
  const spfDomain = spf && spf.status.result === 'pass' ? spf.domain.toLowerCase() : '';
  return (
    `.${spfDomain}`.endsWith(`.${fromDomain}`) ||
    Boolean(dmarc && dmarc.status.result === 'pass' && dmarc.alignment.spf.result) ||
    // Anyone can append text to a message whose signature covers only part of its body.
    dkim.results.some(
      ({status}) => status.result === 'pass' && status.aligned && !status.underSized,
    )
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
  const result = await authenticate(message.bytes, {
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
  const isAligned = hasAlignedPass(result, getDomain(address));
  if (!isAligned && dmarc.status.result !== 'none' && hasTemporaryError(result)) {
    throw Object.assign(new Error('A DNS lookup for SPF, DKIM or DMARC failed'), {code: 'EDNS'});
  }

  const dmarcKeyword = dmarc.status.result === 'pass' && !isAligned ? 'fail' : dmarc.status.result;
  const dkimKeywords = dkim.results.map(({status}) => status.result);
  const {from, replyTo} = await PostalMime.parse(message.headerBytes);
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
    isRejected: dmarcKeyword === 'fail' && dmarc.policy?.trim().toLowerCase() === 'reject',
  };
}
