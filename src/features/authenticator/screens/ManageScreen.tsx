import type {AuthAccount} from '@porchlight/core/schemas/authAccount';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {ListGroup, ListGroupItem} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {ListScreen} from '../../../shared/components/ListScreen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {formatCount} from '../../../shared/format/count';
import {formatDay} from '../../../shared/format/time';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {countAccountsWithoutBackup, getLastBackup} from '../backups';
import {AccountInitial} from '../components/AccountInitial';
import {VaultGate} from '../components/VaultGate';
import {useAccountSearch} from '../hooks/useAccountSearch';
import {useScreenPrivacy} from '../hooks/useScreenPrivacy';
import {getAccountSubtitle, getAccountTitle} from '../wording';

const TITLE = 'Manage codes';

function ManageList({accounts}: {accounts: AuthAccount[]}): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const {matches, searchField, noMatchesView} = useAccountSearch(accounts);
  const lastBackup = useStore(getLastBackup(runtime));
  const missingCount = countAccountsWithoutBackup(accounts, lastBackup);
  const backupStatus =
    lastBackup && missingCount === 0
      ? `Last saved: ${formatDay(lastBackup.at, runtime.services.getNowMs())}`
      : `${formatCount(missingCount, 'account')} not backed up`;

  return (
    <ListScreen
      title={TITLE}
      items={matches}
      keyExtractor={account => account.id}
      placeholder={noMatchesView}
      listHeader={
        <>
          <ListGroup>
            <ListRow
              icon="shield-key-outline"
              tone={missingCount === 0 ? 'success' : 'warning'}
              title="Save a backup"
              subtitle={backupStatus}
              onPress={() => navigation.navigate('CodesBackup')}
            />
            <ListRow
              icon="tray-arrow-down"
              title="Restore or import"
              subtitle="From a backup or another app"
              onPress={() => navigation.navigate('CodesImport')}
            />
          </ListGroup>
          <SectionLabel>Rename or delete</SectionLabel>
          {searchField}
        </>
      }
      renderItem={({item, index}) => (
        <ListGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
          <ListRow
            title={getAccountTitle(item)}
            subtitle={getAccountSubtitle(item)}
            leading={<AccountInitial name={item} />}
            onPress={() => navigation.navigate('CodesEdit', {accountId: item.id})}
          />
        </ListGroupItem>
      )}
    />
  );
}

export function ManageScreen(): ReactElement {
  useScreenPrivacy();
  return <VaultGate title={TITLE}>{accounts => <ManageList accounts={accounts} />}</VaultGate>;
}
