import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {FunctionComponent} from 'react';

declare global {
  /** Route names and their parameters. Each feature adds its own in its `feature.ts`. */
  interface AppRoutes {
    Home: undefined;
  }
}

export type RouteName = keyof AppRoutes;
export type RouteParams = {[Name in RouteName]: AppRoutes[Name]};
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export type RouteTarget = {
  [Name in RouteName]: undefined extends AppRoutes[Name]
    ? {name: Name; params?: AppRoutes[Name]}
    : {name: Name; params: AppRoutes[Name]};
}[RouteName];

export type ScreenDefinition = {
  [Name in RouteName]: {
    name: Name;
    component: FunctionComponent<ScreenProps<Name>>;
    /** The pattern of the app link that opens the screen, such as `block/:eventId`. */
    path?: string;
    /** Covers the tab bar. Open such a screen's successors with `openRoute`. */
    isFullScreen?: boolean;
  };
}[RouteName];

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
