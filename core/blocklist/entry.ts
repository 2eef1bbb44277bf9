import type {BlockCategory} from '../schemas/blockEvent';

export type ThreatCategory = Exclude<BlockCategory, 'adult'>;

/**
 * An entry's value has 4 bits: a threat code or ALLOWED_CODE in the low three, and ADULT_FLAG. The
 * flag is separate because the allowlist cancels a threat but never exempts `adult`.
 */
export const VALUE_BIT_COUNT = 4;
export const VALUE_MASK = 0b1111;
export const CODE_MASK = 0b0111;
export const ADULT_FLAG = 0b1000;
export const ALLOWED_CODE = 7;
export const NO_VALUE = 0;

/** Code 1 first. When feeds disagree about a key, the higher code wins. */
const THREAT_CATEGORIES: readonly ThreatCategory[] = [
  'scam',
  'phishing',
  'fake_bank',
  'download',
  'malware',
];

export function encodeCategory(category: BlockCategory): number {
  return category === 'adult' ? ADULT_FLAG : THREAT_CATEGORIES.indexOf(category) + 1;
}

/** Combines two values that are listed for the same key. */
export function mergeValues(first: number, second: number): number {
  return Math.max(first & CODE_MASK, second & CODE_MASK) | ((first | second) & ADULT_FLAG);
}

/** Returns the value in effect at a subdomain that has the entry `child` below `parent`. */
export function inheritValue(parent: number, child: number): number {
  const code = child & CODE_MASK || parent & CODE_MASK;
  return code | ((parent | child) & ADULT_FLAG);
}

export function decodeCategory(value: number, isAdultFilterOn: boolean): BlockCategory | null {
  const code = value & CODE_MASK;
  const threat = code === NO_VALUE ? undefined : THREAT_CATEGORIES[code - 1];
  return threat ?? (isAdultFilterOn && value & ADULT_FLAG ? 'adult' : null);
}
