import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';

/** `users/{userId}`, written only by the server. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  created_at: timestampSchema,
  plan_status: z.enum(['active', 'none']),
  deletion_requested_at: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;
