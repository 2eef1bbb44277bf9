import type {ComponentType, ReactElement} from 'react';
import type {PanelProps} from '../panelProps';
import {AccountSection} from './AccountSection';
import {AuthenticatorSection} from './AuthenticatorSection';
import {BreachSection} from './BreachSection';
import {CameraSection} from './CameraSection';
import {FilesSection} from './FilesSection';
import {MailSection} from './MailSection';
import {NotificationsSection} from './NotificationsSection';
import {PhoneSection} from './PhoneSection';

const SECTIONS: ComponentType<PanelProps>[] = [
  AccountSection,
  MailSection,
  NotificationsSection,
  BreachSection,
  AuthenticatorSection,
  CameraSection,
  FilesSection,
  PhoneSection,
];

export function ControlPanel(props: PanelProps): ReactElement {
  return (
    <>
      <h1>Porchlight preview</h1>
      <p>The real app and backend. These controls stand in for the rest of the phone.</p>
      {SECTIONS.map((Section, index) => (
        <Section key={index} {...props} />
      ))}
    </>
  );
}
