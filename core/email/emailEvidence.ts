import type {LinkOptions} from '../links/analyzeLink';
import type {ExtractedLink} from '../links/extractLinks';
import {findConcepts, type Concepts} from '../messages/findConcepts';
import {SENTENCE_END, tokenizeText} from '../messages/tokenizeText';
import {hashWording} from '../messages/wordingFeatures';
import {assessLinks, type LinkAssessment} from './assessLinks';
import {assessSender, type SenderAssessment} from './assessSender';
import {findAttachmentSignals} from './attachmentSignals';
import type {EmailSender, EmailSignal} from './emailVerdict';
import {getHeader, parseEmail, type ParsedEmail} from './parseEmail';
import {readHtml, type Anchor, type HtmlContent} from './readHtml';
import {resolveSender, type SenderOptions} from './resolveSender';

export type EmailAnalysisOptions = SenderOptions & LinkOptions;

/** A scam makes its request early. Reading further mostly adds chance matches in newsletters. */
const MAX_WORDING_LENGTH = 2000;
const MAX_PLAIN_TEXT_LENGTH = 256 * 1024;
/** The wording model also learns from texts, so it reads a comparable length. */
const MODEL_TOKEN_COUNT = 120;
const MAX_PADDED_OPENING_LENGTH = 10 * MAX_WORDING_LENGTH;
const MAX_LINK_ONLY_TEXT_LENGTH = 60;
const MAX_SUBJECT_LENGTH = 1000;
/** Preview-text padding: runs of invisible characters between spaces. */
const PADDING = /(?:[\s\u00ad\u200b-\u200d\u2060\ufeff]|\u034f){4,}/g;

const CLICKABLE_LINK =
  /(?:https?:\/\/|www\.|\b(?:[a-z\d-]{1,63}\.){1,4}[a-z]{2,12}\/)[^\s<>"]{0,4096}[^\s<>".,;:!?')\]]/gi;

export interface EmailEvidence {
  from: EmailSender;
  subject: string;
  sender: SenderAssessment;
  links: LinkAssessment;
  attachmentSignals: EmailSignal[];
  concepts: Concepts;
  tokens: string[];
  wordingHashes: number[];
  hasDisguisedBody: boolean;
  /** The body is a link with hardly any text, usually around a picture that filters cannot read. */
  isLinkOnly: boolean;
  hasPasswordField: boolean;
  hasHiddenRecipients: boolean;
  /** A bounce, whose talk of full mailboxes and failed delivery is no pretext. */
  isDeliveryReport: boolean;
  /** The subject, the display name or a link carries the recipient's address, as kits insert it. */
  containsRecipientAddress: boolean;
  isPartlyChecked: boolean;
}

/**
 * Finds what a mail app turns into a link. `extractLinks` also repairs wrapped and defanged links,
 * which nobody can tap in mail, at several times the cost.
 */
function findClickableLinks(text: string): ExtractedLink[] {
  if (!text.includes('/') && !/www\./i.test(text)) {
    return [];
  }
  return Array.from(text.matchAll(CLICKABLE_LINK), ({0: url, index}) => ({
    url,
    start: index,
    end: index + url.length,
  }));
}

/** Mail apps show the HTML alternative, so a harmless plain-text twin is ignored. */
function readBody(email: ParsedEmail): HtmlContent {
  const html = email.html === '' ? null : readHtml(email.html);
  if (html !== null && html.anchors.length > 0) {
    return {...html, text: html.text || email.text};
  }
  const text = html?.text || email.text;
  return {
    text,
    anchors: findClickableLinks(text.slice(0, MAX_PLAIN_TEXT_LENGTH)).map(({url}) => ({
      url,
      text: '',
    })),
    hasPasswordField: html?.hasPasswordField ?? false,
    isTruncated: html?.isTruncated === true || text.length > MAX_PLAIN_TEXT_LENGTH,
  };
}

function containsRecipientAddress(email: ParsedEmail, anchors: readonly Anchor[]): boolean {
  const recipient = /[\w.+-]{1,64}@[\w.-]{1,255}/
    .exec(getHeader(email, 'to')?.slice(0, 500) ?? '')?.[0]
    .toLowerCase();
  if (recipient === undefined || recipient === email.from.address) {
    return false;
  }
  const actionUrls = anchors
    .filter(
      ({url, text}) =>
        /^https?:/i.test(url) && !/unsub|opt.?out|prefer|manage|remove/i.test(url + text),
    )
    .map(anchor => anchor.url);
  return [email.subject, email.from.name, ...actionUrls].some(text =>
    text.toLowerCase().includes(recipient),
  );
}

export async function collectEmailEvidence(
  rawMessage: Uint8Array,
  options: EmailAnalysisOptions,
): Promise<EmailEvidence> {
  const email = await parseEmail(rawMessage);
  const resolvedSender = resolveSender(email, options);
  const sender = assessSender(resolvedSender, email);
  const body = readBody(email);
  const links = assessLinks(body.anchors, sender, options);

  const subject = email.subject.slice(0, MAX_SUBJECT_LENGTH);
  const opening = body.text
    .slice(0, MAX_PADDED_OPENING_LENGTH)
    .replace(PADDING, padding => (/\n\s*\n/.test(padding.slice(0, 20)) ? '\n\n' : ' '))
    .slice(0, MAX_WORDING_LENGTH);
  const wording = `${subject}\n\n${opening}`;
  const {tokens, disguisedWordCount} = tokenizeText(wording, findClickableLinks(wording));
  const concepts = findConcepts([...sender.nameTokens, SENTENCE_END, ...tokens]);
  return {
    from: {name: resolvedSender.name, address: resolvedSender.address},
    subject,
    sender,
    links,
    attachmentSignals: findAttachmentSignals(email.attachments),
    concepts,
    tokens,
    wordingHashes: hashWording(tokens.slice(0, MODEL_TOKEN_COUNT), concepts),
    hasDisguisedBody: disguisedWordCount >= 3,
    isLinkOnly:
      email.html !== '' && links.hosts.length > 0 && opening.length <= MAX_LINK_ONLY_TEXT_LENGTH,
    hasPasswordField: body.hasPasswordField,
    hasHiddenRecipients: /undisclosed|^recipients\b/i.test(getHeader(email, 'to') ?? ''),
    isDeliveryReport:
      /mailer-daemon|^postmaster@/i.test(email.from.address || email.from.name) &&
      (email.html === '' || /^multipart\/report/i.test(getHeader(email, 'content-type') ?? '')),
    containsRecipientAddress: containsRecipientAddress(email, body.anchors),
    isPartlyChecked: email.isTruncated || body.isTruncated || links.isTruncated,
  };
}
