import type {FamilyErrorReason} from '@porchlight/core/api/family';
import {
  MAX_CONTACT_AGE_MS,
  MAX_HELPER_COUNT,
  MAX_RELATIVE_COUNT,
  type FamilySummary,
  type SharedProtection,
} from '@porchlight/core/schemas/familyLink';
import type {HeroKind, Tone} from '../../shared/theme/palette';
import type {IconName} from '../../shared/components/Icon';
import {createErrorDescriber} from '../../shared/format/errors';
import {formatTimeAgo} from '../../shared/format/time';

export const PROTECTION_NAMES: Record<SharedProtection, string> = {
  safe_mode: 'Safe Mode',
  email_security: 'Email Security',
  breach_monitor: 'Breach Monitor',
  vpn: 'VPN',
  network_security: 'Network Security',
  app_security: 'App Security',
};

interface StatusAppearance {
  label: string;
  tone: Tone;
  hero: HeroKind;
  icon: IconName;
}

const STATUS_APPEARANCES: Record<FamilySummary['status'] | 'no_contact', StatusAppearance> = {
  protected: {label: 'Protected', tone: 'success', hero: 'protected', icon: 'shield-check'},
  attention: {label: 'Needs attention', tone: 'warning', hero: 'attention', icon: 'shield-alert'},
  at_risk: {label: 'At risk', tone: 'danger', hero: 'atRisk', icon: 'shield-remove'},
  signed_out: {label: 'Signed out', tone: 'warning', hero: 'inactive', icon: 'logout'},
  no_contact: {label: 'No contact', tone: 'warning', hero: 'inactive', icon: 'cellphone-off'},
};

/** What a phone reported before it lost contact is no longer evidence that it is protected. */
export function isSummaryStale({last_contact_at: timeMs}: FamilySummary, nowMs: number): boolean {
  return timeMs !== null && nowMs - timeMs >= MAX_CONTACT_AGE_MS;
}

export function getStatusAppearance(summary: FamilySummary, nowMs: number): StatusAppearance {
  const isUnknown = isSummaryStale(summary, nowMs) && summary.status !== 'at_risk';
  return STATUS_APPEARANCES[isUnknown ? 'no_contact' : summary.status];
}

export function describeLastContact(
  {last_contact_at: timeMs}: FamilySummary,
  nowMs: number,
): string {
  return timeMs === null ? 'No phone is signed in' : `Phone seen ${formatTimeAgo(timeMs, nowMs)}`;
}

export const describeFamilyError = createErrorDescriber<FamilyErrorReason>({
  invitation_invalid: 'That code is wrong, used or too old. Check it, or ask for a new one.',
  own_invitation: 'That is your own code. Your helper enters it, signed in to their own account.',
  already_linked: 'You already help this person, or have asked to.',
  helper_limit: `One person can have ${MAX_HELPER_COUNT} helpers. Remove one before adding another.`,
  relative_limit: `You can help ${MAX_RELATIVE_COUNT} people. Stop helping one before adding another.`,
  request_not_found: 'That request has ended. Make a new invitation.',
});
