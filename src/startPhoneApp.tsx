import {registerRootComponent} from 'expo';
import {App} from './App';
import {registerBackgroundTask} from './native/phone/backgroundTask';
import {loadRuntime} from './navigation/loadRuntime';
import {runBackgroundTasks} from './services/runtime';
import type {Services} from './services/services';

export function startPhoneApp(services: Services): void {
  registerBackgroundTask(async () => runBackgroundTasks(await loadRuntime(services)));
  registerRootComponent(() => <App services={services} />);
}
