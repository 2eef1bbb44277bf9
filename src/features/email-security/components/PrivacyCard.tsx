import type {ReactElement} from 'react';
import {Card} from '../../../shared/components/Card';
import {IconLines, type IconLine} from '../../../shared/components/Steps';
import {SCAM_LABEL_NAME} from '../providers/mailClient';

const LINES: IconLine[] = [
  {
    icon: 'cellphone-lock',
    text: 'Your mail is checked on your phone. Its text is never saved or sent to us.',
  },
  {
    icon: 'flag-outline',
    text: 'For a flagged email, we keep only its sender, subject, time and our reasons.',
  },
  {
    icon: 'label-outline',
    text: `Dangerous mail gets a “${SCAM_LABEL_NAME}” label in your own mail app.`,
  },
  {icon: 'email-lock', text: 'We never delete your mail or send any in your name.'},
];

export function PrivacyCard(): ReactElement {
  return (
    <Card>
      <IconLines lines={LINES} />
    </Card>
  );
}
