import type {MobileNumber} from '@porchlight/core/aliases/phoneNumbers';
import type {User} from '@porchlight/core/schemas/user';
import {DAY_MS} from '@porchlight/core/time';
import type {Transaction} from 'firebase-admin/firestore';
import type {Dependencies} from '../../shared/dependencies';
import {sendNotice} from '../../shared/notices';
import {consumeRateLimit} from '../../shared/rateLimit';
import {createSessionRevokedError, type Caller} from '../../shared/sessions';
import {getActiveUser} from '../../shared/users';
import {
  redeemVerificationCode,
  sendVerificationCode,
  type CodeTarget,
} from '../../shared/verificationCodes';
import {createRefusal, getAliases, getForwardingNumberReference} from '../documents';
import {createForwardingNumberNotice} from '../mails';
import {submitToKannel} from './kannel';
import {consumeSmsLimits, parseDestination} from './limits';
import {isPoolNumber} from './numberPool';
import {smsSettings} from './settings';

/** Bounds the texts that one account can cause to third parties. */
const CODE_REQUEST_LIMIT = {name: 'forwarding_code', maxCount: 10, windowMs: DAY_MS};

function getCodeTarget(userId: string, number: string): CodeTarget {
  return {purpose: 'forwarding_number', subject: number, userId};
}

export async function sendForwardingCode(
  dependencies: Dependencies,
  {userId}: Caller,
  request: {number: string},
): Promise<{resend_after_seconds: number}> {
  const {number} = parseDestination(request.number);
  await consumeRateLimit(dependencies, CODE_REQUEST_LIMIT, userId);
  if (await isPoolNumber(dependencies, number)) {
    throw createRefusal('alias_number', 'number must not be in the alias pool');
  }
  return sendVerificationCode(dependencies, getCodeTarget(userId, number), async code => {
    await consumeSmsLimits(dependencies, userId, number);
    await submitToKannel({
      from: smsSettings.get().SMS_CODE_SENDER,
      to: number,
      text: `${code} is your Porchlight code. It confirms this number for your phone aliases. Never tell it to anyone.`,
    });
  });
}

/** Points every phone alias of the user at `destination`, and returns the user. */
export async function writeForwardingNumber(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
  destination: MobileNumber,
): Promise<User> {
  const {firestore, clock} = dependencies;
  const user = await getActiveUser(dependencies, userId, transaction);
  if (!user) {
    throw createSessionRevokedError();
  }
  const aliases = await transaction.get(getAliases(firestore, userId).where('type', '==', 'phone'));
  aliases.forEach(alias => transaction.update(alias.ref, {forward_to: destination.number}));
  transaction.set(getForwardingNumberReference(firestore, userId), {
    ...destination,
    verified_at: clock.now(),
  });
  return user;
}

export async function verifyNumber(
  dependencies: Dependencies,
  {userId}: Caller,
  request: {number: string; code: string},
): Promise<Record<string, never>> {
  const destination = parseDestination(request.number);
  const current = await getForwardingNumberReference(dependencies.firestore, userId).get();
  // A repeat after a lost response succeeds, although its code is used up.
  if (current.get('number') !== destination.number) {
    const user = await redeemVerificationCode(
      dependencies,
      getCodeTarget(userId, destination.number),
      request.code,
      transaction => writeForwardingNumber(dependencies, transaction, userId, destination),
    );
    await sendNotice(dependencies, user, createForwardingNumberNotice(destination.number));
  }
  return {};
}
