import {useNavigationContainerRef, type ParamListBase} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {runIsolated} from '../services/log';
import type {Session} from '../services/session';
import {SessionContext} from '../shared/hooks/useSession';
import {requestedRouteStore} from '../shared/navigation/openRoute';
import {AppNavigationContainer} from './AppNavigationContainer';
import {createOpenAction, getTabRouteName, listScreens, TABS_ROUTE_NAME} from './routeTable';
import {ScreenStack} from './ScreenStack';
import {Tabs} from './Tabs';

/** Android can destroy and recreate the user interface while the process and its session live on. */
const startedSessions = new WeakSet<Session>();

export function SignedInNavigator({session}: {session: Session}): ReactElement {
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  const requestedRoute = useStore(requestedRouteStore);

  useEffect(() => {
    if (!startedSessions.has(session)) {
      startedSessions.add(session);
      session.features.forEach(feature =>
        runIsolated('feature_start_failed', () => feature.start?.(session)),
      );
    }
  }, [session]);

  useEffect(() => {
    if (isReady && requestedRoute) {
      requestedRouteStore.setState(null, true);
      const tabState = navigation.getRootState()?.routes[0]?.state;
      const currentTab = tabState?.routes[tabState.index ?? 0]?.name ?? getTabRouteName('Home');
      navigation.dispatch(createOpenAction(session.features, requestedRoute, currentTab));
    }
  }, [isReady, navigation, requestedRoute, session]);

  const fullScreens = listScreens(session.features).filter(screen => screen.isFullScreen);
  return (
    <SessionContext value={session}>
      <AppNavigationContainer ref={navigation} onReady={() => setIsReady(true)}>
        <ScreenStack
          screens={[{name: TABS_ROUTE_NAME, component: Tabs}, ...fullScreens]}
          initialRouteName={TABS_ROUTE_NAME}
        />
      </AppNavigationContainer>
    </SessionContext>
  );
}
