import {createValidEntry, type ParsedEntry} from '@porchlight/core/otp/entry';
import {ImportError} from '@porchlight/core/otp/import/importError';
import {
  MAX_IMPORT_BYTES,
  parseImportFile,
  type ImportFile,
} from '@porchlight/core/otp/import/importFile';
import type {AuthAccount} from '@porchlight/core/schemas/authAccount';
import {useEffect, useState, type ReactElement} from 'react';
import {runDetached} from '../../../services/log';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useServices} from '../../../shared/hooks/useRuntime';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {ImportPreview} from '../components/ImportPreview';
import {RestoreForm} from '../components/RestoreForm';
import {useScreenPrivacy} from '../hooks/useScreenPrivacy';
import {readArchivedAccounts, readArchiveTexts} from '../vaultStorage';
import {describeVaultError} from '../wording';

const PLAIN_FILE_ADVICE = 'Delete the file afterwards. Anyone who has it can use your codes.';

type Selection = ImportFile | {source: 'decrypted'; entries: ParsedEntry[]};

function useHasArchive(): boolean {
  const services = useServices();
  const [hasArchive, setHasArchive] = useState(false);
  useEffect(() => {
    const check = readArchiveTexts(services).then(texts => setHasArchive(texts.length > 0));
    runDetached('vault_archive_check_failed', check);
  }, [services]);
  return hasArchive;
}

/** Holds the imported secrets in its own state, because route parameters can be serialized. */
export function ImportScreen({navigation}: ScreenProps<'CodesImport'>): ReactElement {
  useScreenPrivacy();
  const services = useServices();
  const hasArchive = useHasArchive();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const showFailure = (error: unknown): void => setFailure(describeVaultError(error));

  function selectAccounts(accounts: AuthAccount[]): void {
    setSelection({source: 'decrypted', entries: accounts.map(createValidEntry)});
  }

  const pickFile = useAsyncAction(async () => {
    setFailure(null);
    const file = await services.files.pickFile(MAX_IMPORT_BYTES);
    if (file.status === 'too_large') {
      throw new ImportError('too_large');
    }
    if (file.status === 'picked') {
      setSelection(parseImportFile(file.bytes));
    }
  }, showFailure);

  const openArchive = useAsyncAction(async () => {
    const accounts = await readArchivedAccounts(services);
    if (accounts.length > 0) {
      selectAccounts(accounts);
    } else {
      setFailure('The old list still can’t be opened.');
    }
  }, showFailure);

  if (selection?.source === 'backup') {
    return <RestoreForm backup={selection.backup} onDecrypted={selectAccounts} />;
  }
  if (selection) {
    const advice = selection.source === 'decrypted' ? undefined : PLAIN_FILE_ADVICE;
    return <ImportPreview entries={selection.entries} advice={advice} />;
  }
  return (
    <Screen title="Restore or import">
      {failure && <Notice tone="danger" message={failure} />}
      <Text>The codes you already have will stay.</Text>
      <SectionLabel>From Porchlight</SectionLabel>
      <ListGroup>
        <ListRow
          icon="backup-restore"
          title="A backup file"
          subtitle="You will need its password"
          onPress={pickFile.run}
        />
        {hasArchive && (
          <ListRow
            icon="lock-reset"
            title="The old list on this phone"
            subtitle="Try to open it again"
            onPress={openArchive.run}
          />
        )}
      </ListGroup>
      <SectionLabel>From another app</SectionLabel>
      <ListGroup>
        <ListRow
          icon="qrcode-scan"
          title="Google Authenticator"
          subtitle="Scan its transfer QR codes"
          onPress={() => navigation.navigate('CodesScan', {isTransfer: true})}
        />
        <ListRow
          icon="file-import-outline"
          title="Aegis, 2FAS or Ente Auth"
          subtitle="A file exported without a password"
          onPress={pickFile.run}
        />
      </ListGroup>
    </Screen>
  );
}
