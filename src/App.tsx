import {Suspense, use, useState, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {AppShell} from './AppShell';
import {loadRuntime} from './navigation/loadRuntime';
import {logFailure} from './services/log';
import type {Runtime} from './services/runtime';
import type {Services} from './services/services';
import {CrashScreen} from './shared/components/CrashScreen';

interface AppProps {
  services: Services;
}

function LoadedApp({runtime}: {runtime: Promise<Runtime>}): ReactElement {
  return <AppShell runtime={use(runtime)} />;
}

export function App({services}: AppProps): ReactElement {
  const [runtime, setRuntime] = useState(() => loadRuntime(services));
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onReset={() => setRuntime(loadRuntime(services))}
        onError={error => logFailure('render_failed', error)}>
        <Suspense>
          <LoadedApp runtime={runtime} />
        </Suspense>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
