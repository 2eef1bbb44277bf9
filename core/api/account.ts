import {z} from 'zod';
import {timestampSchema} from '../schemas/fields';
import {defineCallable, emptyObjectSchema} from './callable';

export const DELETE_CONFIRMATION = 'DELETE';

export const deleteMyDataCallable = defineCallable({
  name: 'deleteMyData',
  requestSchema: z.strictObject({confirmation: z.literal(DELETE_CONFIRMATION)}),
  responseSchema: emptyObjectSchema,
});

/** Returns the server's copy of the account: one further key for each kind of data. */
export const exportMyDataCallable = defineCallable({
  name: 'exportMyData',
  requestSchema: emptyObjectSchema,
  responseSchema: z.looseObject({format_version: z.literal(1), exported_at: timestampSchema}),
});
