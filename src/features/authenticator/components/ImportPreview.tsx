import type {ParsedEntry} from '@porchlight/core/otp/entry';
import {planImport, type ImportPlan} from '@porchlight/core/otp/import/importPlan';
import type {AccountName, AuthAccount} from '@porchlight/core/schemas/authAccount';
import {useMemo, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {ListGroupItem} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {ListScreen} from '../../../shared/components/ListScreen';
import {Notice} from '../../../shared/components/Notice';
import {formatCount} from '../../../shared/format/count';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {useAddAccounts} from '../hooks/useAddAccounts';
import {useVaultAction} from '../hooks/useVaultAction';
import {describeSkipReason, getAccountSubtitle, getAccountTitle} from '../wording';
import {AccountInitial} from './AccountInitial';
import {VaultGate} from './VaultGate';

const TITLE = 'Check and add';

interface ImportPreviewProps {
  entries: ParsedEntry[];
  /** Advice about the source, shown under the counts. */
  advice?: string;
}

interface PreviewRow {
  name: AccountName;
  isSkipped: boolean;
  note: string | undefined;
}

function listRows({additions, skipped}: ImportPlan): PreviewRow[] {
  return [
    ...additions.map(({draft, hasDuplicateName}) => ({
      name: draft,
      isSkipped: false,
      note: hasDuplicateName ? 'Same name as another account. Both are kept.' : undefined,
    })),
    ...skipped.map(({name, reason}) => ({name, isSkipped: true, note: describeSkipReason(reason)})),
  ];
}

/** One line for each reason, such as "Steam codes are not supported (2)". */
function summarizeSkipReasons({skipped}: ImportPlan): string {
  const counts = new Map<string, number>();
  for (const description of skipped.map(({reason}) => describeSkipReason(reason))) {
    counts.set(description, (counts.get(description) ?? 0) + 1);
  }
  return [...counts].map(([description, count]) => `${description} (${count})`).join('\n');
}

function PlanList({
  accounts,
  entries,
  advice,
}: ImportPreviewProps & {accounts: AuthAccount[]}): ReactElement {
  const navigation = useAppNavigation();
  const addAccounts = useAddAccounts();
  const plan = useMemo(() => planImport(accounts, entries), [accounts, entries]);
  const rows = useMemo(() => listRows(plan), [plan]);
  const add = useVaultAction(() => addAccounts(plan.additions.map(({draft}) => draft)));
  const additionCount = formatCount(plan.additions.length, 'account');
  const hasAdditions = plan.additions.length > 0;
  const hasUnsupportedEntries = plan.skipped.some(
    ({reason}) => !['duplicate', 'trashed'].includes(reason.kind),
  );

  return (
    <ListScreen
      title={TITLE}
      items={rows}
      keyExtractor={(_, index) => String(index)}
      placeholder={null}
      listHeader={
        <>
          <Notice
            tone={hasAdditions ? 'success' : 'neutral'}
            title={hasAdditions ? `${additionCount} ready to add` : 'Nothing new to add'}
            message={advice}
          />
          {plan.skipped.length > 0 && (
            <Notice
              tone={hasUnsupportedEntries ? 'warning' : 'neutral'}
              title={`${plan.skipped.length} skipped${hasUnsupportedEntries ? ', so keep your other app' : ''}`}
              message={summarizeSkipReasons(plan)}
            />
          )}
        </>
      }
      renderItem={({item: {name, isSkipped, note}, index}) => (
        <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <ListRow
            title={getAccountTitle(name)}
            subtitle={[getAccountSubtitle(name), note].filter(line => line !== undefined)}
            isMuted={isSkipped}
            leading={<AccountInitial name={name} />}
            chip={isSkipped ? {label: 'Skipped'} : {label: 'New', tone: 'success'}}
          />
        </ListGroupItem>
      )}
      footer={
        hasAdditions ? (
          <Button label={`Add ${additionCount}`} onPress={add.run} isLoading={add.isPending} />
        ) : (
          <Button label="Back to my codes" onPress={() => navigation.popTo('Codes')} />
        )
      }
    />
  );
}

/** Shows what an import would add and skip. Nothing is saved until the user confirms. */
export function ImportPreview(props: ImportPreviewProps): ReactElement {
  return (
    <VaultGate title={TITLE}>{accounts => <PlanList accounts={accounts} {...props} />}</VaultGate>
  );
}
