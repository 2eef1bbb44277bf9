import {z} from 'zod';
import {idSchema, timestampSchema} from '../schemas/fields';
import {defineCallable, emptyObjectSchema} from './callable';

export const MAX_MARKED_ID_COUNT = 500;

/**
 * A phone holds only the newest notices, so older ones are matched by time. A warning is matched
 * only by id, so that one which the phone has not received stays unread.
 */
export const markAlertsReadCallable = defineCallable({
  name: 'markAlertsRead',
  requestSchema: z.strictObject({
    ids: z.array(idSchema).max(MAX_MARKED_ID_COUNT),
    notices_until: timestampSchema,
  }),
  responseSchema: emptyObjectSchema,
});
export type MarkAlertsReadRequest = z.infer<typeof markAlertsReadCallable.requestSchema>;
