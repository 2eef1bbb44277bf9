import {useState, type ReactElement} from 'react';
import {runDetached} from '../../../services/log';
import {Notice} from '../../../shared/components/Notice';
import {QrScanner} from '../../../shared/components/QrScanner';
import {Screen} from '../../../shared/components/Screen';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {getCheckTabStore} from '../checkStore';
import {findQrNotice, type QrNotice} from '../qrContent';

export function CheckScanScreen({navigation}: ScreenProps<'CheckScan'>): ReactElement {
  const store = getCheckTabStore(useSession());
  const [notice, setNotice] = useState<QrNotice | null>(null);

  function handleScan(text: string): void {
    const scanNotice = findQrNotice(text);
    setNotice(scanNotice);
    if (scanNotice === null) {
      runDetached('scam_check_failed', store.checkText(text));
      navigation.popTo('Check');
    }
  }

  return (
    <Screen title="Scan a QR code">
      {notice && <Notice {...notice} />}
      <QrScanner
        onScan={handleScan}
        instruction="Point the camera at the QR code. We check it without opening it."
      />
    </Screen>
  );
}
