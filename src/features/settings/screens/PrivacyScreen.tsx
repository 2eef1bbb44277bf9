import type {ReactElement} from 'react';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {Text} from '../../../shared/components/Text';
import {ExportButton} from '../components/ExportButton';
import {LineSection} from '../../../shared/components/LineSection';
import {PRIVACY_SECTIONS} from '../privacySummary';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <Notice
        tone="success"
        icon="shield-lock"
        title="Nothing about you is sold"
        message="Not your details, and not what you browse. Porchlight shows no adverts."
      />
      {PRIVACY_SECTIONS.map(section => (
        <LineSection key={section.label} {...section} />
      ))}
      <ExportButton />
      <Text variant="secondary" isCentered>
        Gives you a file of what we keep about you.
      </Text>
    </Screen>
  );
}
