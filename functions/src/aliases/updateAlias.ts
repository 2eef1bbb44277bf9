import type {updateAliasCallable} from '@porchlight/core/api/aliases';
import {aliasSchema, countsTowardLimit} from '@porchlight/core/schemas/alias';
import type {z} from 'zod';
import {getAlertReference} from '../shared/alerts';
import type {Dependencies} from '../shared/dependencies';
import {deleteDocuments, parseDocument} from '../shared/documents';
import type {Caller} from '../shared/sessions';
import {getFailureAlertIdentity} from './counters';
import {
  createRefusal,
  getAliases,
  getContacts,
  getRouteId,
  getRouteReference,
  type Route,
} from './documents';
import {findFreeSlot, queryHeldSlots, retryOnConflict} from './slots';
import {quarantineNumber} from './sms/numberPool';

type UpdateRequest = z.output<typeof updateAliasCallable.requestSchema>;

const TOMBSTONE: Route = {owner: null};

/** Does nothing if the alias is already gone. */
export async function deleteAlias(
  dependencies: Dependencies,
  userId: string,
  aliasId: string,
): Promise<void> {
  const {firestore} = dependencies;
  const reference = getAliases(firestore, userId).doc(aliasId);
  await firestore.runTransaction(async transaction => {
    const alias = parseDocument(await transaction.get(reference), aliasSchema);
    if (!alias) {
      return;
    }
    const slots = await transaction.get(queryHeldSlots(firestore, alias));
    slots.forEach(slot => transaction.delete(slot.ref));
    const route = getRouteReference(firestore, getRouteId(alias.value));
    if (alias.type === 'email') {
      transaction.set(route, TOMBSTONE);
    } else {
      transaction.delete(route);
      quarantineNumber(dependencies, transaction, alias.value);
    }
    transaction.delete(getAlertReference(firestore, getFailureAlertIdentity(alias)));
    transaction.delete(reference);
  });
  await deleteDocuments(getContacts(firestore, userId).where('alias_id', '==', aliasId));
}

function writeChanges(
  {firestore}: Dependencies,
  userId: string,
  {alias_id, state, label}: UpdateRequest,
): Promise<void> {
  const reference = getAliases(firestore, userId).doc(alias_id);
  return firestore.runTransaction(async transaction => {
    const alias = parseDocument(await transaction.get(reference), aliasSchema);
    if (!alias) {
      throw createRefusal('alias_not_found', `The user has no alias with alias_id ${alias_id}`);
    }
    const changes = {state: state ?? alias.state, label: label === undefined ? alias.label : label};
    const needsSlot = countsTowardLimit({...alias, ...changes});
    if (needsSlot && !countsTowardLimit(alias)) {
      transaction.create(await findFreeSlot(firestore, userId, alias.type), {alias_id});
    } else if (!needsSlot) {
      const slots = await transaction.get(queryHeldSlots(firestore, alias));
      slots.forEach(slot => transaction.delete(slot.ref));
    }
    transaction.update(reference, changes);
  });
}

export async function changeAlias(
  dependencies: Dependencies,
  {userId}: Caller,
  request: UpdateRequest,
): Promise<Record<string, never>> {
  if (request.state === 'deleted') {
    await deleteAlias(dependencies, userId, request.alias_id);
  } else {
    await retryOnConflict(() => writeChanges(dependencies, userId, request));
  }
  return {};
}
