import {z} from 'zod';
import {defineStoredValue} from '../../services/storage';

const appearanceSchema = z.object({
  color_scheme: z.enum(['system', 'light', 'dark']),
  /** The smallest text scale. The phone's own setting applies when it is larger. */
  text_scale: z.number().min(1).max(2),
});
export type Appearance = z.infer<typeof appearanceSchema>;

export const getAppearance = defineStoredValue<Appearance>({
  key: 'appearance',
  version: 1,
  schema: appearanceSchema,
  initialValue: {color_scheme: 'system', text_scale: 1},
});
