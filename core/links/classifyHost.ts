import type {BlockCategory} from '../schemas/blockEvent';
import {assessHost, getHostCategory} from './hostRules';
import {HOST_MODEL} from './model/hostModel.generated';
import {scoreHost} from './model/scoring';
import {WELL_KNOWN_DOMAINS} from './model/wellKnownDomains.generated';

/**
 * Decides from on-device signals alone whether the DNS filter blocks the normalized `host`.
 * Returns the category of the block, or null to let the query pass.
 */
export function classifyHost(host: string): BlockCategory | null {
  const assessment = assessHost(WELL_KNOWN_DOMAINS, host);
  if (assessment.decision === 'pass') {
    return null;
  }
  const {decision, evidence} = assessment;
  const isBlocked =
    decision === 'block' || scoreHost(HOST_MODEL, evidence) > HOST_MODEL.blockThreshold;
  return isBlocked ? getHostCategory(evidence) : null;
}
