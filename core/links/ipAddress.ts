const IPV4_PART_PATTERN = /^(?:0x[0-9a-f]*|0[0-7]*|[1-9]\d*)$/;
const IPV6_LITERAL_PATTERN = /^\[[0-9a-f.]*:[0-9a-f.]*:[0-9a-f:.]*\]$/;
const DOTTED_DECIMAL_PATTERN = /^\d{1,3}(?:\.\d{1,3}){3}$/;

function parseIpv4Part(part: string): number {
  if (!IPV4_PART_PATTERN.test(part)) {
    return NaN;
  }
  if (part.startsWith('0x')) {
    return parseInt(`0${part.slice(2)}`, 16);
  }
  return parseInt(part, part.startsWith('0') ? 8 : 10);
}

/** Converts decimal, octal, hexadecimal and short IPv4 forms to dotted decimal, or returns null. */
export function normalizeIpv4(host: string): string | null {
  const parts = host.split('.').map(parseIpv4Part);
  const lastPart = parts.pop() ?? NaN;
  const isValid =
    parts.length < 4 && parts.every(part => part < 256) && lastPart < 256 ** (4 - parts.length);
  if (!isValid) {
    return null;
  }
  const address = parts.reduce((sum, part, index) => sum + part * 256 ** (3 - index), lastPart);
  return [24, 16, 8, 0].map(shift => (address >>> shift) & 0xff).join('.');
}

export function isIpv6Literal(host: string): boolean {
  return IPV6_LITERAL_PATTERN.test(host);
}

/** `host` must be normalized: dotted decimal, or an IPv6 literal in brackets. */
export function isIpAddress(host: string): boolean {
  return DOTTED_DECIMAL_PATTERN.test(host) || isIpv6Literal(host);
}

const PRIVATE_IPV4_PATTERN = /^(?:10|127|169\.254|172\.(?:1[6-9]|2\d|3[01])|192\.168)\./;

/** True for loopback, link-local and RFC 1918 addresses, such as a home router's. */
export function isPrivateIpv4(host: string): boolean {
  return DOTTED_DECIMAL_PATTERN.test(host) && PRIVATE_IPV4_PATTERN.test(host);
}
