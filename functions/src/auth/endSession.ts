import {ACCOUNT_LIFECYCLES} from '../account/lifecycles';
import type {Dependencies} from '../shared/dependencies';
import {getUserCollection} from '../shared/documents';
import {getSessionCollection, type Caller} from '../shared/sessions';

/**
 * Revokes one phone's session and removes its state. The device document goes last: its removal
 * tells the phone to sign out, and until then a failed attempt can be repeated from Settings.
 */
export async function endSession(dependencies: Dependencies, device: Caller): Promise<void> {
  const {firestore} = dependencies;
  await getSessionCollection(firestore, device.userId).doc(device.deviceId).delete();
  for (const lifecycle of ACCOUNT_LIFECYCLES) {
    await lifecycle.onDeviceSignedOut?.(dependencies, device);
  }
  await getUserCollection(firestore, device.userId, 'devices').doc(device.deviceId).delete();
}
