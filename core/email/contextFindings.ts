import {findBrandByDomain, isAmbiguousToken} from '../brands/brands';
import {findBrandMention} from '../messages/brandMention';
import {hasAnyConcept, type Concept} from '../messages/findConcepts';
import type {EmailEvidence} from './emailEvidence';
import type {Finding} from './finding';

/** The subject and the heading, where a notice names the service that it speaks for. */
const HEADING_TOKEN_COUNT = 30;
const MIN_NAME_PREFIX_LENGTH = 4;

/** RFC 2606 names stand for an address that was removed, so they say nothing about a name. */
const RESERVED_HOST = /(?:^|\.)example\.(?:com|net|org)$/;

const SIGN_IN_CONCEPTS: Concept[] = [
  'credential_request',
  'wallet_request',
  'account_locked',
  'mailbox_problem',
  'document_lure',
];
const NOTICE_CONCEPTS: Concept[] = [
  ...SIGN_IN_CONCEPTS,
  'payment_failed',
  'delivery_problem',
  'prize_offer',
  'refund_offer',
  'device_problem',
];

function getUnrelatedLinkPoints(evidence: EmailEvidence, hasScamWording: boolean): number {
  const {sender, links, concepts, containsRecipientAddress} = evidence;
  // A mail administrator has no reason to send users to another site, whatever its own domain.
  const isUnknownSender =
    sender.type !== 'established' ||
    (sender.owner === null && hasAnyConcept(concepts, ['mailbox_problem', 'mail_administrator']));
  const isNotice =
    hasScamWording ||
    hasAnyConcept(concepts, [...NOTICE_CONCEPTS, 'service_topic', 'investment_offer']);
  const isStranger = !links.hasOwnLink && isUnknownSender && isNotice;
  if (!links.hasUnrelatedAction) {
    return links.hasForeignAction && isStranger ? 1 : 0;
  }
  const recipientAddressPoints =
    containsRecipientAddress && hasAnyConcept(concepts, SIGN_IN_CONCEPTS) ? 1.5 : 0;
  if (sender.owner !== null) {
    // Without a DMARC pass, anyone can write a brand's address.
    const unverifiedPoints = links.findings.length > 0 ? 2.5 : 1.5;
    return (sender.isVerified ? 0.5 : unverifiedPoints) + recipientAddressPoints;
  }
  return (isStranger ? 1.5 : 0.5) + recipientAddressPoints;
}

/** True when the heading names a brand that neither sent the message nor receives its links. */
function hasUnrelatedBrandInHeading({tokens, sender, links, concepts}: EmailEvidence): boolean {
  const isNotice = hasAnyConcept(concepts, NOTICE_CONCEPTS);
  if (!isNotice || sender.type === 'established' || !links.hasUnrelatedAction) {
    return false;
  }
  const mention = findBrandMention(tokens.slice(0, HEADING_TOKEN_COUNT));
  return (
    mention !== null &&
    !isAmbiguousToken(mention.token) &&
    mention.brand !== findBrandByDomain(sender.host ?? '')
  );
}

/** Scores a display name that is an organisation's and appears in no address or link. */
function getUnsupportedNamePoints({sender, links, tokens, concepts}: EmailEvidence): number {
  const {nameWords, hasServiceName, host} = sender;
  if (
    host === null ||
    RESERVED_HOST.test(host) ||
    sender.owner !== null ||
    sender.type === 'webmail'
  ) {
    return 0;
  }
  const hosts = [host, ...links.hosts].join(' ');
  const initials = nameWords.map(word => word.charAt(0)).join('');
  const isSupported = [...nameWords, initials].some(
    word => word.length >= 2 && hosts.includes(word.slice(0, MIN_NAME_PREFIX_LENGTH)),
  );
  const isOrganization =
    hasServiceName ||
    (nameWords.length > 0 && concepts.has('generic_greeting')) ||
    (nameWords.length === 1 && tokens.includes(nameWords[0] ?? ''));
  if (!isOrganization || isSupported) {
    return 0;
  }
  if (links.hasForeignAction) {
    return 1.5;
  }
  // Popular platforms send under their customers' names; an unknown domain rarely does.
  return sender.type === 'other' && nameWords.length > 0 && links.hasOwnLink ? 1 : 0;
}

/** Circumstances that are common in legitimate mail, and count only when something else is wrong. */
export function findContextFindings(evidence: EmailEvidence, hasScamWording: boolean): Finding[] {
  const {sender, concepts} = evidence;
  const claimsServiceIdentity =
    hasAnyConcept(concepts, ['generic_greeting', 'mail_administrator']) ||
    (concepts.has('click_request') && hasAnyConcept(concepts, NOTICE_CONCEPTS));
  const webmailPoints = claimsServiceIdentity ? 2 : 0.5;
  const isBareLink =
    evidence.isLinkOnly && sender.type === 'other' && !evidence.links.hasOnlyEstablishedLinks;
  const isArchivedDocument =
    evidence.attachmentSignals.includes('archive_attachment') &&
    hasAnyConcept(concepts, ['invoice_notice', ...NOTICE_CONCEPTS]);
  const findings: Finding[] = [
    {signal: 'unrelated_link', points: getUnrelatedLinkPoints(evidence, hasScamWording)},
    {signal: 'brand_name_mismatch', points: hasUnrelatedBrandInHeading(evidence) ? 1.5 : 0},
    {signal: 'irregular_address', points: getUnsupportedNamePoints(evidence)},
    {signal: 'personal_address', points: sender.type === 'webmail' ? webmailPoints : 0},
    {signal: 'hidden_recipients', points: evidence.hasHiddenRecipients ? 1.5 : 0},
    {signal: 'hidden_destination', points: isBareLink ? 1.5 : 0},
    {signal: 'archive_attachment', points: isArchivedDocument ? 2 : 0},
    {signal: 'disguised_text', points: evidence.hasDisguisedBody ? 1.5 : 0},
  ];
  return findings.filter(finding => finding.points > 0);
}
