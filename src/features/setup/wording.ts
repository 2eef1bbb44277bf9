import type {IconName} from '../../shared/components/Icon';
import type {SetupStep} from './setupProgress';

interface StepMessage {
  title: string;
  message: string;
}

interface StepText extends StepMessage {
  name: string;
  icon: IconName;
  /** Replaces the title and message once the step is done. */
  done?: StepMessage;
}

export const STEP_TEXTS: Record<SetupStep, StepText> = {
  phone_owner: {
    name: 'Whose phone',
    icon: 'cellphone',
    title: 'Whose phone is this?',
    message: 'This takes a few minutes. You can skip any step.',
  },
  safe_mode: {
    name: 'Safe Mode',
    icon: 'shield-check',
    title: 'Block scam websites',
    message: 'Safe Mode stops them before they open, in every app.',
    done: {title: 'Safe Mode is on', message: 'Scam websites are now blocked in every app.'},
  },
  notifications: {
    name: 'Notifications',
    icon: 'bell-ring',
    title: 'Get warnings right away',
    message: 'We tell you about a danger even while the app is closed.',
    done: {title: 'Notifications are on', message: 'We tell you only when something matters.'},
  },
  mailbox: {
    name: 'Mailbox',
    icon: 'email-check',
    title: 'Spot fake emails',
    message: 'Connect Gmail or Outlook. Your emails are checked on this phone.',
    done: {title: 'Your mailbox is connected', message: 'New emails are checked for scams.'},
  },
  breach_check: {
    name: 'Leak check',
    icon: 'database-search',
    title: 'Check for data leaks',
    message: 'Scammers use leaked details to sound real. See whether yours are out there.',
    done: {title: 'We are watching for leaks', message: 'Your address is checked every day.'},
  },
  trusted_person: {
    name: 'Someone to trust',
    icon: 'account-heart',
    title: 'Choose someone you trust',
    message: 'One call to someone you know can stop a scam.',
  },
};
