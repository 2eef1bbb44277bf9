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
    device_admin: ['lock', 'It can lock this phone and resist being removed'],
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
