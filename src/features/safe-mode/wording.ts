import type {DeviceAlertKind} from '@porchlight/core/schemas/alert';
import type {BlockCategory} from '@porchlight/core/schemas/blockEvent';
import type {IconName} from '../../shared/components/Icon';
import type {Tone} from '../../shared/theme/palette';

interface CategoryPresentation {
  name: string;
  icon: IconName;
  tone: Tone;
  explanation: string;
  alertKind: DeviceAlertKind | null;
}

export const BLOCK_CATEGORIES: Record<BlockCategory, CategoryPresentation> = {
  phishing: {
    name: 'Phishing',
    icon: 'hook',
    tone: 'danger',
    explanation: 'It pretends to be a company you trust, to steal your password or card number.',
    alertKind: 'phishingBlocked',
  },
  scam: {
    name: 'Scam',
    icon: 'alert-octagon',
    tone: 'danger',
    explanation: 'It is made to trick people out of their money.',
    alertKind: 'scamBlocked',
  },
  fake_bank: {
    name: 'Fake bank',
    icon: 'bank',
    tone: 'danger',
    explanation: 'It pretends to be a bank, to get into your account.',
    alertKind: 'fakeBankBlocked',
  },
  malware: {
    name: 'Harmful software',
    icon: 'bug',
    tone: 'danger',
    explanation: 'It spreads software that can spy on your phone or lock it.',
    alertKind: 'malwareBlocked',
  },
  download: {
    name: 'Dangerous download',
    icon: 'download',
    tone: 'warning',
    explanation: 'It offers files that can harm your phone.',
    alertKind: 'downloadBlocked',
  },
  adult: {
    name: 'Adult or illegal content',
    icon: 'eye-off',
    tone: 'neutral',
    explanation: 'This phone is set to block adult and illegal websites.',
    alertKind: null,
  },
};

export const DISCLOSURE_LINES = [
  {
    icon: 'cellphone-lock',
    text: 'Safe Mode uses your phone’s VPN feature to see which websites your apps ask for.',
  },
  {icon: 'eye-off', text: 'It checks them on this phone. We never learn which websites you visit.'},
  {icon: 'gesture-tap', text: 'When your phone asks, choose OK or Allow.'},
] as const;
