import {Suspense, use, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {AppShell} from './AppShell';
import {loadRuntime} from './navigation/loadRuntime';
import {logFailure} from './services/log';
import type {Services} from './services/services';
import {CrashScreen} from './shared/components/CrashScreen';

interface AppProps {
  services: Services;
}

function LoadedApp({services}: AppProps): ReactElement {
  return <AppShell runtime={use(loadRuntime(services))} />;
}

export function App({services}: AppProps): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={error => logFailure('render_failed', error)}>
        <Suspense>
          <LoadedApp services={services} />
        </Suspense>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
