import {BRANDS} from '../brands/brands';
import {isWellKnownHost} from '../links/wellKnownDomains';
import {getKeyHost, type Catalog} from './catalog';
import {ADULT_FLAG, ALLOWED_CODE, CODE_MASK, mergeValues, NO_VALUE} from './entry';
import {hashKey} from './hash';
import {listHostKeys} from './keys';
import {encodeList} from './listFormat';

/** Keeps the list under 8,000,000 bytes. The cloud check covers the rest of the catalog. */
const MAX_RECORD_COUNT = 1_050_000;

interface Candidate {
  hash: number;
  value: number;
  priority: number;
}

/** Lower comes first. The cloud check cannot make up for a missing key of priority 0. */
function getPriority(catalog: Catalog, key: string, value: number): number {
  if ((value & CODE_MASK) === ALLOWED_CODE) return 0;
  const host = getKeyHost(key);
  const isEstablished = () => isWellKnownHost(host) || catalog.isProtectedHost(host);
  if (value === ADULT_FLAG) return isEstablished() ? 0 : 3;
  if (host === key) return 1;
  // The pages of one shared host would otherwise fill a single cloud bucket.
  return isEstablished() ? 2 : 4;
}

/** Returns the hash of each name that a lookup of an allowlisted or brand domain reads. */
function hashProtectedNames(catalog: Catalog): Map<number, string> {
  const allowlist = [...catalog.valuesByKey]
    .filter(([, value]) => (value & CODE_MASK) === ALLOWED_CODE)
    .map(([key]) => key);
  const names = [...allowlist, ...BRANDS.flatMap(brand => brand.domains)].flatMap(domain =>
    listHostKeys(`www.${domain}`),
  );
  return new Map(names.map(name => [hashKey(name), name]));
}

/** Returns the bytes of the daily list. A key whose hash equals a protected name's is left out. */
export function buildBlocklist(
  catalog: Catalog,
  builtAt: number,
  maxRecordCount: number = MAX_RECORD_COUNT,
): Uint8Array {
  const protectedNames = hashProtectedNames(catalog);
  const isOverBudget = catalog.valuesByKey.size > maxRecordCount;
  const candidates: Candidate[] = [];
  for (const [key, value] of catalog.valuesByKey) {
    const hash = hashKey(key);
    if ((protectedNames.get(hash) ?? key) !== key) continue;
    candidates.push({hash, value, priority: isOverBudget ? getPriority(catalog, key, value) : 0});
  }
  // Ordering by hash keeps the selection, and so the delta, stable from one day to the next.
  if (isOverBudget) {
    candidates.sort(
      (first, second) => first.priority - second.priority || first.hash - second.hash,
    );
  }

  const valuesByHash = new Map<number, number>();
  for (const {hash, value} of candidates.slice(0, maxRecordCount)) {
    valuesByHash.set(hash, mergeValues(valuesByHash.get(hash) ?? NO_VALUE, value));
  }
  return encodeList(valuesByHash, builtAt);
}
