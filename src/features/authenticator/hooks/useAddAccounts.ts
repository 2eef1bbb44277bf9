import type {AccountDraft} from '@porchlight/core/schemas/authAccount';
import {showBanner} from '../../../shared/components/Banner';
import {formatCount} from '../../../shared/format/count';
import {useServices} from '../../../shared/hooks/useRuntime';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {addAccounts} from '../accountChanges';
import {getVault} from '../vault';
import {getAccountTitle} from '../wording';

/** Returns a function that saves accounts and returns to the list. */
export function useAddAccounts(): (drafts: AccountDraft[]) => Promise<void> {
  const services = useServices();
  const navigation = useAppNavigation();

  return async drafts => {
    const isFirstAddition = (await getVault(services).unlock()).length === 0;
    await addAccounts(services, drafts);
    const [firstDraft] = drafts;
    const subject =
      firstDraft && drafts.length === 1
        ? getAccountTitle(firstDraft)
        : formatCount(drafts.length, 'account');
    services.haptics.play('success');
    showBanner({title: `${subject} added`, tone: 'success'});
    navigation.popTo('Codes', {isBackupOffered: isFirstAddition});
  };
}
