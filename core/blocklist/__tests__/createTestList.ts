import {openBlocklist} from '../blocklist';
import {buildBlocklist} from '../builder';
import {createCatalog} from '../catalog';

export const BUILT_AT = Date.UTC(2027, 0, 10);

/** `entriesByCategory` is, for example, `{phishing: ['bad.test'], allowlist: ['good.test']}`. */
export function createTestCatalog(entriesByCategory, wellKnownHosts = []) {
  const feeds = Object.entries(entriesByCategory).map(([category, entries]) => ({
    category,
    entries,
  }));
  return createCatalog(feeds, host => wellKnownHosts.includes(host));
}

export function createTestList(
  entriesByCategory,
  {builtAt = BUILT_AT, maxRecordCount = undefined, wellKnownHosts = []} = {},
) {
  const catalog = createTestCatalog(entriesByCategory, wellKnownHosts);
  return openBlocklist(buildBlocklist(catalog, builtAt, maxRecordCount));
}
