import type {ComponentType, ReactElement} from 'react';
import type {PanelProps} from '../panelProps';
import {AccountSection} from './AccountSection';
import {AliasSection} from './AliasSection';
import {AppsSection} from './AppsSection';
import {AuthenticatorSection} from './AuthenticatorSection';
import {BreachSection} from './BreachSection';
import {BrowserSection} from './BrowserSection';
import {CameraSection} from './CameraSection';
import {FamilySection} from './FamilySection';
import {FilesSection} from './FilesSection';
import {MailboxSection} from './MailboxSection';
import {MailSection} from './MailSection';
import {NotificationsSection} from './NotificationsSection';
import {PhoneSection} from './PhoneSection';
import {TunnelSection} from './TunnelSection';
import {SharedTextSection} from './SharedTextSection';
import {WifiSection} from './WifiSection';

const SECTIONS: ComponentType<PanelProps>[] = [
  AccountSection,
  MailSection,
  BrowserSection,
  MailboxSection,
  PhoneSection,
  NotificationsSection,
  TunnelSection,
  BreachSection,
  FamilySection,
  AliasSection,
  WifiSection,
  AppsSection,
  AuthenticatorSection,
  SharedTextSection,
  CameraSection,
  FilesSection,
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
