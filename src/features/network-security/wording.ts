import type {
  CheckOutcomes,
  NetworkCheck,
  NetworkFinding,
  WifiSecurity,
} from '@porchlight/core/schemas/networkCheck';
import type {IconName} from '../../shared/components/Icon';

type CheckStatus = 'pass' | 'warn' | 'unknown';
type CheckResult = [status: CheckStatus, detail: string];

export interface CheckDescription {
  title: string;
  icon: IconName;
  status: CheckStatus;
  detail: string;
}

export const FINDING_MESSAGES: Record<NetworkFinding, string> = {
  security_downgrade: 'This Wi-Fi is less protected than before. It could be a fake copy.',
  gateway_changed: 'This Wi-Fi has a different router. It may be new, another branch, or a fake.',
  open: 'Open Wi-Fi. People nearby could see what you do.',
  wep: 'This Wi-Fi’s protection is old and easy to break.',
  captive_portal: 'This Wi-Fi wants you to sign in. That page could be fake.',
};

const SECURITY_DETAILS: Record<WifiSecurity, string> = {
  open: 'This network has none',
  wep: 'WEP, which is easy to break',
  enhanced_open: 'Enhanced Open, without a password',
  wpa: 'Protected (older WPA)',
  wpa_unknown: 'Protected (WPA)',
  wpa2: 'Protected (WPA2)',
  wpa3: 'Protected (WPA3)',
  unknown: 'Your phone doesn’t say',
};

const ENCRYPTION_STATUSES: Record<CheckOutcomes['encryption'], CheckStatus> = {
  encrypted: 'pass',
  open: 'warn',
  wep: 'warn',
  unknown: 'unknown',
};

const CAPTIVE_PORTAL_RESULTS: Record<CheckOutcomes['captive_portal'], CheckResult> = {
  absent: ['pass', 'None found'],
  present: ['warn', 'Never give it your email or bank password'],
  unknown: ['unknown', 'No answer from the internet'],
};

const GATEWAY_RESULTS: Record<CheckOutcomes['gateway'], CheckResult> = {
  same: ['pass', 'The same as last time'],
  changed: ['warn', 'Not the one we saw before'],
  multi_site: ['unknown', 'Each branch has its own'],
  same_address: ['unknown', 'Your phone hides which one it is'],
  first_visit: ['unknown', 'This Wi-Fi is new to us'],
  unknown: ['unknown', 'Your phone doesn’t say'],
};

const DOWNGRADE_RESULTS: Record<CheckOutcomes['downgrade'], CheckResult> = {
  same: ['pass', 'As strong as last time'],
  weaker: ['warn', 'Weaker than last time'],
  first_visit: ['unknown', 'This Wi-Fi is new to us'],
  unknown: ['unknown', 'Your phone doesn’t say'],
};

export function getNetworkName({ssid}: NetworkCheck): string {
  return ssid?.trim() || 'Unknown network';
}

export function describeChecks({security, outcomes}: NetworkCheck): CheckDescription[] {
  const encryptionStatus = ENCRYPTION_STATUSES[outcomes.encryption];
  const checks: [string, IconName, CheckResult][] = [
    [
      'Wi-Fi encryption',
      encryptionStatus === 'warn' ? 'lock-open-variant' : 'lock',
      [encryptionStatus, SECURITY_DETAILS[security]],
    ],
    ['Sign-in page', 'login', CAPTIVE_PORTAL_RESULTS[outcomes.captive_portal]],
    ['Router', 'router-wireless', GATEWAY_RESULTS[outcomes.gateway]],
    ['Protection level', 'history', DOWNGRADE_RESULTS[outcomes.downgrade]],
  ];
  return checks.map(([title, icon, [status, detail]]) => ({title, icon, status, detail}));
}
