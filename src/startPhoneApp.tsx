import {registerRootComponent} from 'expo';
import {App} from './App';
import {registerBackgroundTask} from './native/phone/backgroundTask';
import {registerChangeTask} from './native/phone/changeTask';
import {loadRuntime} from './navigation/loadRuntime';
import {runBackgroundTasks} from './services/runtime';
import type {Services} from './services/services';

export function startPhoneApp(services: Services): void {
  const runTasks = async (): Promise<boolean> => runBackgroundTasks(await loadRuntime(services));
  registerBackgroundTask(runTasks);
  registerChangeTask(runTasks);
  registerRootComponent(() => <App services={services} />);
}
