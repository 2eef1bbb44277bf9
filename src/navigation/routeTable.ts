import {CommonActions, getStateFromPath} from '@react-navigation/native';
import {APP_LINK_PREFIX} from '../native/links';
import type {Feature, TabDefinition} from '../services/feature';
import type {RouteTarget, ScreenDefinition} from '../shared/navigation/routes';

export const TABS_ROUTE_NAME = 'Tabs';

export function listScreens(features: readonly Feature[]): ScreenDefinition[] {
  return features.flatMap(feature => feature.screens ?? []);
}

export function listTabs(features: readonly Feature[]): TabDefinition[] {
  return features.flatMap(feature => feature.tab ?? []);
}

/** Each tab holds a stack whose first screen is `routeName`. */
export function getTabRouteName(routeName: string): string {
  return `${routeName}Tab`;
}

/** Returns the route that an app link names, or null for any other address. */
export function parseAppLink(features: readonly Feature[], url: string): RouteTarget | null {
  if (!url.startsWith(APP_LINK_PREFIX)) {
    return null;
  }
  const screens = Object.fromEntries(
    listScreens(features).flatMap(({name, path}) => (path ? [[name, path]] : [])),
  );
  // Any app or website can send a link, so a query string must not set a screen's parameters.
  const [path = ''] = url.slice(APP_LINK_PREFIX.length).split('?');
  const route = getStateFromPath(path, {screens})?.routes[0];
  return route && Object.hasOwn(screens, route.name)
    ? ({name: route.name, params: route.params} as RouteTarget)
    : null;
}

/** Returns the action that opens `target`, whichever screen is showing. */
export function createOpenAction(
  features: readonly Feature[],
  target: RouteTarget,
  currentTabRouteName: string,
): CommonActions.Action {
  const {name, params} = target;
  if (listScreens(features).some(screen => screen.name === name && screen.isFullScreen)) {
    return CommonActions.navigate(name, params, {pop: true});
  }
  const isTab = listTabs(features).some(tab => tab.route === name);
  const screen = isTab ? getTabRouteName(name) : currentTabRouteName;
  const nestedRoute = {screen: name, params, initial: isTab, pop: true};
  return CommonActions.navigate(TABS_ROUTE_NAME, {screen, params: nestedRoute}, {pop: true});
}
