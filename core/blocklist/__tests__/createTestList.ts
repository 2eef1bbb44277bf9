import {openBlocklist} from '../blocklist';
import {buildBlocklist} from '../builder';
import {createCatalog} from '../catalog';

export const BUILT_AT = Date.UTC(2027, 0, 10);

/** `entriesByCategory` is, for example, `{phishing: ['bad.test'], allowlist: ['good.test']}`. */
export function createTestCatalog(entriesByCategory, popularDomains = []) {
  const feeds = Object.entries(entriesByCategory).map(([category, entries]) => ({
    category,
    entries,
  }));
  return createCatalog(feeds, host => popularDomains.includes(host));
}

export function createTestList(
  entriesByCategory,
  {builtAt = BUILT_AT, maxRecordCount = undefined, popularDomains = []} = {},
) {
  const catalog = createTestCatalog(entriesByCategory, popularDomains);
  return openBlocklist(buildBlocklist(catalog, builtAt, maxRecordCount));
}
