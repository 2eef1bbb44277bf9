import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {getUnreadWarningsQuery, markAlertsRead} from '../../../services/alerts';
import {getLoadedItems} from '../../../services/cachedQuery';
import {runDetached} from '../../../services/log';
import {useSession} from '../../../shared/hooks/useSession';

/** Marks the warnings about the given findings or mailboxes read while the screen shows them. */
export function useMarkWarningsRead(refIds: string[]): void {
  const session = useSession();
  const isFocused = useIsFocused();
  const {isForeground} = useStore(session.services.appState);
  const warnings = getLoadedItems(useStore(getUnreadWarningsQuery(session)));
  const alertId = warnings.find(alert => refIds.includes(alert.ref_id))?.id;
  useEffect(() => {
    if (isFocused && isForeground && alertId) {
      runDetached(
        'alert_update_failed',
        markAlertsRead(session, ({id}) => id === alertId),
      );
    }
  }, [alertId, isFocused, isForeground, session]);
}
