import type {DeviceIdentity} from '@porchlight/core/schemas/device';
import type {MailContent} from '../shared/mailTemplate';
import {CODE_LIFETIME_MINUTES} from '../shared/verificationCodes';

export function createSignInCodeMail(code: string): MailContent {
  return {
    // The code stays out of the subject, which a locked phone shows in its notification.
    subject: 'Your Porchlight sign-in code',
    heading: 'Your sign-in code',
    code,
    paragraphs: [
      `Type this code into the Porchlight app. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ],
    warning: 'Never share this code. Anyone who asks you for it is trying to scam you.',
  };
}

export function createNewDeviceMail({name, platform}: DeviceIdentity): MailContent {
  const phoneKind = platform === 'ios' ? 'An iPhone' : 'An Android phone';
  return {
    subject: 'A new phone signed in to your Porchlight account',
    heading: 'A new phone signed in',
    paragraphs: [
      `${phoneKind} named “${name}” has just signed in to your Porchlight account.`,
      'If that was you, or someone you asked to help, there is nothing to do.',
    ],
    warning:
      'If it was not, open Porchlight, go to Settings and choose “Sign out other phones”. ' +
      'Then change the password of this email account.',
  };
}
