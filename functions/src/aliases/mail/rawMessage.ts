import {createHash, randomUUID} from 'node:crypto';

const CRLF = '\r\n';
const CR = 0x0d;
const LF = 0x0a;
const MAX_HEADER_BYTES = 64 * 1024;
/** Each signature can cost another pass over the body. */
const MAX_SIGNATURE_COUNT = 10;

export interface HeaderField {
  /** In lowercase. */
  name: string;
  /** The whole field with its folding, one character for each byte. */
  line: string;
}

/** A message whose header and body are never decoded, so that they pass through unchanged. */
export interface RawMessage {
  fields: HeaderField[];
  bodyBytes: Buffer;
}

/** Without these, the body cannot be read. */
export const CONTENT_FIELD_NAMES = [
  'subject',
  'mime-version',
  'content-type',
  'content-transfer-encoding',
  'content-disposition',
  'content-language',
];

/** A loop, because a regular expression needs a gigabyte to replace 25 million line ends. */
function normalizeLineEnds(input: Buffer): Buffer {
  const output = Buffer.alloc(2 * input.length);
  let length = 0;
  for (let index = 0; index < input.length; index++) {
    const byte = input[index] ?? 0;
    if (byte !== CR && byte !== LF) {
      output[length++] = byte;
    } else if (byte === CR || input[index - 1] !== CR) {
      output[length++] = CR;
      output[length++] = LF;
    }
  }
  return output.subarray(0, length);
}

/**
 * Returns null if the header section is past a limit. A bare CR or LF becomes CRLF and a malformed
 * field is dropped, so that every later reader finds the same fields.
 */
export function splitMessage(input: Buffer): RawMessage | null {
  const bytes = normalizeLineEnds(input);
  const separatorIndex = bytes.indexOf(CRLF + CRLF);
  const headerLength = separatorIndex === -1 ? bytes.length : separatorIndex + 2 * CRLF.length;
  if (headerLength > MAX_HEADER_BYTES) {
    return null;
  }
  const headerText = bytes.toString('latin1', 0, headerLength);
  if ((headerText.match(/^dkim-signature\s*:/gim)?.length ?? 0) > MAX_SIGNATURE_COUNT) {
    return null;
  }
  const fields = headerText
    .split(/\r\n(?![ \t])/)
    .map(line => ({name: /^([!-9;-~]+)[ \t]*:/.exec(line)?.[1]?.toLowerCase() ?? '', line}))
    .filter(({name}) => name);
  return {fields, bodyBytes: bytes.subarray(headerLength)};
}

/** Returns the unfolded value of each field called `name`. */
export function getFieldValues({fields}: RawMessage, name: string): string[] {
  return fields
    .filter(field => field.name === name.toLowerCase())
    .map(({line}) =>
      line
        .slice(line.indexOf(':') + 1)
        .replaceAll(CRLF, '')
        .trim(),
    );
}

/** Takes the bottom field of each name, which is the one that a DKIM signature covers. */
export function copyFields({fields}: RawMessage, names: string[]): string[] {
  return names.flatMap(name => fields.findLast(field => field.name === name)?.line ?? []);
}

export function joinMessage(lines: string[], bodyBytes: Buffer): Buffer {
  return Buffer.concat([Buffer.from(lines.join(CRLF) + CRLF + CRLF, 'latin1'), bodyBytes]);
}

/**
 * Identifies a message across retries, which may add trace fields and signatures. Without Message-ID
 * and Date a retry cannot be told from a new message with the same text, so its key is random.
 */
export function computeMessageKey(message: RawMessage): string {
  if (copyFields(message, ['message-id', 'date']).length === 0) {
    return randomUUID();
  }
  const lines = copyFields(message, ['message-id', 'date', 'from', 'subject']);
  return createHash('sha256').update(JSON.stringify(lines)).update(message.bodyBytes).digest('hex');
}

/** RFC 3834, and the older fields that out-of-office responders still use. */
export function isAutomaticMessage(message: RawMessage): boolean {
  return (
    getFieldValues(message, 'auto-submitted').some(value => !/^no\b/i.test(value)) ||
    getFieldValues(message, 'precedence').some(value => /^(auto_reply|bulk|junk)$/i.test(value)) ||
    message.fields.some(({name}) => name === 'x-autoreply' || name === 'x-autorespond')
  );
}

/** A delivery status notification (RFC 3464) of a failure, and not of a delay. */
export function isFailureReport(message: RawMessage): boolean {
  return (
    getFieldValues(message, 'content-type').some(value => /^multipart\/report\b/i.test(value)) &&
    /^Action:[ \t]*failed/im.test(message.bodyBytes.toString('latin1'))
  );
}
