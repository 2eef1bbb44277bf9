import {randomUUID} from 'node:crypto';
import type {Device, DeviceIdentity} from '@porchlight/core/schemas/device';
import type {User} from '@porchlight/core/schemas/user';
import type {Transaction} from 'firebase-admin/firestore';
import {accountIndexSchema, getAccountIndexReference} from '../shared/accountIndex';
import type {Dependencies} from '../shared/dependencies';
import {getUserCollection, getUserReference, parseDocument} from '../shared/documents';
import {getSessionReference, type SessionClaims} from '../shared/sessions';

export interface StartedSession {
  userId: string;
  customToken: string;
  /** True if the account existed and this phone was not signed in to it. */
  isAdditionalDevice: boolean;
}

function createAccount(
  {firestore, clock}: Dependencies,
  transaction: Transaction,
  email: string,
): string {
  const user: User = {
    id: randomUUID(),
    email,
    created_at: clock.now(),
    plan_status: 'none',
    deletion_requested_at: null,
  };
  transaction.create(getUserReference(firestore, user.id), user);
  transaction.create(getAccountIndexReference(firestore, email), {user_id: user.id});
  return user.id;
}

/** Signs `identity` in to the account of the verified `email`, creating whichever is missing. */
export async function startSession(
  dependencies: Dependencies,
  transaction: Transaction,
  email: string,
  identity: DeviceIdentity,
): Promise<StartedSession> {
  const {firestore, auth, clock} = dependencies;
  const claims: SessionClaims = {device_id: identity.id, session_id: randomUUID()};
  const getDeviceReference = (userId: string) =>
    getUserCollection(firestore, userId, 'devices').doc(identity.id);

  const indexSnapshot = await transaction.get(getAccountIndexReference(firestore, email));
  const existingUserId = parseDocument(indexSnapshot, accountIndexSchema)?.user_id;
  const isKnownDevice =
    existingUserId !== undefined &&
    (await transaction.get(getDeviceReference(existingUserId))).exists;

  const userId = existingUserId ?? createAccount(dependencies, transaction, email);
  if (isKnownDevice) {
    transaction.update(getDeviceReference(userId), {...identity, last_contact_at: clock.now()});
  } else {
    const device: Device = {
      ...identity,
      user_id: userId,
      push_token: null,
      safe_mode_on: false,
      adult_filter_on: false,
      vpn_region: null,
      last_contact_at: clock.now(),
    };
    transaction.create(getDeviceReference(userId), device);
  }
  transaction.set(getSessionReference(firestore, {userId, deviceId: identity.id}), claims);
  // Firebase Authentication creates its user when the phone first exchanges a token for this uid.
  const customToken = await auth.createCustomToken(userId, claims);
  return {userId, customToken, isAdditionalDevice: existingUserId !== undefined && !isKnownDevice};
}
