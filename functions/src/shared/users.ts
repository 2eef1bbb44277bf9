import {userSchema, type User} from '@porchlight/core/schemas/user';
import type {Transaction} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type {Dependencies} from './dependencies';
import {getUserReference, parseDocument} from './documents';
import {getErrorCode} from './errors';
import {renderMail, type MailContent} from './mailTemplate';

/**
 * Returns the user, or null once deletion has been requested. Work that writes for a user reads this
 * in its `transaction`, so that it cannot recreate data of a deleted account.
 */
export async function getActiveUser(
  {firestore}: Dependencies,
  userId: string,
  transaction?: Transaction,
): Promise<User | null> {
  const reference = getUserReference(firestore, userId);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  const user = parseDocument(snapshot, userSchema);
  return user?.deletion_requested_at === null ? user : null;
}

/**
 * Mails `user` about a change that is already saved. Returns whether the SMTP server accepted the
 * mail; a failure is logged and not thrown, because it must not report that change as failed.
 */
export async function sendNotice(
  {mailer}: Dependencies,
  user: Pick<User, 'id' | 'email'>,
  content: MailContent,
): Promise<boolean> {
  try {
    await mailer.send({to: user.email, ...renderMail(content)});
    return true;
  } catch (error) {
    logger.error('notice_delivery_failed', {userId: user.id, code: getErrorCode(error)});
    return false;
  }
}
