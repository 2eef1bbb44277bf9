import type {addMonitoredEmailCallable, BreachErrorReason} from '@porchlight/core/api/breaches';
import {
  MAX_MONITORED_EMAILS,
  monitoredEmailSchema,
  type MonitoredEmail,
} from '@porchlight/core/schemas/breach';
import {DAY_MS, HOUR_MS} from '@porchlight/core/time';
import * as logger from 'firebase-functions/logger';
import type {z} from 'zod';
import {getAlertReference} from '../shared/alerts';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument, readDocuments} from '../shared/documents';
import {getErrorCode, RequestError} from '../shared/errors';
import {computeSha256} from '../shared/keyedHash';
import {renderMail} from '../shared/mailTemplate';
import {consumeRateLimit} from '../shared/rateLimit';
import {createSessionRevokedError, type Caller} from '../shared/sessions';
import {getActiveUser} from '../shared/users';
import {
  redeemVerificationCode,
  sendVerificationCode,
  type CodeTarget,
} from '../shared/verificationCodes';
import {checkAddress} from './checkAddress';
import {getBreachCards, getMonitoredEmails} from './documents';
import {openCorpus} from './corpus';
import {createMonitoringCodeMail} from './mails';

/** Bounds the mail that one account can cause to third parties by adding and removing addresses. */
const ADD_LIMIT = {name: 'add_monitored_email', maxCount: 30, windowMs: DAY_MS};
const CHECK_LIMIT = {name: 'check_my_breaches', maxCount: 20, windowMs: HOUR_MS};

function createRefusal(reason: BreachErrorReason, message: string): RequestError {
  return new RequestError('failed-precondition', message, {reason});
}

/** Derived from the normalised address, so that one address cannot be listed twice. */
function getMonitoredEmailId(userId: string, address: string): string {
  return computeSha256(`${userId} ${address}`).slice(0, 24);
}

function getCodeTarget(userId: string, address: string): CodeTarget {
  return {purpose: 'monitored_email', subject: address, userId};
}

/** A failure leaves `last_checked_at` null, which the app shows as "not checked yet". */
async function runFirstCheck(dependencies: Dependencies, email: MonitoredEmail): Promise<void> {
  try {
    await checkAddress(dependencies, await openCorpus(dependencies.firestore), email);
  } catch (error) {
    logger.error('first_breach_check_failed', {userId: email.user_id, code: getErrorCode(error)});
  }
}

function saveAddress(
  dependencies: Dependencies,
  userId: string,
  address: string,
): Promise<MonitoredEmail> {
  const {firestore, clock} = dependencies;
  const collection = getMonitoredEmails(firestore, userId);
  const id = getMonitoredEmailId(userId, address);
  return firestore.runTransaction(async transaction => {
    const user = await getActiveUser(dependencies, userId, transaction);
    if (!user) {
      throw createSessionRevokedError();
    }
    const {docs} = await transaction.get(collection);
    const existing = docs.find(snapshot => snapshot.id === id);
    if (existing?.get('verified')) {
      throw createRefusal('already_monitored', 'The address is already monitored');
    }
    if (!existing && docs.length >= MAX_MONITORED_EMAILS) {
      const message = `At most ${MAX_MONITORED_EMAILS} addresses can be monitored`;
      throw createRefusal('monitored_email_limit', message);
    }
    const email: MonitoredEmail = {
      id,
      user_id: userId,
      address,
      verified: address === user.email,
      created_at: clock.now(),
      last_checked_at: null,
      checked_breach_count: 0,
      known_breach_ids: [],
      unmailed_breach_ids: [],
    };
    transaction.set(collection.doc(id), email);
    return email;
  });
}

export async function addAddress(
  dependencies: Dependencies,
  {userId}: Caller,
  {address}: {address: string},
): Promise<z.input<typeof addMonitoredEmailCallable.responseSchema>> {
  await consumeRateLimit(dependencies, ADD_LIMIT, userId);
  const email = await saveAddress(dependencies, userId, address);
  if (email.verified) {
    await runFirstCheck(dependencies, email);
    return {state: 'verified'};
  }
  const sent = await sendVerificationCode(dependencies, getCodeTarget(userId, address), code =>
    dependencies.mailer.send({to: address, ...renderMail(createMonitoringCodeMail(code))}),
  );
  return {state: 'code_sent', ...sent};
}

export async function verifyAddress(
  dependencies: Dependencies,
  {userId}: Caller,
  {address, code}: {address: string; code: string},
): Promise<Record<string, never>> {
  const collection = getMonitoredEmails(dependencies.firestore, userId);
  const reference = collection.doc(getMonitoredEmailId(userId, address));
  const email = parseDocument(await reference.get(), monitoredEmailSchema);
  if (!email) {
    throw createRefusal('not_monitored', 'The address has not been added');
  }
  // A repeat after a lost response succeeds, although its code is used up.
  if (!email.verified) {
    await redeemVerificationCode(dependencies, getCodeTarget(userId, address), code, transaction =>
      transaction.update(reference, {verified: true}),
    );
    await runFirstCheck(dependencies, email);
  }
  return {};
}

export async function removeAddress(
  {firestore}: Dependencies,
  {userId}: Caller,
  {monitored_email_id}: {monitored_email_id: string},
): Promise<Record<string, never>> {
  const reference = getMonitoredEmails(firestore, userId).doc(monitored_email_id);
  await firestore.runTransaction(async transaction => {
    // Reading the address serialises this with a check that is adding cards.
    await transaction.get(reference);
    const cards = await transaction.get(
      getBreachCards(firestore, userId).where('monitored_email_id', '==', monitored_email_id),
    );
    for (const card of cards.docs) {
      transaction.delete(card.ref);
      transaction.delete(
        getAlertReference(firestore, {user_id: userId, source: 'breach', eventKey: card.id}),
      );
    }
    transaction.delete(reference);
  });
  return {};
}

export async function checkUserAddresses(
  dependencies: Dependencies,
  {userId}: Caller,
): Promise<{new_breach_count: number}> {
  await consumeRateLimit(dependencies, CHECK_LIMIT, userId);
  const corpus = await openCorpus(dependencies.firestore);
  const query = getMonitoredEmails(dependencies.firestore, userId).where('verified', '==', true);
  let newBreachCount = 0;
  for (const email of await readDocuments(query, monitoredEmailSchema)) {
    newBreachCount += await checkAddress(dependencies, corpus, email);
  }
  return {new_breach_count: newBreachCount};
}
