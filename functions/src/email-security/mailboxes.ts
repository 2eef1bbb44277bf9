import type {MailboxErrorReason} from '@porchlight/core/api/emailSecurity';
import {emailFindingSchema} from '@porchlight/core/schemas/emailFinding';
import {mailboxSchema, MAX_MAILBOX_COUNT, type Mailbox} from '@porchlight/core/schemas/mailbox';
import {getAlertReference} from '../shared/alerts';
import type {Dependencies} from '../shared/dependencies';
import {deleteDocuments, getUserCollection, readDocuments} from '../shared/documents';
import {RequestError} from '../shared/errors';
import type {Caller} from '../shared/sessions';
import {createExpiryAlert, createFindingAlert} from './alerts';
import {deriveId, getFindings, getMailboxes} from './documents';

export function saveMailbox(
  {firestore, clock}: Dependencies,
  {userId, deviceId}: Caller,
  {provider, address}: Pick<Mailbox, 'provider' | 'address'>,
): Promise<{mailbox: Mailbox}> {
  const collection = getMailboxes(firestore, userId);
  const id = deriveId('mailbox', userId, provider, address);
  return firestore.runTransaction(async transaction => {
    const {docs} = await transaction.get(collection);
    const previous = docs.map(doc => mailboxSchema.parse(doc.data())).find(item => item.id === id);
    if (!previous && docs.length >= MAX_MAILBOX_COUNT) {
      throw new RequestError(
        'resource-exhausted',
        `A user has at most ${MAX_MAILBOX_COUNT} mailboxes`,
        {
          reason: 'mailbox_limit' satisfies MailboxErrorReason,
        },
      );
    }
    const expiryAlert =
      previous &&
      (await transaction.get(getAlertReference(firestore, createExpiryAlert(previous))));
    if (expiryAlert?.exists) {
      transaction.update(expiryAlert.ref, {read: true});
    }
    const mailbox: Mailbox = {
      id,
      user_id: userId,
      device_id: deviceId,
      address,
      provider,
      status: 'connected',
      last_scanned_at: previous?.last_scanned_at ?? null,
      connected_at: clock.now(),
      created_at: previous?.created_at ?? clock.now(),
    };
    transaction.set(collection.doc(id), mailbox, {merge: true});
    return {mailbox};
  });
}

export async function deleteMailbox(
  {firestore}: Dependencies,
  {userId}: Caller,
  {mailbox_id: mailboxId}: {mailbox_id: string},
): Promise<Record<string, never>> {
  // The mailbox goes first, so that a scan in progress can add nothing.
  await getMailboxes(firestore, userId).doc(mailboxId).delete();
  const findingsQuery = getFindings(firestore, userId).where('mailbox_id', '==', mailboxId);
  const findings = await readDocuments(findingsQuery, emailFindingSchema);
  await Promise.all(
    findings.map(finding =>
      getAlertReference(firestore, createFindingAlert(userId, finding)).delete(),
    ),
  );
  await deleteDocuments(findingsQuery);
  await deleteDocuments(
    getUserCollection(firestore, userId, 'alerts').where('ref_id', '==', mailboxId),
  );
  return {};
}
