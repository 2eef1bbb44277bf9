import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {StatusBar, useColorScheme} from 'react-native';
import {createTheme, DEFAULT_THEME_INPUTS, ThemeContext} from '../theme/theme';
import {Screen} from './Screen';
import {StateView} from './StateView';

/** It renders outside `ThemeProvider`, so it follows the system's colour scheme. */
export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <ThemeContext value={createTheme({...DEFAULT_THEME_INPUTS, isDark})}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Screen>
        <StateView
          icon="lamp"
          tone="warning"
          title="Something went wrong"
          message="We couldn’t show this screen. Nothing you saved is lost."
          action={{label: 'Try again', onPress: resetErrorBoundary}}
        />
      </Screen>
    </ThemeContext>
  );
}
