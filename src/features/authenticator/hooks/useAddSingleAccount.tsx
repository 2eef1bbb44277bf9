import {getNameKey} from '@porchlight/core/otp/accountName';
import {getGeneratorKey} from '@porchlight/core/otp/import/importPlan';
import type {AccountDraft} from '@porchlight/core/schemas/authAccount';
import {useState, type ReactElement} from 'react';
import {Dialog} from '../../../shared/components/Dialog';
import {useServices} from '../../../shared/hooks/useRuntime';
import {getVault} from '../vault';
import {formatAccountName} from '../wording';
import {useAddAccounts} from './useAddAccounts';
import {useVaultAction} from './useVaultAction';

interface SingleAccountAddition {
  add: (draft: AccountDraft) => void;
  isPending: boolean;
  /** The warning that `add` shows instead of saving a duplicate. */
  duplicateDialog: ReactElement;
}

interface Duplicate {
  draft: AccountDraft;
  savedName: string;
  hasSameCodes: boolean;
}

function findDuplicate(accounts: AccountDraft[], draft: AccountDraft): Duplicate | null {
  const sameCodes = accounts.find(saved => getGeneratorKey(saved) === getGeneratorKey(draft));
  const saved = sameCodes ?? accounts.find(account => getNameKey(account) === getNameKey(draft));
  return saved ? {draft, savedName: formatAccountName(saved), hasSameCodes: !!sameCodes} : null;
}

function describeDuplicate({savedName, hasSameCodes}: Duplicate): string {
  return hasSameCodes
    ? `${savedName} already shows these same codes.`
    : `${savedName} has different codes in your list. Keep both until you know which one works.`;
}

export function useAddSingleAccount(): SingleAccountAddition {
  const services = useServices();
  const addAccounts = useAddAccounts();
  // The duplicate outlives the dialog's visibility, so that its text stays during the fade.
  const [duplicate, setDuplicate] = useState<Duplicate | null>(null);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const add = useVaultAction(async (draft: AccountDraft) => {
    const foundDuplicate = findDuplicate(await getVault(services).unlock(), draft);
    if (foundDuplicate) {
      setDuplicate(foundDuplicate);
      setIsDialogVisible(true);
    } else {
      await addAccounts([draft]);
    }
  });
  const addDuplicate = useVaultAction(async (draft: AccountDraft) => {
    setIsDialogVisible(false);
    await addAccounts([draft]);
  });

  return {
    add: add.run,
    isPending: add.isPending || addDuplicate.isPending,
    duplicateDialog: (
      <Dialog
        isVisible={isDialogVisible}
        icon="content-duplicate"
        tone="warning"
        title="You already have this account"
        message={duplicate ? describeDuplicate(duplicate) : undefined}
        actions={
          duplicate && !duplicate.hasSameCodes
            ? [{label: 'Keep both', onPress: () => addDuplicate.run(duplicate.draft)}]
            : []
        }
        dismissLabel={duplicate?.hasSameCodes ? 'Close' : 'Cancel'}
        onDismiss={() => setIsDialogVisible(false)}
      />
    ),
  };
}
