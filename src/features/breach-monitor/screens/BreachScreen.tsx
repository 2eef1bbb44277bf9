import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {getLoadedItems} from '../../../services/cachedQuery';
import {QueryPlaceholder} from '../../../shared/components/QueryPlaceholder';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {BreachCard} from '../components/BreachCard';
import {getBreachesQuery} from '../queries';

/** One breach, opened from its alert or from the resolved list. */
export function BreachScreen({route, navigation}: ScreenProps<'Breach'>): ReactElement {
  const query = getBreachesQuery(useSession());
  const state = useStore(query);
  const breach = getLoadedItems(state).find(({id}) => id === route.params.breachId);
  return (
    <Screen title="Data leak" onRefresh={query.refresh}>
      {breach && <BreachCard breach={breach} />}
      {state.status !== 'ready' && (
        <QueryPlaceholder status={state.status} subject="this leak" onRetry={query.refresh} />
      )}
      {state.status === 'ready' && !breach && (
        <StateView
          icon="database-off-outline"
          title="This leak is not listed"
          message="Its email address may have been removed from Breach Monitor."
          action={{label: 'Open Breach Monitor', onPress: () => navigation.popTo('BreachMonitor')}}
        />
      )}
    </Screen>
  );
}
