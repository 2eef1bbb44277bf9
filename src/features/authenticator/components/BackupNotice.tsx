import type {ReactElement} from 'react';
import {Notice} from '../../../shared/components/Notice';
import {useAppNavigation} from '../../../shared/navigation/routes';

export const LOSS_WARNING =
  'These codes live only on this phone. They are lost if you remove the app or turn off your screen lock.';

export function BackupNotice({isBackupCurrent}: {isBackupCurrent: boolean}): ReactElement {
  const navigation = useAppNavigation();
  return isBackupCurrent ? (
    <Notice tone="neutral" message={`${LOSS_WARNING} Keep your backup and its password safe.`} />
  ) : (
    <Notice
      tone="warning"
      icon="information-outline"
      message={LOSS_WARNING}
      action={{label: 'Save a backup', onPress: () => navigation.navigate('CodesBackup')}}
    />
  );
}
