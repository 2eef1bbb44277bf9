import {ACCOUNT_LIFECYCLES} from '../account/lifecycles';
import type {Dependencies} from '../shared/dependencies';
import {getUserCollection} from '../shared/documents';
import {getSessionReference, type Caller} from '../shared/sessions';

/** The device document goes last, because its removal tells the phone to sign out. */
export async function removeDeviceState(dependencies: Dependencies, device: Caller): Promise<void> {
  const {firestore} = dependencies;
  for (const lifecycle of ACCOUNT_LIFECYCLES) {
    await lifecycle.onDeviceSignedOut?.(dependencies, device);
  }
  await getUserCollection(firestore, device.userId, 'devices').doc(device.deviceId).delete();
}

export async function endSession(dependencies: Dependencies, device: Caller): Promise<void> {
  await getSessionReference(dependencies.firestore, device).delete();
  await removeDeviceState(dependencies, device);
}
