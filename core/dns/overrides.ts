import {isSameOrSubdomain} from '../blocklist/keys';
import {removeWwwPrefix} from '../links/host';
import type {DomainOverride} from '../schemas/tunnelConfig';
import {MINUTE_MS} from '../time';

/** How long "Proceed anyway" lasts. */
export const OVERRIDE_DURATION_MS = 15 * MINUTE_MS;

/** Returns `overrides` with `override` in place of one of the same kind, and none that expired. */
export function addOverride(
  overrides: readonly DomainOverride[],
  override: DomainOverride,
  now: number,
): DomainOverride[] {
  const isReplaced = ({domain, expires_at}: DomainOverride) =>
    domain === override.domain && (expires_at === null) === (override.expires_at === null);
  const isExpired = ({expires_at}: DomainOverride) => expires_at !== null && expires_at <= now;
  return [...overrides.filter(other => !isReplaced(other) && !isExpired(other)), override];
}

/** An override covers subdomains, and both spellings of a site that redirects to or from `www`. */
export function coversHost({domain}: DomainOverride, host: string): boolean {
  return isSameOrSubdomain(host, removeWwwPrefix(domain));
}

/** Returns the unexpired "Proceed anyway" that covers `host`. It waives every check. */
export function findTemporaryOverride(
  overrides: readonly DomainOverride[],
  host: string,
  now: number,
): DomainOverride | undefined {
  return overrides.find(
    override =>
      override.expires_at !== null && now < override.expires_at && coversHost(override, host),
  );
}

/**
 * "Always allow" corrects the on-device signals, so it waives only them: a site that a feed later
 * confirms as a scam is blocked again.
 */
export function isAlwaysAllowed(overrides: readonly DomainOverride[], host: string): boolean {
  return overrides.some(override => override.expires_at === null && coversHost(override, host));
}
