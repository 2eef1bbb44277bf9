import {idSchema, timestampSchema} from '@porchlight/core/schemas/fields';
import {z} from 'zod';
import {logFailure} from '../../services/log';
import type {Session} from '../../services/session';
import {defineStoredValue} from '../../services/storage';
import {isMailError} from './providers/mailError';
import {markTargetSchema, messageMarksSchema} from './scanning/messageMarks';
import {scanStateSchema} from './scanning/scanState';
import {discardAccessToken, getProviderAdapter} from './clients';
import {getCredentialStore, type MailCredential} from './credentials';

const storedScanStateSchema = scanStateSchema.extend({mailboxCreatedAt: timestampSchema});

/** By mailbox id. */
export const getScanStates = defineStoredValue<
  Record<string, z.infer<typeof storedScanStateSchema>>
>({
  key: 'mail_scan_states',
  version: 1,
  schema: z.record(z.string(), storedScanStateSchema),
  initialValue: {},
});

const markRecordSchema = markTargetSchema.extend({
  mailbox_id: idSchema,
  trackedAt: timestampSchema,
  appliedMarks: messageMarksSchema.optional(),
});
export type MarkRecord = z.infer<typeof markRecordSchema>;

/** By finding id: the latest known verdict, and what has been done about it in the mailbox. */
export const getMarkRecords = defineStoredValue<Record<string, MarkRecord>>({
  key: 'mail_mark_records',
  version: 1,
  schema: z.record(z.string(), markRecordSchema),
  initialValue: {},
});

export function filterRecord<Value>(
  record: Record<string, Value>,
  predicate: (value: NoInfer<Value>, key: string) => boolean,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key, value]) => predicate(value, key)));
}

/** Rejects only when the provider was not reached. A refusal would repeat, so it is just logged. */
export async function revokeCredential(
  session: Session,
  credential: MailCredential,
): Promise<void> {
  try {
    await getProviderAdapter(session, credential.provider).authorizer.revokeGrant(credential);
  } catch (error) {
    if (isMailError(error, 'network', 'timeout')) {
      throw error;
    }
    logFailure('mail_grant_revocation_failed', error);
  }
}

/** Removes everything that this phone keeps about `mailboxId`, its credential last. */
export async function deleteLocalMailboxData(session: Session, mailboxId: string): Promise<void> {
  const isOtherKey = (_value: unknown, key: string): boolean => key !== mailboxId;
  await getScanStates(session).update(states => filterRecord(states, isOtherKey));
  await getMarkRecords(session).update(records =>
    filterRecord(records, record => record.mailbox_id !== mailboxId),
  );
  await getCredentialStore(session).update(credentials => {
    discardAccessToken(session, mailboxId);
    return filterRecord(credentials, isOtherKey);
  });
}
