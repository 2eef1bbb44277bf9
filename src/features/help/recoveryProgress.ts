import {z} from 'zod';
import {defineStoredValue} from '../../services/storage';
import {exposureSchema} from './recoveryPlan';

const recoveryProgressSchema = z.object({
  exposures: z.array(exposureSchema),
  completed_step_ids: z.array(z.string()),
});

/** Null until the user starts a checklist. It never leaves the phone. */
export const getRecoveryProgress = defineStoredValue({
  key: 'recovery_progress',
  version: 1,
  schema: recoveryProgressSchema.nullable(),
  initialValue: null,
});

export function setMembership<Item>(items: readonly Item[], item: Item, isMember: boolean): Item[] {
  const otherItems = items.filter(other => other !== item);
  return isMember ? [...otherItems, item] : otherItems;
}
