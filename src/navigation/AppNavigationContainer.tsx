import {NavigationContainer} from '@react-navigation/native';
import {useMemo, type ComponentProps, type ReactElement} from 'react';
import {createNavigationTheme} from '../shared/theme/libraryThemes';
import {useTheme} from '../shared/theme/theme';

export function AppNavigationContainer(
  props: ComponentProps<typeof NavigationContainer<Record<string, object | undefined>>>,
): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return <NavigationContainer theme={navigationTheme} {...props} />;
}
