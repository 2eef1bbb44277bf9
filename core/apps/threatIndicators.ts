import {removeInvisibleCharacters} from '../links/invisibleCharacters';
import type {AppThreatList} from '../schemas/appThreatList';

const PACKAGE_PATTERN = /^[A-Za-z]\w*(\.[A-Za-z]\w*)+$/;
const FINGERPRINT_PATTERN = /^([0-9a-f]{40}|[0-9a-f]{64})$/;

export type ThreatIndicators = Omit<AppThreatList, 'version'>;

/**
 * Parses one package name or certificate fingerprint per line; `#` starts a comment. It throws a
 * `SyntaxError` for any other line, because a skipped entry would be a missed threat.
 */
export function parseThreatIndicators(text: string): ThreatIndicators {
  const packages = new Set<string>();
  const certificates = new Set<string>();
  for (const [index, line] of removeInvisibleCharacters(text)
    .split(/\r\n?|\n/)
    .entries()) {
    const entry = line.replace(/#.*/, '').trim();
    const fingerprint = entry.replace(/[:\s]/g, '').toLowerCase();
    if (FINGERPRINT_PATTERN.test(fingerprint)) {
      certificates.add(fingerprint);
    } else if (PACKAGE_PATTERN.test(entry)) {
      packages.add(entry);
    } else if (entry !== '') {
      throw new SyntaxError(
        `Line ${index + 1}: expected one package name or one SHA-256 or SHA-1 certificate ` +
          `fingerprint in UTF-8, received ${JSON.stringify(entry.slice(0, 80))}`,
      );
    }
  }
  return {packages: [...packages].sort(), certificates: [...certificates].sort()};
}
