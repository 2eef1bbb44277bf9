import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FunctionComponent, ReactElement} from 'react';

export interface StackScreen {
  name: string;
  component: FunctionComponent<never>;
  isFullScreen?: boolean;
}

const Stack = createNativeStackNavigator();

interface ScreenStackProps {
  screens: readonly StackScreen[];
  initialRouteName: string;
}

export function ScreenStack({screens, initialRouteName}: ScreenStackProps): ReactElement {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{headerShown: false}}>
      {screens.map(({name, component, isFullScreen}) => (
        <Stack.Screen
          key={name}
          name={name}
          // ScreenDefinition has already matched each component to the parameters of its route.
          component={component as FunctionComponent}
          options={isFullScreen ? {animation: 'fade', gestureEnabled: false} : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
