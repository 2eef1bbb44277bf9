import {deleteMyDataCallable, exportMyDataCallable} from '@porchlight/core/api/account';
import {createScheduledFunction, createTaskFunction} from '../shared/backgroundFunctions';
import {createCallable} from '../shared/callables';
import {noticeQueue, sendQueuedNotice} from '../shared/notices';
import {enqueueErasures, erasureQueue, requestDeletion} from './deleteMyData';
import {eraseAccount} from './deletion';
import {exportAccount} from './exportMyData';

export const exportMyData = createCallable(exportMyDataCallable, exportAccount);

export const deleteMyData = createCallable(deleteMyDataCallable, requestDeletion);

export const scheduleErasures = createScheduledFunction(
  {schedule: 'every 1 hours', timeoutSeconds: 540},
  enqueueErasures,
);

export const eraseDeletedAccount = createTaskFunction(
  erasureQueue,
  (dependencies, {user_id}) => eraseAccount(dependencies, user_id),
  {timeoutSeconds: 540},
);

export const resendNotice = createTaskFunction(noticeQueue, sendQueuedNotice, {
  // About a day of attempts.
  retryConfig: {maxAttempts: 30, minBackoffSeconds: 30, maxBackoffSeconds: 3600},
  rateLimits: {maxConcurrentDispatches: 20},
});
