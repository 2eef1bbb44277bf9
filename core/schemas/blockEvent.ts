import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';

export const blockCategorySchema = z.enum([
  'phishing',
  'scam',
  'fake_bank',
  'malware',
  'download',
  'adult',
]);
export type BlockCategory = z.infer<typeof blockCategorySchema>;

/** Stored only on the phone. `origin` is the stage of the filter that decided the block. */
export const blockEventSchema = z.object({
  id: idSchema,
  device_id: idSchema,
  domain: z.string(),
  category: blockCategorySchema,
  action: z.enum(['blocked', 'overridden']),
  origin: z.enum(['list', 'signals', 'cloud']),
  at: timestampSchema,
});
export type BlockEvent = z.infer<typeof blockEventSchema>;
