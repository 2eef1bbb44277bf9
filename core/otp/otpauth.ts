import {splitLabel} from './accountName';
import {parseEntry, skipEntry, type ParsedEntry} from './entry';
import {decodePercentEscapes, splitOtpUri} from './uri';

/** Ente Auth exports deleted accounts too, marked in the JSON of its `codeDisplay` parameter. */
const TRASHED_PATTERN = /"trashed"\s*:\s*true/;

/** Parses Google's Key URI Format. Returns null if `text` is not an otpauth URI. */
export function parseOtpauthUri(text: string): ParsedEntry | null {
  const uri = splitOtpUri(text, 'otpauth');
  if (!uri) {
    return null;
  }
  const getParameter = (key: string): string =>
    decodePercentEscapes((uri.parameters.get(key) ?? '').replace(/\+/g, ' '));

  const name = splitLabel(uri.label, getParameter('issuer').trim());
  if (TRASHED_PATTERN.test(getParameter('codedisplay'))) {
    return skipEntry(name, {kind: 'trashed'});
  }
  return parseEntry({
    ...name,
    // KeePassXC marks Steam accounts with `encoder=steam` on a "totp" URI.
    type: getParameter('encoder') || uri.type,
    secret: getParameter('secret'),
    algorithm: getParameter('algorithm'),
    digits: getParameter('digits'),
    period: getParameter('period'),
  });
}
