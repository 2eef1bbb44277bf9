import {AppRegistry} from 'react-native';

/** modules/change-watcher starts this task when an app is installed or a Wi-Fi network is joined. */
const TASK_NAME = 'porchlight-change';

/** Must be called while the bundle loads, because the task can start with no screen. */
export function registerChangeTask(runTask: () => Promise<unknown>): void {
  AppRegistry.registerHeadlessTask(TASK_NAME, () => async () => {
    await runTask();
  });
}
