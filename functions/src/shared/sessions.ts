import {SESSION_REVOKED_REASON} from '@porchlight/core/api/callable';
import {idSchema} from '@porchlight/core/schemas/fields';
import type {DecodedIdToken} from 'firebase-admin/auth';
import type {CollectionReference, DocumentReference, Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import type {Dependencies} from './dependencies';
import {getUserCollection} from './documents';
import {getErrorCode, RequestError} from './errors';

const REVOKED_TOKEN_CODES = ['auth/id-token-revoked', 'auth/user-disabled', 'auth/user-not-found'];
const INVALID_TOKEN_CODES = ['auth/id-token-expired', 'auth/argument-error'];

/**
 * The claims that sign-in puts in the custom token. A session is live while
 * `users/{userId}/sessions/{device_id}` holds the same `session_id`; firestore.rules checks the same.
 */
export const sessionClaimsSchema = z.object({device_id: idSchema, session_id: idSchema});
export type SessionClaims = z.infer<typeof sessionClaimsSchema>;

/** One phone of one account. */
export interface Caller {
  userId: string;
  deviceId: string;
}

export function getSessionCollection(firestore: Firestore, userId: string): CollectionReference {
  return getUserCollection(firestore, userId, 'sessions');
}

export function getSessionReference(firestore: Firestore, device: Caller): DocumentReference {
  return getSessionCollection(firestore, device.userId).doc(device.deviceId);
}

export function createSessionRevokedError(): RequestError {
  return new RequestError('unauthenticated', 'The session was revoked', {
    reason: SESSION_REVOKED_REASON,
  });
}

function createInvalidTokenError(): RequestError {
  return new RequestError('unauthenticated', 'The ID token is missing, expired or invalid', {
    reason: 'invalid_token',
  });
}

/** An outage of Firebase Authentication stays an internal error, so that it signs nobody out. */
export async function verifyIdToken(
  {auth}: Pick<Dependencies, 'auth'>,
  idToken: string | undefined,
  {checkRevoked}: {checkRevoked: boolean},
): Promise<DecodedIdToken> {
  if (!idToken) {
    throw createInvalidTokenError();
  }
  try {
    return await auth.verifyIdToken(idToken, checkRevoked);
  } catch (error) {
    const code = getErrorCode(error);
    if (REVOKED_TOKEN_CODES.includes(code)) {
      throw createSessionRevokedError();
    }
    throw INVALID_TOKEN_CODES.includes(code) ? createInvalidTokenError() : error;
  }
}

/** Returns the caller that `idToken` identifies, or throws unless its session is live. */
export async function verifySession(
  dependencies: Dependencies,
  idToken: string | undefined,
): Promise<Caller> {
  const token = await verifyIdToken(dependencies, idToken, {checkRevoked: true});
  const claims = sessionClaimsSchema.safeParse(token).data;
  if (!claims) {
    throw createSessionRevokedError();
  }
  const caller = {userId: token.uid, deviceId: claims.device_id};
  const session = await getSessionReference(dependencies.firestore, caller).get();
  if (session.get('session_id') !== claims.session_id) {
    throw createSessionRevokedError();
  }
  return caller;
}
