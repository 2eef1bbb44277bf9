export interface OtpUri {
  /** The host, such as "totp". */
  type: string;
  label: string;
  /** Keys are lowercase. Values are still percent-encoded, because "+" differs between them. */
  parameters: Map<string, string>;
}

const MAX_URI_LENGTH = 8192;
// `URL` is not used: engines disagree on custom schemes, and real labels contain a bare "#".
const URI_PATTERN = /^([a-z-]+):\/\/([^/?]*)\/?([^?]*)\??(.*)$/is;

/** Decodes once. A "%" that starts no valid UTF-8 escape is text, as in "100% Club". */
export function decodePercentEscapes(text: string): string {
  return text.replace(/(%[\da-f]{2})+/gi, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

/** Splits `text` into its parts, or returns null if it is not a URI of `scheme`. */
export function splitOtpUri(text: string, scheme: string): OtpUri | null {
  const match = text.length <= MAX_URI_LENGTH ? URI_PATTERN.exec(text.trim()) : null;
  const [, actualScheme = '', type = '', label = '', query = ''] = match ?? [];
  if (actualScheme.toLowerCase() !== scheme) {
    return null;
  }
  const parameters = new Map<string, string>();
  // Some services put the HTML-escaped URI in the QR code.
  for (const pair of query.split(/&(?:amp;)?/i)) {
    const [key = '', ...valueParts] = pair.split('=');
    if (!parameters.has(key.toLowerCase())) {
      parameters.set(key.toLowerCase(), valueParts.join('='));
    }
  }
  return {type, label: decodePercentEscapes(label), parameters};
}
