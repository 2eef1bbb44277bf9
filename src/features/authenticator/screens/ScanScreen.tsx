import {
  collectBatch,
  getMissingBatchIndexes,
  type TransferBatch,
} from '@porchlight/core/otp/import/googleTransfer';
import {useMemo, useState, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Notice} from '../../../shared/components/Notice';
import {QrScanner} from '../../../shared/components/QrScanner';
import {Screen} from '../../../shared/components/Screen';
import {formatCount} from '../../../shared/format/count';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {DiscardGuard} from '../components/DiscardGuard';
import {ImportPreview} from '../components/ImportPreview';
import {useAddSingleAccount} from '../hooks/useAddSingleAccount';
import {useScreenPrivacy} from '../hooks/useScreenPrivacy';
import {parseScannedText} from '../scanResult';

const SETUP_INSTRUCTION = 'Point the camera at the website’s QR code.';
const TRANSFER_INSTRUCTION =
  'On your old phone, open Google Authenticator’s menu and choose Transfer accounts, then Export. Point the camera at its QR code.';
const NEXT_BATCH_INSTRUCTION = 'Point the camera at the next QR code.';

/** Reads one account's QR code, or every QR code of a Google Authenticator transfer. */
export function ScanScreen({navigation, route}: ScreenProps<'CodesScan'>): ReactElement {
  useScreenPrivacy();
  const {add, duplicateDialog} = useAddSingleAccount();
  const [batches, setBatches] = useState<TransferBatch[]>([]);
  const [rejection, setRejection] = useState<string | null>(null);
  const [isStoppedEarly, setIsStoppedEarly] = useState(false);
  const entries = useMemo(() => batches.flatMap(batch => batch.entries), [batches]);
  const missingIndexes = getMissingBatchIndexes(batches);
  const [nextIndex] = missingIndexes;
  const isTransfer = route.params?.isTransfer === true;
  const firstInstruction = isTransfer ? TRANSFER_INSTRUCTION : SETUP_INSTRUCTION;

  function handleScan(text: string): void {
    const result = parseScannedText(text);
    setRejection(result.kind === 'rejected' ? result.reason : null);
    if (result.kind === 'account') {
      add(result.draft);
    } else if (result.kind === 'batch') {
      setBatches(previousBatches => collectBatch(previousBatches, result.batch));
    }
  }

  if (batches.length > 0 && (nextIndex === undefined || isStoppedEarly)) {
    const advice = isStoppedEarly
      ? `Accounts on ${formatCount(missingIndexes.length, 'QR code')} that you didn’t scan are missing.`
      : 'Keep Google Authenticator until you have signed in with these codes.';
    return <ImportPreview entries={entries} advice={advice} />;
  }

  const alternativeButton =
    batches.length > 0 ? (
      <Button
        variant="tonal"
        label="Go on without the rest"
        onPress={() => setIsStoppedEarly(true)}
      />
    ) : (
      !isTransfer && (
        <Button
          variant="tonal"
          icon="keyboard-outline"
          label="Type the key instead"
          onPress={() => navigation.replace('CodesManualEntry')}
        />
      )
    );
  return (
    <Screen title="Scan a QR code">
      {rejection && <Notice tone="danger" title={rejection} message="Nothing was saved." />}
      {nextIndex !== undefined && (
        <Notice
          tone="success"
          title={`${batches.length} of ${batches.length + missingIndexes.length} QR codes scanned`}
          message={`Now show QR code ${nextIndex + 1} on the old phone.`}
        />
      )}
      <QrScanner
        onScan={handleScan}
        instruction={batches.length > 0 ? NEXT_BATCH_INSTRUCTION : firstInstruction}
      />
      {alternativeButton}
      {duplicateDialog}
      <DiscardGuard hasInput={batches.length > 0} />
    </Screen>
  );
}
