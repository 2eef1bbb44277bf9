import type {AuthAccount} from '@porchlight/core/schemas/authAccount';
import {useLayoutEffect, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../../shared/components/Button';
import {Dialog} from '../../../shared/components/Dialog';
import {ListScreen} from '../../../shared/components/ListScreen';
import {Screen} from '../../../shared/components/Screen';
import {TabHeader} from '../../../shared/components/ScreenHeader';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {useIsScreenActive} from '../../../shared/hooks/useIsScreenActive';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import {useAppNavigation, type ScreenProps} from '../../../shared/navigation/routes';
import {useTheme} from '../../../shared/theme/theme';
import {countAccountsWithoutBackup, getLastBackup} from '../backups';
import {BackupNotice, LOSS_WARNING} from '../components/BackupNotice';
import {ClockWarning} from '../components/ClockWarning';
import {CodeCard} from '../components/CodeCard';
import {VaultGate} from '../components/VaultGate';
import {ACCOUNTS_PER_SCREEN, useAccountSearch} from '../hooks/useAccountSearch';
import {useScreenPrivacy} from '../hooks/useScreenPrivacy';
import {getTicker} from '../ticker';

const TITLE = 'Authenticator';
const INSTRUCTION = 'Tap a code to copy it.\nNever read a code out to a caller.';

function renderCodeCard({item}: {item: AuthAccount}): ReactElement {
  return <CodeCard account={item} />;
}

function CodeList({accounts, isTab}: {accounts: AuthAccount[]; isTab: boolean}): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const {matches, searchField, noMatchesView} = useAccountSearch(accounts);
  const lastBackup = useStore(getLastBackup(runtime));
  const isBackupCurrent = countAccountsWithoutBackup(accounts, lastBackup) === 0;
  const isActive = useIsScreenActive();
  const {isStacked} = useTheme();

  // A layout effect, so that no frame shows the code of the time at which the ticker stopped.
  useLayoutEffect(
    () => (isActive ? getTicker(runtime.services).start() : undefined),
    [isActive, runtime],
  );

  const manageButton = (
    <Button
      variant="tonal"
      isCompact
      icon="pencil-outline"
      label="Manage"
      onPress={() => navigation.navigate('CodesManage')}
    />
  );
  // Under a long list, a request for a backup would never be seen.
  const isNoticeFirst = !isBackupCurrent && accounts.length > ACCOUNTS_PER_SCREEN;
  const backupNotice = <BackupNotice isBackupCurrent={isBackupCurrent} />;

  return (
    <ListScreen
      title={isTab ? undefined : TITLE}
      headerAction={!isStacked && manageButton}
      items={matches}
      keyExtractor={account => account.id}
      renderItem={renderCodeCard}
      hasItemGap
      placeholder={noMatchesView}
      listHeader={
        <>
          {isTab ? (
            <TabHeader title={TITLE} subtitle={INSTRUCTION} action={!isStacked && manageButton} />
          ) : (
            <Text variant="secondary">{INSTRUCTION}</Text>
          )}
          {isStacked && manageButton}
          <ClockWarning />
          {isNoticeFirst && backupNotice}
          {searchField}
        </>
      }
      listFooter={!isNoticeFirst && backupNotice}
      footer={
        <Button icon="plus" label="Add account" onPress={() => navigation.navigate('CodesAdd')} />
      }
    />
  );
}

function EmptyCodeList(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <StateView
      icon="key-outline"
      title="No codes yet"
      message="These codes keep thieves out, even if they learn your password."
      action={{label: 'Add account', icon: 'plus', onPress: () => navigation.navigate('CodesAdd')}}>
      <Button
        variant="text"
        label="Restore or import codes"
        onPress={() => navigation.navigate('CodesImport')}
      />
    </StateView>
  );
}

export function CodesScreen({navigation, route}: ScreenProps<'Codes'>): ReactElement {
  useScreenPrivacy();
  const isTab = useStore(useRuntime().currentSession) !== null;
  const title = isTab ? undefined : TITLE;
  const header = isTab && <TabHeader title={TITLE} />;
  const closeBackupOffer = (): void => navigation.setParams({isBackupOffered: false});

  function openBackup(): void {
    closeBackupOffer();
    navigation.navigate('CodesBackup');
  }

  return (
    <>
      <VaultGate title={title} header={header}>
        {accounts =>
          accounts.length > 0 ? (
            <CodeList accounts={accounts} isTab={isTab} />
          ) : (
            <Screen title={title}>
              {header}
              <EmptyCodeList />
            </Screen>
          )
        }
      </VaultGate>
      <Dialog
        isVisible={route.params?.isBackupOffered === true}
        icon="shield-key-outline"
        title="Keep a backup"
        message={LOSS_WARNING}
        actions={[{label: 'Save a backup now', onPress: openBackup}]}
        dismissLabel="Not now"
        onDismiss={closeBackupOffer}
      />
    </>
  );
}
