import {idSchema, timestampSchema} from '@porchlight/core/schemas/fields';
import {userSchema, type User} from '@porchlight/core/schemas/user';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import type {Dependencies} from './dependencies';
import {getUserReference, parseDocument} from './documents';
import {getErrorCode} from './errors';
import {mailContentSchema, renderMail, type MailContent} from './mailTemplate';

/** The task holds the content, so that a notice also survives an outage of Firestore. */
export const noticeQueue = {
  name: 'resendNotice',
  payloadSchema: z.object({
    user_id: idSchema,
    queued_at: timestampSchema,
    content: mailContentSchema,
  }),
};

/**
 * Mails `user` about a change that is already saved, and queues the mail if the SMTP server fails.
 * Returns false if the queue fails too. It never throws, which would report the change as failed.
 */
export async function sendNotice(
  {mailer, tasks, clock}: Dependencies,
  user: Pick<User, 'id' | 'email'>,
  content: MailContent,
): Promise<boolean> {
  // Read before the attempt, because deletion can be requested while the SMTP server times out.
  const payload = {user_id: user.id, queued_at: clock.now(), content};
  try {
    await mailer.send({to: user.email, ...renderMail(content)}).catch((error: unknown) => {
      logger.warn('notice_deferred', {userId: user.id, code: getErrorCode(error)});
      return tasks.enqueue(noticeQueue, payload);
    });
    return true;
  } catch (error) {
    logger.error('notice_delivery_failed', {userId: user.id, code: getErrorCode(error)});
    return false;
  }
}

/** Drops a notice from before a deletion request, whose own notice promises to be the last. */
export async function sendQueuedNotice(
  {firestore, mailer}: Dependencies,
  {user_id, queued_at, content}: z.infer<typeof noticeQueue.payloadSchema>,
): Promise<void> {
  const user = parseDocument(await getUserReference(firestore, user_id).get(), userSchema);
  if (!user || queued_at < (user.deletion_requested_at ?? 0)) {
    return;
  }
  await mailer.send({to: user.email, ...renderMail(content)}).catch((error: unknown) => {
    // The platform logs what a task throws, and an SMTP error can quote the address.
    throw new Error(`The SMTP server failed with code ${getErrorCode(error)}`);
  });
}
