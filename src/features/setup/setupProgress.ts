import {z} from 'zod';
import {defineStoredValue} from '../../services/storage';

export const SETUP_STEPS = [
  'phone_owner',
  'safe_mode',
  'notifications',
  'mailbox',
  'breach_check',
  'trusted_person',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

const progressSchema = z.object({
  /** `summary` follows the last step. */
  step: z.enum([...SETUP_STEPS, 'summary']),
  phone_owner: z.enum(['self', 'relative']).nullable(),
  is_finished: z.boolean(),
});
export type SetupProgress = z.infer<typeof progressSchema>;

/** Whether a step is done is never stored: it is read from the feature itself. */
export const getSetupProgress = defineStoredValue<SetupProgress>({
  key: 'setup_progress',
  version: 1,
  schema: progressSchema,
  initialValue: {step: 'phone_owner', phone_owner: null, is_finished: false},
});

/** "Step 2 of 6" */
export function describeStepPosition(step: SetupStep): string {
  return `Step ${SETUP_STEPS.indexOf(step) + 1} of ${SETUP_STEPS.length}`;
}
