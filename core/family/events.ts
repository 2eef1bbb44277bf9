import {DEVICE_ALERTS, type Alert, type AlertSeverity} from '../schemas/alert';

interface FamilyEventDefinition {
  severity: AlertSeverity;
  /** Names nobody, so that the alert holds no trace of an account that is later erased. */
  title: string;
  advice: string;
}

export const FAMILY_EVENTS = {
  safeModeStopped: {
    severity: 'warn',
    title: 'Safe Mode stopped on a relative’s phone',
    advice: 'Ask whether someone told them to turn it off, and help them turn it on again.',
  },
  blockOverridden: {
    severity: 'warn',
    title: 'A relative opened a blocked website',
    advice:
      'Ask whether someone sent them there, and whether they typed a password or card number.',
  },
  remoteControlApp: {
    severity: 'critical',
    title: 'A remote-control app is on a relative’s phone',
    advice: 'Call them now. If a stranger asked for the app, they should hang up and remove it.',
  },
  criticalAlert: {
    severity: 'critical',
    title: 'A relative has an urgent alert',
    advice: 'Call them, and go through the Alerts tab on their phone together.',
  },
  noContact: {
    severity: 'warn',
    title: 'A relative’s phone has been silent for 3 days',
    advice:
      'It may be switched off or offline, or Porchlight may have been removed. Check on them.',
  },
  signedOut: {
    severity: 'warn',
    title: 'A relative’s phone was signed out',
    advice: 'Porchlight no longer protects that phone. Ask whether someone told them to sign out.',
  },
  relativeUnlinked: {
    severity: 'warn',
    title: 'A relative removed you as their helper',
    advice: 'You get no more alerts about them. If this is a surprise, call them.',
  },
  relativeDeleted: {
    severity: 'warn',
    title: 'A relative is deleting their Porchlight data',
    advice:
      'Their protection ends, and so do your alerts about them. If this is a surprise, call them.',
  },
  linkConfirmed: {
    severity: 'info',
    title: 'You are now a family helper',
    advice: 'Their status is on your Home screen, and we tell you when they may need you.',
  },
  helperRequested: {
    severity: 'info',
    title: 'Someone asked to be your family helper',
    advice:
      'They see nothing unless you confirm them in the app. Never add someone who phoned you.',
  },
  helperAdded: {
    severity: 'info',
    title: 'You added a family helper',
    advice: 'You can see what is shared, or remove them, under Family in the app.',
  },
  helperUnlinked: {
    severity: 'warn',
    title: 'A family helper has stopped helping you',
    advice: 'They get no more alerts about you. You can invite someone under Family in the app.',
  },
} as const satisfies Record<string, FamilyEventDefinition>;
export type FamilyEventKind = keyof typeof FAMILY_EVENTS;

/**
 * Returns what helpers are told about a relative's new alert, or null. `safeModeStopped` comes from
 * the device document instead, which also changes when the user turns Safe Mode off.
 */
export function findEventKind({source, severity, title}: Alert): FamilyEventKind | null {
  if (source === 'family') {
    return null;
  }
  if (title === DEVICE_ALERTS.blockOverridden.title) {
    return 'blockOverridden';
  }
  if (title === DEVICE_ALERTS.remoteControlApp.title) {
    return 'remoteControlApp';
  }
  return severity === 'critical' ? 'criticalAlert' : null;
}
