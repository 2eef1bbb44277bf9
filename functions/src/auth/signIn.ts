import type {DeviceIdentity} from '@porchlight/core/schemas/device';
import {HOUR_MS} from '@porchlight/core/time';
import {z} from 'zod';
import {assertNotAliasAddress} from '../shared/aliasDomain';
import type {AnonymousCaller} from '../shared/callables';
import type {Dependencies} from '../shared/dependencies';
import {renderMail} from '../shared/mailTemplate';
import {sendNotice} from '../shared/notices';
import {consumeRateLimit} from '../shared/rateLimit';
import {defineSettings} from '../shared/settings';
import {redeemVerificationCode, sendVerificationCode} from '../shared/verificationCodes';
import {createNewDeviceMail, createSignInCodeMail} from './mails';
import {startSession} from './startSession';

const CODE_PURPOSE = 'sign_in';

const signInSettings = defineSettings({
  variables: {SIGN_IN_CALLS_PER_IP_PER_HOUR: z.coerce.number().int().positive().default(60)},
});

function consumeIpLimit(dependencies: Dependencies, {ipAddress}: AnonymousCaller): Promise<void> {
  const maxCount = signInSettings.get().SIGN_IN_CALLS_PER_IP_PER_HOUR;
  return consumeRateLimit(dependencies, {name: 'sign_in', maxCount, windowMs: HOUR_MS}, ipAddress);
}

/** Never reads the account, so neither the reply nor its timing shows whether one exists. */
export async function sendSignInCode(
  dependencies: Dependencies,
  caller: AnonymousCaller,
  {email}: {email: string},
): Promise<{resend_after_seconds: number}> {
  assertNotAliasAddress(email);
  await consumeIpLimit(dependencies, caller);
  return sendVerificationCode(dependencies, {purpose: CODE_PURPOSE, subject: email}, code =>
    dependencies.mailer.send({to: email, ...renderMail(createSignInCodeMail(code))}),
  );
}

export async function signInWithCode(
  dependencies: Dependencies,
  caller: AnonymousCaller,
  {email, code, device}: {email: string; code: string; device: DeviceIdentity},
): Promise<{custom_token: string}> {
  await consumeIpLimit(dependencies, caller);
  const {userId, customToken, isAdditionalDevice} = await redeemVerificationCode(
    dependencies,
    {purpose: CODE_PURPOSE, subject: email},
    code,
    transaction => startSession(dependencies, transaction, email, device),
  );
  if (isAdditionalDevice) {
    await sendNotice(dependencies, {id: userId, email}, createNewDeviceMail(device));
  }
  return {custom_token: customToken};
}
