import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import {runDetached} from '../../services/log';

const TASK_NAME = 'porchlight-background';
/** The shortest period that Android allows. Both systems may run the task later. */
const INTERVAL_MINUTES = 15;

/** Must be called while the bundle loads, because the system can start the task with no screen. */
export function registerBackgroundTask(runTask: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () =>
    (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  runDetached(
    'background_task_registration_failed',
    registerTaskAsync(TASK_NAME, {minimumInterval: INTERVAL_MINUTES}),
  );
}
