import {isActiveHelperLink} from '@porchlight/core/schemas/familyLink';
import {useStore} from 'zustand';
import {getLoadedItems} from '../../../services/cachedQuery';
import {getContacts} from '../../../services/contacts';
import {getNotificationPermission} from '../../../services/notificationPermission';
import {getTunnelManager} from '../../../services/tunnel/tunnelManager';
import {showErrorBanner} from '../../../shared/components/Banner';
import {useSession} from '../../../shared/hooks/useSession';
import {getMonitoredEmailsQuery} from '../../breach-monitor/queries';
import {getMailboxesQuery} from '../../email-security/queries';
import {useFamilyLinks} from '../../family/familyLinks';
import {getSetupProgress, type SetupProgress, type SetupStep} from '../setupProgress';

interface Setup {
  progress: SetupProgress;
  isStepDone: Record<SetupStep, boolean>;
  updateProgress: (fields: Partial<SetupProgress>) => void;
}

export function useSetup(): Setup {
  const session = useSession();
  const storedProgress = getSetupProgress(session);
  const progress = useStore(storedProgress);
  const {safeMode} = useStore(getTunnelManager(session));
  const permission = useStore(getNotificationPermission(session));
  const mailboxes = getLoadedItems(useStore(getMailboxesQuery(session)));
  const emails = getLoadedItems(useStore(getMonitoredEmailsQuery(session)));
  const contacts = useStore(getContacts(session));
  const hasHelper = useFamilyLinks().some(isActiveHelperLink);
  return {
    progress,
    isStepDone: {
      phone_owner: progress.phone_owner !== null,
      safe_mode: safeMode.state === 'filtering',
      notifications: permission === 'granted',
      mailbox: mailboxes.some(({status}) => status === 'connected'),
      breach_check: emails.some(({verified}) => verified),
      trusted_person: contacts.trusted_person !== null || hasHelper,
    },
    updateProgress(fields) {
      storedProgress.update(current => ({...current, ...fields})).catch(showErrorBanner);
    },
  };
}
