import {FAMILY_EVENTS, type FamilyEventKind} from '@porchlight/core/family/events';
import {alertSchema} from '@porchlight/core/schemas/alert';
import {familyLinkSchema, type FamilyLink} from '@porchlight/core/schemas/familyLink';
import {DAY_MS} from '@porchlight/core/time';
import {getAlertReference, writeAlert, type NewAlert} from '../shared/alerts';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument} from '../shared/documents';
import {RequestError} from '../shared/errors';
import type {MailContent} from '../shared/mailTemplate';
import {consumeRateLimit} from '../shared/rateLimit';
import {getActiveUser, sendNotice} from '../shared/users';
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

function createEventMail(kind: FamilyEventKind, {other_email}: FamilyLink): MailContent {
  const {title, advice} = FAMILY_EVENTS[kind];
  return {
    subject: title,
    heading: title,
    paragraphs: [`This is about ${other_email}.`, advice],
    warning: 'Use the phone number that you already have for them, never one from a message.',
  };
}

async function isWithinMailLimit(dependencies: Dependencies, subject: string): Promise<boolean> {
  try {
    await consumeRateLimit(dependencies, MAIL_LIMIT, subject);
    return true;
  } catch (error) {
    if (error instanceof RequestError) {
      return false;
    }
    throw error;
  }
}

/**
 * Alerts and mails `userId` once for `event`, and only while their copy of the link exists. Returns
 * false if the SMTP server refused the mail, which the next call for `event` then sends.
 */
export async function notifyUser(
  dependencies: Dependencies,
  {userId, linkId}: {userId: string; linkId: string},
  {kind, key = '', timeMs = 0}: FamilyEvent,
): Promise<boolean> {
  const {firestore} = dependencies;
  const {severity, title} = FAMILY_EVENTS[kind];
  const alert: NewAlert = {
    user_id: userId,
    source: 'family',
    eventKey: `${linkId}/${kind}/${key}`,
    ref_id: linkId,
    severity,
    title,
  };
  const alertReference = getAlertReference(firestore, alert);
  const recipient = await firestore.runTransaction(async transaction => {
    const [user, linkSnapshot, alertSnapshot] = await Promise.all([
      getActiveUser(dependencies, userId, transaction),
      transaction.get(getLinks(firestore, userId).doc(linkId)),
      transaction.get(alertReference),
    ]);
    const link = parseDocument(linkSnapshot, familyLinkSchema);
    const storedAlert = parseDocument(alertSnapshot, alertSchema);
    const isNew = !storedAlert || (storedAlert.read && timeMs > storedAlert.at);
    const isRetry = !isNew && alertSnapshot.get('has_mail_failed') === true;
    if (!user || !link || !(isNew || isRetry)) {
      return null;
    }
    if (isRetry) {
      transaction.update(alertReference, {has_mail_failed: false});
    } else {
      writeAlert(dependencies, transaction, alert);
    }
    return {user, link, isRetry};
  });
  const shouldMail =
    recipient?.link.state === 'active' &&
    (recipient.isRetry || (await isWithinMailLimit(dependencies, `${linkId}/${kind}`)));
  if (!shouldMail) {
    return true;
  }
  const mail = createEventMail(kind, recipient.link);
  const isSent = await sendNotice(dependencies, recipient.user, mail);
  if (!isSent) {
    await alertReference.update({has_mail_failed: true});
  }
  return isSent;
}

/** Notifies the other user of each of `links`. Returns false if any mail was refused. */
export async function notifyLinkedUsers(
  dependencies: Dependencies,
  links: FamilyLink[],
  event: FamilyEvent,
): Promise<boolean> {
  const results = await Promise.all(
    links.map(link =>
      notifyUser(dependencies, {userId: link.other_user_id, linkId: link.id}, event),
    ),
  );
  return results.every(Boolean);
}
