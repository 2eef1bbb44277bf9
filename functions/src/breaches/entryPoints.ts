import {
  addMonitoredEmailCallable,
  checkMyBreachesCallable,
  removeMonitoredEmailCallable,
  verifyMonitoredEmailCallable,
} from '@porchlight/core/api/breaches';
import {createScheduledFunction, createTaskFunction} from '../shared/backgroundFunctions';
import {createCallable} from '../shared/callables';
import {breachCheckQueue, checkAddressBatch, enqueueBreachChecks} from './dailyCheck';
import {addAddress, checkUserAddresses, removeAddress, verifyAddress} from './monitoredEmails';

export const addMonitoredEmail = createCallable(addMonitoredEmailCallable, addAddress);

export const verifyMonitoredEmail = createCallable(verifyMonitoredEmailCallable, verifyAddress);

export const removeMonitoredEmail = createCallable(removeMonitoredEmailCallable, removeAddress);

export const checkMyBreaches = createCallable(checkMyBreachesCallable, checkUserAddresses);

export const checkBreaches = createScheduledFunction(
  {schedule: 'every 24 hours', timeoutSeconds: 1800},
  enqueueBreachChecks,
);

export const checkBreachBatch = createTaskFunction(breachCheckQueue, checkAddressBatch, {
  timeoutSeconds: 300,
  // A large new breach makes most addresses of a batch send mail at the same time.
  rateLimits: {maxConcurrentDispatches: 5},
});
