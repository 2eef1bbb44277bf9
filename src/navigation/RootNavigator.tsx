import {useEffect, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '../shared/hooks/useRuntime';
import {openRoute} from '../shared/navigation/openRoute';
import {AppNavigationContainer} from './AppNavigationContainer';
import {parseAppLink} from './routeTable';
import {ScreenStack} from './ScreenStack';
import {SignedInNavigator} from './SignedInNavigator';

export function RootNavigator(): ReactElement {
  const {services, features, currentSession} = useRuntime();
  const session = useStore(currentSession);

  useEffect(() => {
    function openLink(url: string): void {
      const target = parseAppLink(features, url);
      if (target && currentSession.getState()) {
        openRoute(target);
      }
    }
    const unsubscribes = [services.links.onOpen(openLink), services.notifications.onOpen(openLink)];
    return () => unsubscribes.forEach(unsubscribe => unsubscribe());
  }, [currentSession, features, services]);

  if (session) {
    return <SignedInNavigator key={session.userId} session={session} />;
  }
  return (
    <AppNavigationContainer>
      <ScreenStack
        screens={features.flatMap(feature => feature.signedOutScreens ?? [])}
        initialRouteName="Welcome"
      />
    </AppNavigationContainer>
  );
}
