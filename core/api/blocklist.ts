import {z} from 'zod';
import {defineCallable} from './callable';

export const cloudBucketSchema = z.object({
  /** The full SHA-256 of each key in hex, with its value (see core/blocklist/entry.ts). */
  entries: z.array(z.object({hash: z.string().length(64), value: z.int().min(1).max(15)})),
  cache_seconds: z.int().nonnegative(),
});
export type CloudBucket = z.infer<typeof cloudBucketSchema>;

/** `prefix` is the first 2 bytes, in hex, of the SHA-256 of a registrable domain. */
export const checkUrlCallable = defineCallable({
  name: 'checkUrl',
  requestSchema: z.strictObject({prefix: z.string().regex(/^[\da-f]{4}$/)}),
  responseSchema: cloudBucketSchema,
});

/** A GET with `If-None-Match` answers 304, a delta from that list, or the whole list. */
export const BLOCKLIST_FUNCTION_NAME = 'blocklist';
