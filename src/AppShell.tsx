import type {ReactElement} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {RootNavigator} from './navigation/RootNavigator';
import type {Runtime} from './services/runtime';
import {BannerHost} from './shared/components/Banner';
import {OfflineBanner} from './shared/components/OfflineBanner';
import {RuntimeContext} from './shared/hooks/useRuntime';
import {ThemeProvider} from './shared/theme/ThemeProvider';

export function AppShell({runtime}: {runtime: Runtime}): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <ThemeProvider>
          {/* Edge to edge, Android no longer resizes the window for the keyboard either. */}
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <OfflineBanner>
              <RootNavigator />
            </OfflineBanner>
          </KeyboardAvoidingView>
          <BannerHost />
        </ThemeProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
