import {idSchema} from '@porchlight/core/schemas/fields';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import type {Dependencies} from '../shared/dependencies';
import {getErrorCode} from '../shared/errors';
import {getSessionReference, type Caller} from '../shared/sessions';
import {removeDeviceState} from './endSession';

export const signOutQueue = {
  name: 'finishSignOut',
  payloadSchema: z.object({user_id: idSchema, device_id: idSchema}),
};

export async function requestSignOut(
  dependencies: Dependencies,
  {userId}: Caller,
  {device_id}: {device_id: string},
): Promise<Record<string, never>> {
  const device = {userId, deviceId: device_id};
  await getSessionReference(dependencies.firestore, device).delete();
  try {
    await removeDeviceState(dependencies, device);
  } catch (error) {
    // A phone whose session is gone cannot retry, and would keep its VPN peer.
    logger.warn('sign_out_deferred', {userId, code: getErrorCode(error)});
    await dependencies.tasks.enqueue(signOutQueue, {user_id: userId, device_id});
  }
  return {};
}

/** Does nothing to a phone that has signed in again. */
export async function resumeSignOut(
  dependencies: Dependencies,
  {user_id, device_id}: z.infer<typeof signOutQueue.payloadSchema>,
): Promise<void> {
  const device = {userId: user_id, deviceId: device_id};
  if (!(await getSessionReference(dependencies.firestore, device).get()).exists) {
    await removeDeviceState(dependencies, device);
  }
}
