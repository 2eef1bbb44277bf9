import type {MailContent} from '../shared/mailTemplate';
import {CODE_LIFETIME_MINUTES} from '../shared/verificationCodes';
import type {CatalogEntry} from './corpus';

const MAX_NAMED_BREACHES = 5;

export function createMonitoringCodeMail(code: string): MailContent {
  return {
    subject: 'Your code for Porchlight Breach Monitor',
    heading: 'Confirm this email address',
    code,
    paragraphs: [
      'Type this code into the Porchlight app, and it will watch this address for data leaks. ' +
        `The code works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this email. Nothing about you has been shown.',
    ],
    warning: 'Never share this code. Whoever has it can see which data leaks you were in.',
  };
}

export function createBreachMail(address: string, breaches: CatalogEntry[]): MailContent {
  const breachCountText = breaches.length === 1 ? 'a data leak' : `${breaches.length} data leaks`;
  const namedBreaches = breaches
    .filter(breach => !breach.is_sensitive)
    .slice(0, MAX_NAMED_BREACHES);
  return {
    subject: `Your email was in ${breachCountText}`,
    heading: `Your email was in ${breachCountText}`,
    paragraphs: [
      `Porchlight found ${address} in ${breachCountText}. It is not your fault, and there are simple steps to take.`,
      ...namedBreaches.map(({name, data_classes}) => `${name} leaked: ${data_classes.join(', ')}.`),
      'Open the Porchlight app and tap Breach Monitor to see everything, and what to do.',
    ],
    warning: 'Scammers may use leaked details to sound real. Never give a caller a code or money.',
  };
}
