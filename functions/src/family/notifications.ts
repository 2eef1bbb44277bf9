import {FAMILY_EVENTS, type FamilyEventKind} from '@porchlight/core/family/events';
import {alertSchema} from '@porchlight/core/schemas/alert';
import {familyLinkSchema, type FamilyLink} from '@porchlight/core/schemas/familyLink';
import {DAY_MS} from '@porchlight/core/time';
import * as logger from 'firebase-functions/logger';
import {getAlertReference, writeAlert, type NewAlert} from '../shared/alerts';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument} from '../shared/documents';
import {getErrorCode, RequestError} from '../shared/errors';
import type {MailContent} from '../shared/mailTemplate';
import {sendNotice} from '../shared/notices';
import {consumeRateLimit} from '../shared/rateLimit';
import {getActiveUser} from '../shared/users';
import {waitForAll} from '../shared/waitForAll';
import {getLinks} from './documents';

/** Counted for each link and kind, so that a repeating warning cannot use up an urgent one's mail. */
export const MAIL_LIMIT = {name: 'family_mail', maxCount: 4, windowMs: DAY_MS};

export interface FamilyEvent {
  kind: FamilyEventKind;
  /** Events of one kind and key make one alert. Omitted for an event that a link has only once. */
  key?: string;
  /** With it, an event that is newer than its key's alert raises that alert again once it is read. */
  timeMs?: number;
}

interface Recipient {
  userId: string;
  linkId: string;
}

function createEventMail(kind: FamilyEventKind, {other_email}: FamilyLink): MailContent {
  const {title, advice} = FAMILY_EVENTS[kind];
  return {
    subject: title,
    heading: title,
    paragraphs: [`This is about ${other_email}.`, advice],
    warning: 'Use the phone number that you already have for them, never one from a message.',
  };
}

export function createEventAlert(
  {userId, linkId}: Recipient,
  {kind, key = ''}: FamilyEvent,
): NewAlert {
  const {severity, title} = FAMILY_EVENTS[kind];
  const eventKey = `${linkId}/${kind}/${key}`;
  return {user_id: userId, source: 'family', eventKey, ref_id: linkId, severity, title};
}

/** A failure to count admits the mail: its alert is saved, so a retry would not send it. */
async function isWithinMailLimit(dependencies: Dependencies, subject: string): Promise<boolean> {
  try {
    await consumeRateLimit(dependencies, MAIL_LIMIT, subject);
  } catch (error) {
    if (error instanceof RequestError) {
      return false;
    }
    logger.warn('family_mail_count_failed', {code: getErrorCode(error)});
  }
  return true;
}

/** Alerts and mails `recipient` once for `event`, and only while their copy of the link is active. */
export async function notifyUser(
  dependencies: Dependencies,
  recipient: Recipient,
  event: FamilyEvent,
): Promise<void> {
  const {firestore} = dependencies;
  const {userId, linkId} = recipient;
  const {kind, timeMs = 0} = event;
  const alert = createEventAlert(recipient, event);

  const alerted = await firestore.runTransaction(async transaction => {
    const [user, linkSnapshot, alertSnapshot] = await Promise.all([
      getActiveUser(dependencies, userId, transaction),
      transaction.get(getLinks(firestore, userId).doc(linkId)),
      transaction.get(getAlertReference(firestore, alert)),
    ]);
    const link = parseDocument(linkSnapshot, familyLinkSchema);
    const storedAlert = parseDocument(alertSnapshot, alertSchema);
    const isNew = !storedAlert || (storedAlert.read && timeMs > storedAlert.at);
    if (!user || link?.state !== 'active' || !isNew) {
      return null;
    }
    writeAlert(dependencies, transaction, alert);
    return {user, link};
  });

  if (alerted && (await isWithinMailLimit(dependencies, `${linkId}/${kind}`))) {
    await sendNotice(dependencies, alerted.user, createEventMail(kind, alerted.link));
  }
}

/** Notifies the other user of each of `links`. */
export function notifyLinkedUsers(
  dependencies: Dependencies,
  links: FamilyLink[],
  event: FamilyEvent,
): Promise<void> {
  return waitForAll(
    links.map(link =>
      notifyUser(dependencies, {userId: link.other_user_id, linkId: link.id}, event),
    ),
  );
}
