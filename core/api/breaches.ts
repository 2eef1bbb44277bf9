import {z} from 'zod';
import {emailAddressSchema, idSchema, verificationCodeSchema} from '../schemas/fields';
import {codeSentSchema} from './auth';
import {defineCallable, emptyObjectSchema} from './callable';

/** These callables also refuse with a `CodeErrorReason`. */
export type BreachErrorReason =
  'monitored_email_limit' | 'already_monitored' | 'not_monitored' | 'corpus_empty';

/**
 * Mails a code, again if the address is already waiting for one. The sign-in address was verified
 * by its sign-in code, so it is checked at once.
 */
export const addMonitoredEmailCallable = defineCallable({
  name: 'addMonitoredEmail',
  requestSchema: z.strictObject({address: emailAddressSchema}),
  responseSchema: z.discriminatedUnion('state', [
    codeSentSchema.extend({state: z.literal('code_sent')}),
    z.object({state: z.literal('verified')}),
  ]),
});

export const verifyMonitoredEmailCallable = defineCallable({
  name: 'verifyMonitoredEmail',
  requestSchema: z.strictObject({address: emailAddressSchema, code: verificationCodeSchema}),
  responseSchema: emptyObjectSchema,
});

/** Also removes the address's breaches and their alerts. */
export const removeMonitoredEmailCallable = defineCallable({
  name: 'removeMonitoredEmail',
  requestSchema: z.strictObject({monitored_email_id: idSchema}),
  responseSchema: emptyObjectSchema,
});

export const checkMyBreachesCallable = defineCallable({
  name: 'checkMyBreaches',
  requestSchema: emptyObjectSchema,
  responseSchema: z.object({new_breach_count: z.int()}),
});
