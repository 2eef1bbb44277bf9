import {useState, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Notice} from '../../../shared/components/Notice';
import {QrScanner} from '../../../shared/components/QrScanner';
import {Screen} from '../../../shared/components/Screen';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {parseInvitationUrl} from '../invitationUrl';

export function ScanInvitationScreen({navigation}: ScreenProps<'ScanInvitation'>): ReactElement {
  const [hasScannedOtherCode, setHasScannedOtherCode] = useState(false);

  function handleScan(text: string): void {
    const code = parseInvitationUrl(text);
    if (code) {
      navigation.popTo('JoinFamily', {code});
    } else {
      setHasScannedOtherCode(true);
    }
  }

  return (
    <Screen title="Scan their code">
      <QrScanner instruction="Point the camera at your relative’s screen." onScan={handleScan} />
      {hasScannedOtherCode && (
        <Notice tone="danger" message="That code is not a Porchlight invitation." />
      )}
      <Button
        variant="tonal"
        icon="keyboard-outline"
        label="Type the code instead"
        onPress={() => navigation.goBack()}
      />
    </Screen>
  );
}
