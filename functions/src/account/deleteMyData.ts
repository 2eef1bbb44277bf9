import {idSchema} from '@porchlight/core/schemas/fields';
import {HOUR_MS} from '@porchlight/core/time';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import type {Dependencies} from '../shared/dependencies';
import {readPages} from '../shared/documents';
import {getErrorCode} from '../shared/errors';
import type {MailContent} from '../shared/mailTemplate';
import {sendNotice} from '../shared/notices';
import type {Caller} from '../shared/sessions';
import {getActiveUser} from '../shared/users';
import {getDeletionJobs, markAccountDeleted, stopAccount} from './deletion';

/** Longer than any function runs, so that no request in flight writes after the erasure. */
const ERASURE_DELAY_MS = HOUR_MS;
const JOBS_PER_PAGE = 100;

const DELETION_MAIL: MailContent = {
  subject: 'Your Porchlight data is being deleted',
  heading: 'Your data is being deleted',
  paragraphs: [
    'Your phones are signed out. Your aliases, leak checks and VPN have stopped.',
    'Everything that our servers hold about you will be erased within 30 days, usually today. This is the last email from us about this account.',
    'You can sign in again at any time. That starts a new, empty account.',
  ],
};

export const erasureQueue = {
  name: 'eraseDeletedAccount',
  payloadSchema: z.object({user_id: idSchema}),
};

export async function requestDeletion(
  dependencies: Dependencies,
  {userId}: Caller,
): Promise<Record<string, never>> {
  const user = await getActiveUser(dependencies, userId);
  await markAccountDeleted(dependencies, userId);
  try {
    await stopAccount(dependencies, userId);
  } catch (error) {
    // The caller's session is gone, so it cannot retry. The task repeats stopAccount until it works.
    logger.error('stop_account_failed', {userId, code: getErrorCode(error)});
    await dependencies.tasks.enqueue(erasureQueue, {user_id: userId});
  }
  if (user) {
    await sendNotice(dependencies, user, DELETION_MAIL);
  }
  return {};
}

/** A job's record stays until its erasure succeeds, so every run enqueues the unfinished ones again. */
export async function enqueueErasures({firestore, clock, tasks}: Dependencies): Promise<void> {
  const latestRequestTime = clock.now() - ERASURE_DELAY_MS;
  const dueJobs = getDeletionJobs(firestore).where('requested_at', '<=', latestRequestTime);
  for await (const page of readPages(dueJobs, JOBS_PER_PAGE)) {
    await Promise.all(page.map(job => tasks.enqueue(erasureQueue, {user_id: job.id})));
  }
}
