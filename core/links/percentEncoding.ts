const PERCENT_CODE = 0x25;
const HEX_PAIR_PATTERN = /^[0-9a-f]{2}$/i;
const ESCAPED_BYTE_PATTERN = /[^\x21-\x7e]|[#%]/g;
const NON_ASCII_CHARACTER_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\u0080-\uffff]/g;
const LONE_SURROGATE_PATTERN = /^[\ud800-\udfff]$/;

function escapeNonAscii(text: string): string {
  return text.replace(NON_ASCII_CHARACTER_PATTERN, character =>
    encodeURIComponent(LONE_SURROGATE_PATTERN.test(character) ? '\ufffd' : character),
  );
}

/**
 * Percent-decodes `text` until it is stable, in one pass. Each character of the result is one
 * UTF-8 byte.
 */
export function decodeToByteString(text: string): string {
  const asciiText = escapeNonAscii(text);
  if (!asciiText.includes('%')) {
    return asciiText;
  }
  const bytes: string[] = [];
  for (const character of asciiText) {
    bytes.push(character);
    while (bytes[bytes.length - 3]?.charCodeAt(0) === PERCENT_CODE) {
      const hexPair = bytes.slice(-2).join('');
      if (!HEX_PAIR_PATTERN.test(hexPair)) {
        break;
      }
      bytes.splice(-3, 3, String.fromCharCode(parseInt(hexPair, 16)));
    }
  }
  return bytes.join('');
}

/** Escapes bytes up to 0x20, bytes from 0x7F, `#` and `%`. */
export function encodeByteString(bytes: string): string {
  return bytes.replace(
    ESCAPED_BYTE_PATTERN,
    byte => `%${byte.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0')}`,
  );
}

/** Percent-decodes `text` once as UTF-8, or returns null when an escape is malformed. */
export function decodePercentText(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch (error) {
    if (error instanceof URIError) {
      return null;
    }
    throw error;
  }
}
