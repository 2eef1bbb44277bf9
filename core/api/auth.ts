import {z} from 'zod';
import {deviceIdentitySchema} from '../schemas/device';
import {emailAddressSchema, idSchema, verificationCodeSchema} from '../schemas/fields';
import {defineCallable, emptyObjectSchema} from './callable';

/** The `reason` of a refused request to send or verify a code, for every use of codes. */
export type CodeErrorReason =
  | 'code_incorrect'
  | 'code_expired'
  | 'code_locked'
  | 'resend_cooldown'
  | 'daily_limit'
  | 'rate_limited'
  | 'alias_address'
  | 'delivery_failed';

export const codeSentSchema = z.object({resend_after_seconds: z.number()});

export const requestCodeCallable = defineCallable({
  name: 'requestCode',
  requestSchema: z.strictObject({email: emailAddressSchema}),
  responseSchema: codeSentSchema,
});

/** Creates the account and the device document if they are missing. */
export const verifyCodeCallable = defineCallable({
  name: 'verifyCode',
  requestSchema: z.strictObject({
    email: emailAddressSchema,
    code: verificationCodeSchema,
    device: deviceIdentitySchema,
  }),
  responseSchema: z.object({custom_token: z.string()}),
});

/** Ends the session of one of the caller's phones, this one or another, and removes its state. */
export const signOutDeviceCallable = defineCallable({
  name: 'signOutDevice',
  requestSchema: z.strictObject({device_id: idSchema}),
  responseSchema: emptyObjectSchema,
});
