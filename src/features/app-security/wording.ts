import type {AppFinding, AppReason} from '@porchlight/core/schemas/appFinding';
import type {IconName} from '../../shared/components/Icon';
import type {IconLine} from '../../shared/components/Steps';
import type {Tone} from '../../shared/theme/palette';

export const REMOTE_CONTROL_QUESTION = 'Did someone on the phone ask you to install this?';

export const RISK_STYLES: Record<AppFinding['risk'], {label: string; tone: Tone}> = {
  high: {label: 'High risk', tone: 'danger'},
  medium: {label: 'Medium risk', tone: 'warning'},
  low: {label: 'Low risk', tone: 'neutral'},
};

function getReasonTexts(brandName: string | null): Record<AppReason, [IconName, string]> {
  const brand = brandName ?? 'a well-known company';
  return {
    known_threat: ['bug', 'It is on our list of harmful apps'],
    remote_control: ['remote-desktop', 'It lets someone else see and control this phone'],
    brand_imitation: ['drama-masks', `It uses the name ${brand}, but does not seem to be theirs`],
    unofficial_copy: ['drama-masks', `It may be an altered copy of the ${brand} app`],
    reads_sms: ['message-text', 'It asks to read your texts, including codes from your bank'],
    accessibility: ['gesture-tap', 'It asks to read your screen and tap buttons for you'],
    device_admin: ['lock', 'It can lock this phone and is hard to remove'],
    hidden: ['eye-off', 'It has no icon, so it is easy to miss'],
    installs_apps: ['download', 'It asks to install other apps'],
    notification_access: ['bell-ring', 'It can read all your notifications'],
    overlay: ['layers', 'It asks to cover other apps with its own screens'],
    sideloaded: ['store-off', 'It did not come from an app store'],
    incomplete: ['help-circle', 'We could not check everything about it'],
  };
}

export function describeReasons({reasons, brand_name: brandName}: AppFinding): IconLine[] {
  const texts = getReasonTexts(brandName);
  return reasons.map(reason => ({icon: texts[reason][0], text: texts[reason][1]}));
}

const CALL_BANK_STEP = 'If you bank on this phone, call your bank. Use the number on your card.';
/** Removing stalkerware tells the person who installed it, so this step comes first. */
const STALKERWARE_STEP =
  'Could someone close to you be watching this phone? They may notice if you remove it, so get help first.';

export function listAdvice({risk, reasons, is_system: isSystem}: AppFinding): string[] {
  const removeStep = isSystem ? 'Turn the app off.' : 'Uninstall the app.';
  if (reasons.includes('remote_control')) {
    return ['Hang up. Do not read out any code from the app.', removeStep, CALL_BANK_STEP];
  }
  if (risk === 'high') {
    return [...(reasons.includes('hidden') ? [STALKERWARE_STEP] : []), removeStep, CALL_BANK_STEP];
  }
  return [
    'If you don’t know it or don’t use it, uninstall it.',
    'If you chose it yourself and know who makes it, you can trust it.',
  ];
}
