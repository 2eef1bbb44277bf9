import type {createAliasCallable} from '@porchlight/core/api/aliases';
import {aliasSchema, type Alias, type AliasType} from '@porchlight/core/schemas/alias';
import {DAY_MS} from '@porchlight/core/time';
import type {Transaction} from 'firebase-admin/firestore';
import type {z} from 'zod';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument} from '../shared/documents';
import {consumeRateLimit, type RateLimit} from '../shared/rateLimit';
import {createSessionRevokedError, type Caller} from '../shared/sessions';
import {getActiveUser} from '../shared/users';
import {
  createRefusal,
  forwardingNumberSchema,
  getAliases,
  getForwardingNumberReference,
  getRouteId,
  getRouteReference,
  type Route,
} from './documents';
import {generateAddress} from './generateAddress';
import {findFreeSlot, retryOnConflict} from './slots';
import {assignNumber, findAvailableNumber} from './sms/numberPool';

type CreateRequest = z.output<typeof createAliasCallable.requestSchema>;
type Endpoints = Pick<Alias, 'value' | 'forward_to'>;

const CREATION_LIMITS: Record<AliasType, RateLimit> = {
  email: {name: 'create_email_alias', maxCount: 50, windowMs: DAY_MS},
  // A deleted alias puts its number in quarantine, so one account could otherwise empty the pool.
  phone: {name: 'create_phone_alias', maxCount: 5, windowMs: 30 * DAY_MS},
};

async function choosePhoneEndpoints(
  dependencies: Dependencies,
  userId: string,
  transaction?: Transaction,
): Promise<Endpoints> {
  const reference = getForwardingNumberReference(dependencies.firestore, userId);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  const destination = parseDocument(snapshot, forwardingNumberSchema);
  // The pool comes first, so that nobody verifies a number only to find it empty.
  const value = await findAvailableNumber(dependencies, destination?.country, transaction);
  if (!value) {
    throw createRefusal('number_pool_empty', 'The number pool has no available number');
  }
  if (!destination) {
    throw createRefusal('forwarding_number_required', 'The user has no verified number');
  }
  return {value, forward_to: destination.number};
}

async function writeAlias(
  dependencies: Dependencies,
  userId: string,
  {alias_id, type, label}: CreateRequest,
): Promise<Alias> {
  const {firestore, clock} = dependencies;
  const reference = getAliases(firestore, userId).doc(alias_id);
  const slot = await findFreeSlot(firestore, userId, type);
  return firestore.runTransaction(async transaction => {
    const user = await getActiveUser(dependencies, userId, transaction);
    if (!user) {
      throw createSessionRevokedError();
    }
    const endpoints =
      type === 'email'
        ? {value: generateAddress(), forward_to: user.email}
        : await choosePhoneEndpoints(dependencies, userId, transaction);
    const alias: Alias = {
      id: alias_id,
      user_id: userId,
      type,
      ...endpoints,
      label,
      state: 'active',
      forwarded_count: 0,
      blocked_count: 0,
      failed_count: 0,
      last_failed_at: null,
      created_at: clock.now(),
    };
    const route: Route = {owner: {user_id: userId, alias_id}};
    transaction.create(reference, alias);
    transaction.create(slot, {alias_id});
    // This fails on a tombstone too, so no address is issued twice.
    transaction.create(getRouteReference(firestore, getRouteId(alias.value)), route);
    if (type === 'phone') {
      assignNumber(dependencies, transaction, alias.value);
    }
    return alias;
  });
}

export async function addAlias(
  dependencies: Dependencies,
  {userId}: Caller,
  request: CreateRequest,
): Promise<{alias: Alias}> {
  const {firestore} = dependencies;
  const reference = getAliases(firestore, userId).doc(request.alias_id);
  const readExisting = async (): Promise<Alias | null> =>
    parseDocument(await reference.get(), aliasSchema);

  if (!(await readExisting())) {
    // A request that is certain to be refused must not use up the rate limit.
    await findFreeSlot(firestore, userId, request.type);
    if (request.type === 'phone') {
      await choosePhoneEndpoints(dependencies, userId);
    }
    await consumeRateLimit(dependencies, CREATION_LIMITS[request.type], userId);
  }
  const alias = await retryOnConflict(
    async () => (await readExisting()) ?? writeAlias(dependencies, userId, request),
  );
  return {alias};
}
