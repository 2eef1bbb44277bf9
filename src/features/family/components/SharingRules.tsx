import type {ReactElement} from 'react';
import {LineSection, type LineSectionProps} from '../../../shared/components/LineSection';

/** core/schemas/familyLink.ts and core/family/events.ts define what is shared. Change this with them. */
const SECTIONS: LineSectionProps[] = [
  {
    label: 'A helper sees',
    tone: 'primary',
    lines: [
      {icon: 'shield-check-outline', text: 'Your status, and which protections are on.'},
      {icon: 'clock-outline', text: 'Your email address, and when your phone was last seen.'},
    ],
  },
  {
    label: 'A helper is told when',
    tone: 'warning',
    lines: [
      {icon: 'shield-off-outline', text: 'Safe Mode stops, or you open a blocked scam website.'},
      {icon: 'remote-desktop', text: 'A remote-control app appears, or you get an urgent alert.'},
      {icon: 'cellphone-off', text: 'We don’t hear from your phone for 3 days.'},
      {icon: 'logout', text: 'You sign out, remove them or delete your data.'},
    ],
  },
  {
    label: 'A helper never sees',
    tone: 'success',
    lines: [
      {icon: 'eye-off-outline', text: 'Which websites you visit, or anything about adult content.'},
      {icon: 'email-lock', text: 'Your emails, messages, codes, aliases or the names of leaks.'},
      {icon: 'lock-outline', text: 'Your screen. They can’t change anything on your phone.'},
    ],
  },
];

export function SharingRules(): ReactElement {
  return (
    <>
      {SECTIONS.map(section => (
        <LineSection key={section.label} {...section} />
      ))}
    </>
  );
}
