import type {ReactElement} from 'react';
import {Card} from '../../../shared/components/Card';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {Steps} from '../../../shared/components/Steps';
import type {ScreenProps} from '../../../shared/navigation/routes';

const SETUP_STEPS = [
  'Sign in to the website and open its security settings.',
  'Turn on two-step verification and choose “authenticator app”.',
  'Scan its QR code. Then give it the code that Porchlight shows.',
];

export function AddAccountScreen({navigation}: ScreenProps<'CodesAdd'>): ReactElement {
  return (
    <Screen title="Add account">
      <ListGroup>
        <ListRow
          icon="qrcode-scan"
          title="Scan a QR code"
          subtitle="The quickest way"
          onPress={() => navigation.navigate('CodesScan')}
        />
        <ListRow
          icon="keyboard-outline"
          title="Type a secret key"
          subtitle="If you can’t scan"
          onPress={() => navigation.navigate('CodesManualEntry')}
        />
        <ListRow
          icon="tray-arrow-down"
          title="Restore or import"
          subtitle="From a backup or another app"
          onPress={() => navigation.navigate('CodesImport')}
        />
      </ListGroup>
      <SectionLabel>Where to find the QR code</SectionLabel>
      <Card>
        <Steps steps={SETUP_STEPS} />
      </Card>
    </Screen>
  );
}
