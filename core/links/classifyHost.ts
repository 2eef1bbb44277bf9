import type {BlockCategory} from '../schemas/blockEvent';
import {classifyHostWithModel} from './hostRules';
import {HOST_MODEL} from './model/hostModel.generated';
import {WELL_KNOWN_DOMAINS} from './model/wellKnownDomains.generated';

export const SHIPPED_HOST_MODEL = {...HOST_MODEL, wellKnownDomains: WELL_KNOWN_DOMAINS};

/**
 * Decides from on-device signals alone whether the DNS filter blocks the normalized `host`.
 * Returns the category of the block, or null to let the query pass.
 */
export function classifyHost(host: string): BlockCategory | null {
  return classifyHostWithModel(SHIPPED_HOST_MODEL, host);
}
