import type {AliasErrorReason} from '@porchlight/core/api/aliases';
import {aliasSchema, type Alias} from '@porchlight/core/schemas/alias';
import {idSchema, timestampSchema} from '@porchlight/core/schemas/fields';
import type {CollectionReference, DocumentReference, Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import type {Dependencies} from '../shared/dependencies';
import {getUserCollection, parseDocument} from '../shared/documents';
import {RequestError} from '../shared/errors';
import {computeKeyedHash} from '../shared/keyedHash';
import {getActiveUser} from '../shared/users';

export function createRefusal(reason: AliasErrorReason, message: string): RequestError {
  return new RequestError('failed-precondition', message, {reason});
}

export function getAliases(firestore: Firestore, userId: string): CollectionReference {
  return getUserCollection(firestore, userId, 'aliases');
}

export function getAliasReference(firestore: Firestore, {user_id, id}: Alias): DocumentReference {
  return getAliases(firestore, user_id).doc(id);
}

/** `users/{userId}/alias_contacts/{token}`: an address that has written to an alias. */
export const contactSchema = z.object({alias_id: idSchema, address: z.string()});

export function getContacts(firestore: Firestore, userId: string): CollectionReference {
  return getUserCollection(firestore, userId, 'alias_contacts');
}

export const forwardingNumberSchema = z.object({
  number: z.string(),
  country: z.string(),
  verified_at: timestampSchema,
});

export function getForwardingNumberReference(
  firestore: Firestore,
  userId: string,
): DocumentReference {
  return getUserCollection(firestore, userId, 'alias_settings').doc('forwarding_number');
}

/** `alias_routes/{keyed hash of the address or number}`. A null `owner` is a tombstone. */
const routeSchema = z.object({owner: z.object({user_id: idSchema, alias_id: idSchema}).nullable()});
export type Route = z.infer<typeof routeSchema>;

export function getRouteId(aliasValue: string): string {
  return computeKeyedHash('alias_route', aliasValue);
}

export function getRouteReference(firestore: Firestore, routeId: string): DocumentReference {
  return firestore.collection('alias_routes').doc(routeId);
}

/** Returns null if the alias never existed, or if it or its account has been deleted. */
export async function findAlias(
  dependencies: Dependencies,
  routeId: string,
): Promise<Alias | null> {
  const {firestore} = dependencies;
  const route = parseDocument(await getRouteReference(firestore, routeId).get(), routeSchema);
  if (!route?.owner) {
    return null;
  }
  const {user_id, alias_id} = route.owner;
  const [user, snapshot] = await Promise.all([
    getActiveUser(dependencies, user_id),
    getAliases(firestore, user_id).doc(alias_id).get(),
  ]);
  return user && parseDocument(snapshot, aliasSchema);
}
