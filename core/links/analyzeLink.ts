import {SHIPPED_HOST_MODEL} from './classifyHost';
import {getLinkVerdict, type LinkOptions} from './getLinkVerdict';
import type {LinkVerdict} from './linkVerdict';
import {LINK_MODEL} from './model/linkModel.generated';
import {parseUrl} from './url';

export type {BlocklistLookup, LinkOptions} from './getLinkVerdict';

const SHIPPED_MODELS = {host: SHIPPED_HOST_MODEL, link: LINK_MODEL};

/**
 * Analyzes one link offline; it is never fetched. Returns null when `input` is not an http or https
 * URL. Use `extractLinks` first for text that people paste.
 */
export function analyzeLink(input: string, options: LinkOptions = {}): LinkVerdict | null {
  const url = parseUrl(input);
  return url === null ? null : getLinkVerdict(SHIPPED_MODELS, url, options);
}
