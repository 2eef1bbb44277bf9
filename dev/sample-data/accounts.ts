import type {MobileNumber} from '@porchlight/core/aliases/phoneNumbers';
import type {DeviceIdentity} from '@porchlight/core/schemas/device';
import {writeForwardingNumber} from '../../functions/src/aliases/sms/forwardingNumber';
import {startSession, type StartedSession} from '../../functions/src/auth/startSession';
import type {Dependencies} from '../../functions/src/shared/dependencies';

export function signInWithoutCode(
  dependencies: Dependencies,
  email: string,
  device: DeviceIdentity,
): Promise<StartedSession> {
  return dependencies.firestore.runTransaction(transaction =>
    startSession(dependencies, transaction, email, device),
  );
}

export async function saveNumberWithoutCode(
  dependencies: Dependencies,
  userId: string,
  destination: MobileNumber,
): Promise<void> {
  await dependencies.firestore.runTransaction(transaction =>
    writeForwardingNumber(dependencies, transaction, userId, destination),
  );
}
