import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useSession} from '../shared/hooks/useSession';
import {getTabRouteName, listScreens, listTabs} from './routeTable';
import {ScreenStack} from './ScreenStack';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

/** Every tab can push every screen, so that Back returns to where the user came from. */
export function Tabs(): ReactElement {
  const {features} = useSession();
  const tabs = listTabs(features);
  const screens = listScreens(features).filter(screen => !screen.isFullScreen);
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false, popToTopOnBlur: true}}
      tabBar={props => <TabBar {...props} tabs={tabs} />}>
      {tabs.map(({route}) => (
        <Tab.Screen key={route} name={getTabRouteName(route)}>
          {() => <ScreenStack screens={screens} initialRouteName={route} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
