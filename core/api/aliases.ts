import {z} from 'zod';
import {aliasLabelSchema, aliasSchema, aliasStateSchema, aliasTypeSchema} from '../schemas/alias';
import {idSchema, verificationCodeSchema} from '../schemas/fields';
import {codeSentSchema} from './auth';
import {defineCallable, emptyObjectSchema} from './callable';

/** These callables also refuse with a `CodeErrorReason`. */
export type AliasErrorReason =
  | 'alias_limit'
  | 'alias_not_found'
  | 'forwarding_number_required'
  | 'number_pool_empty'
  | 'invalid_number'
  | 'unsupported_country'
  | 'alias_number';

/** The caller chooses `alias_id`, so that a repeat after a lost response returns the same alias. */
export const createAliasCallable = defineCallable({
  name: 'createAlias',
  requestSchema: z.strictObject({
    alias_id: idSchema,
    type: aliasTypeSchema,
    label: aliasLabelSchema.nullable(),
  }),
  responseSchema: z.object({alias: aliasSchema}),
});

/** Pauses, resumes, deletes or relabels. An omitted field keeps its value. */
export const updateAliasCallable = defineCallable({
  name: 'updateAlias',
  requestSchema: z.strictObject({
    alias_id: idSchema,
    state: aliasStateSchema.optional(),
    label: aliasLabelSchema.nullable().optional(),
  }),
  responseSchema: emptyObjectSchema,
});

/** With its country code. */
const phoneNumberSchema = z.string().max(64);

export const requestForwardingCodeCallable = defineCallable({
  name: 'requestForwardingCode',
  requestSchema: z.strictObject({number: phoneNumberSchema}),
  responseSchema: codeSentSchema,
});

/** Makes `number` the destination of all the caller's phone aliases. */
export const verifyForwardingNumberCallable = defineCallable({
  name: 'verifyForwardingNumber',
  requestSchema: z.strictObject({number: phoneNumberSchema, code: verificationCodeSchema}),
  responseSchema: emptyObjectSchema,
});
