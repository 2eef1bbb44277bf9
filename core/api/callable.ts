import {z} from 'zod';

/** The contract of one callable function, shared by the app and the server. */
export interface Callable<Request extends z.ZodType, Response extends z.ZodType> {
  name: string;
  requestSchema: Request;
  responseSchema: Response;
}

export function defineCallable<Request extends z.ZodType, Response extends z.ZodType>(
  callable: Callable<Request, Response>,
): Callable<Request, Response> {
  return callable;
}

export const emptyObjectSchema = z.strictObject({});

/** The action queue adds this field to a request, and the server applies each key once. */
export const IDEMPOTENCY_KEY_FIELD = 'idempotency_key';

/** The `details` of every expected callable error. Clients branch on `reason`, never on `message`. */
export const errorDetailsSchema = z.object({
  reason: z.string(),
  retry_after_seconds: z.number().optional(),
  remaining_attempts: z.number().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const SESSION_REVOKED_REASON = 'session_revoked';
