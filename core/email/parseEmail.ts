import PostalMime, {type Address, type Email} from 'postal-mime';

import type {EmailSender} from './emailVerdict';

export const MAX_EMAIL_BYTES = 12 * 1024 * 1024;
export const MAX_HEADER_BYTES = 256 * 1024;
export const MAX_NESTING_DEPTH = 20;
export const MAX_PART_COUNT = 500;
/** The parser's cost per line is far above its cost per byte. Base64 fills 12 MiB in 162,000 lines. */
export const MAX_LINE_COUNT = 400_000;
const MAX_FORWARD_DEPTH = 3;

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
/** postal-mime charges each header line at least 64 bytes. */
const MAX_HEADER_LINE_COUNT = 4000;
const LIMIT_ERROR_CODE = /^EMAX/;

export interface EmailAttachment {
  fileName: string;
  mimeType: string;
  content: Uint8Array;
  /** True for an image that the HTML body displays. */
  isEmbedded: boolean;
}

export interface ParsedEmail {
  from: EmailSender;
  replyTo: EmailSender | null;
  subject: string;
  /** In message order, with lower-case keys. */
  headers: {key: string; value: string}[];
  text: string;
  html: string;
  attachments: EmailAttachment[];
  isTruncated: boolean;
}

function exceedsLineCount(rawMessage: Uint8Array): boolean {
  let lineEnd = -1;
  for (let lineCount = 0; lineCount <= MAX_LINE_COUNT; lineCount++) {
    lineEnd = rawMessage.indexOf(LINE_FEED, lineEnd + 1);
    if (lineEnd === -1) {
      return false;
    }
  }
  return true;
}

function sliceHeaderSection(rawMessage: Uint8Array): Uint8Array {
  const prefix = rawMessage.subarray(0, MAX_HEADER_BYTES);
  let lineStart = 0;
  for (let lineCount = 0; lineCount < MAX_HEADER_LINE_COUNT; lineCount++) {
    const lineEnd = prefix.indexOf(LINE_FEED, lineStart);
    if (lineEnd === -1) {
      return prefix;
    }
    if (lineEnd === lineStart || prefix[lineStart] === CARRIAGE_RETURN) {
      break;
    }
    lineStart = lineEnd + 1;
  }
  return prefix.subarray(0, lineStart);
}

/** Returns `null` when `rawMessage` exceeds a limit. */
async function parseWithinLimits(rawMessage: Uint8Array): Promise<Email | null> {
  if (rawMessage.length > MAX_EMAIL_BYTES || exceedsLineCount(rawMessage)) {
    return null;
  }
  try {
    return await PostalMime.parse(rawMessage, {
      maxHeadersSize: MAX_HEADER_BYTES,
      maxNestingDepth: MAX_NESTING_DEPTH,
      maxPartCount: MAX_PART_COUNT,
      maxRfc822NestingDepth: MAX_FORWARD_DEPTH,
    });
  } catch (error) {
    if (error instanceof Error && 'code' in error && LIMIT_ERROR_CODE.test(String(error.code))) {
      return null;
    }
    throw error;
  }
}

function toSender(address: Address | undefined): EmailSender {
  const mailbox = address?.group?.[0] ?? address;
  return {name: mailbox?.name ?? '', address: mailbox?.address?.toLowerCase() ?? ''};
}

/** Decodes an RFC 5322 message. Past a limit, only its header section is decoded. */
export async function parseEmail(rawMessage: Uint8Array): Promise<ParsedEmail> {
  const completeEmail = await parseWithinLimits(rawMessage);
  const email = completeEmail ?? (await PostalMime.parse(sliceHeaderSection(rawMessage)));
  const attachments = completeEmail?.attachments ?? [];
  return {
    from: toSender(email.from),
    replyTo: email.replyTo ? toSender(email.replyTo[0]) : null,
    subject: email.subject ?? '',
    headers: email.headers,
    text: email.text ?? '',
    html: email.html ?? '',
    attachments: attachments.map(({filename, mimeType, content, related}) => ({
      fileName: filename ?? '',
      isEmbedded: related === true && mimeType.startsWith('image/'),
      mimeType,
      content:
        typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content),
    })),
    isTruncated: !completeEmail || attachments.some(attachment => attachment.rfc822DepthExceeded),
  };
}

/** Returns the topmost header named `key`, which must be lower case. */
export function getHeader(email: ParsedEmail, key: string): string | null {
  return email.headers.find(header => header.key === key)?.value ?? null;
}
