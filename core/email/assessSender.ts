import type {Brand} from '../brands/brand';
import {findBrandByDomain, isAmbiguousToken} from '../brands/brands';
import {findBrandImitation} from '../brands/imitation';
import {classifyHost} from '../links/classifyHost';
import {splitHost} from '../links/host';
import {hasRestrictedSuffix, isWellKnownHost} from '../links/wellKnownDomains';
import {parseWordSet} from '../links/wordSet';
import {findBrandMention} from '../messages/brandMention';
import {SENTENCE_END, tokenizeText} from '../messages/tokenizeText';
import type {Finding} from './finding';
import type {ForwardedSender} from './forwardedSender';
import {areRelatedHosts, getAddressHost, isWebmailHost} from './mailDomains';
import {getHeader, type ParsedEmail} from './parseEmail';

const MAX_NAME_LENGTH = 200;
const MAX_SUBJECT_LENGTH = 300;

/** Words that mark a display name as a department's rather than a person's. */
const SERVICE_WORDS = parseWordSet(`
  account accounts admin administrator alert alerts bank banking billing care center centre claims
  cloud compliance confirmation customer delivery department dept desk express help helpdesk id
  invoice mailbox member membership noreply notice notification notifications official online order
  orders package parcel pay payment payments portal prime receipt refund renewal reward rewards secure
  security server service services shipping storage store subscription support system team tracking
  update verification wallet webmail
  antivirus atendimento authority docs email hr kundenservice lottery mail payroll postal soporte tax
  voicemail aviso kundendienst klantenservice seguridad servicio servizio sicherheit suporte survey
  winner
`);
const FILLER_WORDS = parseWordSet('com inc ltd llc the my your from of and uk us <number>');
/** Suffixes that cost little and rarely carry genuine mail. */
const HIGH_ABUSE_SUFFIXES = parseWordSet(`
  autos beauty best bid boats bond buzz cam cf cfd click cyou fun ga gq hair homes icu lat life live
  lol makeup ml mom monster motorcycles my.id biz.id online pics pw quest rest sbs shop site skin space
  store tk top website win work xyz
`);
const TENANT_MAIL_HOST = /\.(?:onmicrosoft\.com|firebaseapp\.com|amazonaws\.com|hstgr\.cloud)$/;
const EMBEDDED_DOMAIN = /[a-z\d-]{2,63}(?:\.[a-z\d-]{2,63}){0,3}\.(?:com|net|org|gov|[a-z]{2})\b/;

export interface SenderAssessment {
  host: string | null;
  /** `established` is a brand's, a government's or a popular site's domain, with no failed check. */
  type: 'established' | 'webmail' | 'other';
  /** The brand that owns the address's domain. */
  owner: Brand | null;
  /** True when the provider reports a DMARC pass. */
  isVerified: boolean;
  /** True when the display name has a word such as "support" or "billing". */
  hasServiceName: boolean;
  nameTokens: string[];
  /** The display name's distinctive words. */
  nameWords: string[];
  findings: Finding[];
}

interface BrandClaim {
  brand: Brand;
  /** True when the name can hardly be anyone else's. */
  isUnambiguous: boolean;
}

function findBrandClaim(name: string, words: readonly string[]): BrandClaim | null {
  const mention = findBrandMention(words);
  if (!mention) {
    return null;
  }
  // "Chase Alerts" claims the bank, and "Chase Miller" does not.
  const otherWords = words.filter(
    (_, index) => index < mention.startIndex || index >= mention.startIndex + mention.wordCount,
  );
  const isWholeName = otherWords.every(word => SERVICE_WORDS.has(word) || FILLER_WORDS.has(word));
  const isDistinctive = !isAmbiguousToken(mention.token);
  const isAcronym = name.includes(mention.token.toUpperCase()) && mention.token.length <= 4;
  const isUnambiguous = isWholeName && (isDistinctive || isAcronym || otherWords.length > 0);
  return isWholeName || isDistinctive ? {brand: mention.brand, isUnambiguous} : null;
}

/** Detects generated labels such as `qzvkxtrmw`: long, with few vowels and unusual letters. */
function isRandomLabel(label: string): boolean {
  const rareLetterCount = label.match(/q(?!u)|[jxz]|[vwkf](?=[bcdgjkmpqvxz])/g)?.length ?? 0;
  const consonantRunLength = Math.max(
    0,
    ...(label.match(/[bcdfghj-np-tv-xz]+/g) ?? []).map(
      run => run.replace(/s?ch|[stp]h|ck|ng/g, 'c').length,
    ),
  );
  return (
    label.length >= 8 &&
    consonantRunLength >= 3 &&
    rareLetterCount + Number(consonantRunLength >= 6) > 0 &&
    consonantRunLength + rareLetterCount >= 5
  );
}

