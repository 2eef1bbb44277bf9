import {MINUTE_MS} from '@porchlight/core/time';
import {useEffect, useMemo, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {getInboxQuery, listUnreadAlerts} from '../../../services/alerts';
import {getLoadedItems} from '../../../services/cachedQuery';
import {showErrorBanner} from '../../../shared/components/Banner';
import {Button} from '../../../shared/components/Button';
import {ListScreen} from '../../../shared/components/ListScreen';
import {QueryPlaceholder} from '../../../shared/components/QueryPlaceholder';
import {TabHeader} from '../../../shared/components/ScreenHeader';
import {StateView} from '../../../shared/components/StateView';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import {openRoute} from '../../../shared/navigation/openRoute';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {openAlert} from '../alertPresentation';
import {AlertRow} from '../components/AlertRow';
import {createInboxEntries} from '../inboxEntries';
import {markAllAlertsRead} from '../markAllRead';
import {getUnreadCount} from '../unreadCount';

export function AlertsScreen({navigation, route}: ScreenProps<'Alerts'>): ReactElement {
  const session = useSession();
  const nowMs = useNow(MINUTE_MS);
  const inboxQuery = getInboxQuery(session);
  const inbox = useStore(inboxQuery);
  const entries = useMemo(() => createInboxEntries(getLoadedItems(inbox)), [inbox]);
  const markAllRead = useAsyncAction(() => markAllAlertsRead(session));
  const unreadCount = useStore(getUnreadCount(session));

  const requestedAlertId = route.params?.alertId;
  useEffect(() => {
    const alert =
      requestedAlertId &&
      [...listUnreadAlerts(session), ...getLoadedItems(inbox)].find(
        ({id}) => id === requestedAlertId,
      );
    if (alert) {
      navigation.setParams({alertId: undefined});
      openAlert(session, alert).catch(showErrorBanner);
    }
  }, [inbox, navigation, requestedAlertId, session]);

  return (
    <ListScreen
      items={entries}
      keyExtractor={({alert}) => alert.id}
      renderItem={({item}) => <AlertRow entry={item} nowMs={nowMs} />}
      onEndReached={inboxQuery.loadMore}
      onRefresh={inboxQuery.refresh}
      listHeader={
        <TabHeader
          title="Alerts"
          action={
            unreadCount > 0 && (
              <Button isCompact variant="text" label="Mark all as read" onPress={markAllRead.run} />
            )
          }
        />
      }
      placeholder={
        inbox.status === 'ready' ? (
          <StateView
            icon="bell-check-outline"
            title="No alerts yet"
            message="When Porchlight stops or finds something, it appears here."
            action={{label: 'See your protection', onPress: () => openRoute({name: 'Home'})}}
          />
        ) : (
          <QueryPlaceholder
            status={inbox.status}
            subject="your alerts"
            onRetry={inboxQuery.refresh}
          />
        )
      }
    />
  );
}
