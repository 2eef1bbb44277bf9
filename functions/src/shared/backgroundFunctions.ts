import {
  onSchedule,
  type ScheduleFunction,
  type ScheduleOptions,
} from 'firebase-functions/scheduler';
import {
  onTaskDispatched,
  type TaskQueueFunction,
  type TaskQueueOptions,
} from 'firebase-functions/tasks';
import type {z} from 'zod';
import {bindSecrets, getDependencies, type Dependencies, type SettingsOption} from './dependencies';
import type {TaskQueue} from './tasks';

const SCHEDULE_RETRY_COUNT = 3;
const TASK_RETRY_CONFIG = {maxAttempts: 10, minBackoffSeconds: 30};

/** A failed run is retried and runs can overlap, so `handler` must be idempotent. */
export function createScheduledFunction(
  options: ScheduleOptions & SettingsOption,
  handler: (dependencies: Dependencies) => Promise<unknown>,
): ScheduleFunction {
  return onSchedule({retryCount: SCHEDULE_RETRY_COUNT, ...bindSecrets(options)}, async () => {
    await handler(getDependencies());
  });
}

export function createTaskFunction<Payload extends z.ZodType>(
  queue: TaskQueue<Payload>,
  handler: (dependencies: Dependencies, payload: z.output<Payload>) => Promise<unknown>,
  options: TaskQueueOptions & SettingsOption = {},
): TaskQueueFunction<unknown> {
  return onTaskDispatched<unknown>(
    {retryConfig: TASK_RETRY_CONFIG, ...bindSecrets(options)},
    async request => {
      await handler(getDependencies(), queue.payloadSchema.parse(request.data));
    },
  );
}