function findAddressFindings(host: string | null, name: string): Finding[] {
  const parts = host === null ? null : splitHost(host);
  if (host === null || parts === null || !host.includes('.')) {
    return [{signal: 'irregular_address', points: 2}];
  }
  const findings: Finding[] = [];
  // An acronym that the display name repeats, as in `HDFC Bank <a@hdfcbank.net>`, is not random.
  const isNamed = name.toLowerCase().includes(parts.label.slice(0, 3));
  if ((!isNamed && isRandomLabel(parts.label)) || classifyHost(parts.registrableDomain) !== null) {
    findings.push({signal: 'irregular_address', points: 2.5});
  } else if (TENANT_MAIL_HOST.test(host) || HIGH_ABUSE_SUFFIXES.has(parts.suffix)) {
    findings.push({signal: 'irregular_address', points: 1.5});
  }
  const imitation = findBrandImitation(host);
  if (imitation && !isAmbiguousToken(imitation.token) && imitation.token !== parts.label) {
    const isMisspelled = imitation.usesHomoglyphs || imitation.type === 'lookalike';
    findings.push({signal: 'lookalike_domain', points: isMisspelled ? 4 : 1.5});
  }
  return findings;
}

function findAuthenticationFindings(
  {authentication}: ForwardedSender,
  isBrand: boolean,
): Finding[] {
  const {spf, dkim, dmarc} = authentication;
  if (dmarc === 'fail') {
    // Brands keep their records in order; small senders and mailing lists often do not.
    return [{signal: 'authentication_failed', points: isBrand ? 3 : 2}];
  }
  const hasPass = [spf, dkim, dmarc].includes('pass');
  const isUnauthenticated = !hasPass && (spf === 'fail' || spf === 'none');
  return isUnauthenticated ? [{signal: 'authentication_failed', points: 1.5}] : [];
}

function findReplyToFindings(sender: ForwardedSender, host: string | null): Finding[] {
  const replyHost = getAddressHost(sender.replyTo ?? '');
  if (replyHost === null || host === null || sender.replyTo === sender.address) {
    return [];
  }
  // Shop and invoicing platforms send for small businesses, which often use webmail.
  const isPlatform =
    !isWebmailHost(host) && isWellKnownHost(host) && !hasRestrictedSuffix(splitHost(host));
  if (isWebmailHost(replyHost)) {
    return [{signal: 'reply_to_mismatch', points: isPlatform ? 0.5 : 2}];
  }
  const isExpected = areRelatedHosts(host, replyHost) || isWellKnownHost(replyHost);
  return isExpected ? [] : [{signal: 'reply_to_mismatch', points: 0.5}];
}

/** True when the name shows a domain, as in `"service@bank.com" <x@other.net>`, that is not `host`. */
function containsOtherDomain(name: string, host: string): boolean {
  const namedHost = EMBEDDED_DOMAIN.exec(name.toLowerCase())?.[0];
  const isDomain = namedHost !== undefined && /@|\.(?:com|net|org|gov)\b/i.test(name);
  return isDomain && !areRelatedHosts(namedHost, host);
}

function getSenderType(host: string | null, sender: ForwardedSender): SenderAssessment['type'] {
  if (host === null || TENANT_MAIL_HOST.test(host)) {
    return 'other';
  }
  if (isWebmailHost(host)) {
    return 'webmail';
  }
  const isEstablished = isWellKnownHost(host) || hasRestrictedSuffix(splitHost(host));
  return isEstablished && sender.authentication.dmarc !== 'fail' ? 'established' : 'other';
}

/** Compares who the sender claims to be with the address, and reads the provider's checks. */
export function assessSender(sender: ForwardedSender, email: ParsedEmail): SenderAssessment {
  const host = getAddressHost(sender.address);
  const type = getSenderType(host, sender);
  const owner = host === null || type === 'webmail' ? null : findBrandByDomain(host);
  const name = sender.name.slice(0, MAX_NAME_LENGTH);
  const tokenizedName = tokenizeText(name);
  const words = tokenizedName.tokens.filter(token => token !== SENTENCE_END);
  // Mailing lists and sharing services write "Name via Service" over their own address.
  const isRelayed = words.includes('via');
  const claim = isRelayed ? null : findBrandClaim(name, words);
  const hasServiceName = words.some(word => SERVICE_WORDS.has(word));

  const findings = [
    ...(type === 'other' && owner === null ? findAddressFindings(host, name) : []),
    ...findAuthenticationFindings(sender, owner !== null),
    ...(getHeader(email, 'list-id') === null ? findReplyToFindings(sender, host) : []),
  ];
  const label = host === null ? '' : splitHost(host).label.replace(/-/g, '');
  // The brand table lacks most national and mail-only domains, such as `dpd.com.pl`.
  const mayOwnDomain =
    type !== 'webmail' && claim?.brand.tokens.some(token => label.includes(token));
  if (claim !== null && claim.brand !== owner && !mayOwnDomain) {
    findings.push({
      signal: 'brand_name_mismatch',
      points: claim.isUnambiguous ? (type === 'established' ? 2.5 : 4) : 2,
    });
  } else if (host !== null && !isRelayed && containsOtherDomain(name, host)) {
    findings.push({signal: 'brand_name_mismatch', points: 1.5});
  } else if (type === 'webmail' && hasServiceName) {
    findings.push({signal: 'personal_address', points: 2});
  }
  const subject = tokenizeText(email.subject.slice(0, MAX_SUBJECT_LENGTH));
  if (tokenizedName.disguisedWordCount + subject.disguisedWordCount > 0) {
    findings.push({signal: 'disguised_text', points: 2});
  }
  const nameWords = words.filter(word => !SERVICE_WORDS.has(word) && !FILLER_WORDS.has(word));
  const isVerified = sender.authentication.dmarc === 'pass';
  return {host, type, owner, isVerified, hasServiceName, nameTokens: words, nameWords, findings};
}
