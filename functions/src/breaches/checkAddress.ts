import {
  monitoredEmailSchema,
  type Breach,
  type MonitoredEmail,
} from '@porchlight/core/schemas/breach';
import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {writeAlert} from '../shared/alerts';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument, updateIfPresent} from '../shared/documents';
import {sendNotice} from '../shared/notices';
import {getActiveUser} from '../shared/users';
import {getBreachCards, getMonitoredEmails} from './documents';
import type {CatalogEntry, Corpus} from './corpus';
import {createBreachMail} from './mails';

function writeCardAndAlert(
  dependencies: Dependencies,
  transaction: Transaction,
  email: MonitoredEmail,
  {id, name, breach_date, data_classes, is_sensitive}: CatalogEntry,
): void {
  const card: Breach = {
    id: `${email.id}-${id}`,
    monitored_email_id: email.id,
    name,
    breach_date,
    data_classes,
    resolved: false,
    found_at: dependencies.clock.now(),
  };
  transaction.set(getBreachCards(dependencies.firestore, email.user_id).doc(card.id), card);
  writeAlert(dependencies, transaction, {
    user_id: email.user_id,
    source: 'breach',
    eventKey: card.id,
    severity: 'critical',
    title: `Your email was in ${is_sensitive ? 'a' : `the ${name}`} data leak`,
    ref_id: card.id,
  });
}

/** Of concurrent runs, only the one whose transaction adds a breach alerts and mails about it. */
async function reportBreaches(
  dependencies: Dependencies,
  email: MonitoredEmail,
  candidates: CatalogEntry[],
): Promise<number> {
  const {firestore} = dependencies;
  const reference = getMonitoredEmails(firestore, email.user_id).doc(email.id);
  const report = await firestore.runTransaction(async transaction => {
    const user = await getActiveUser(dependencies, email.user_id, transaction);
    const current = parseDocument(await transaction.get(reference), monitoredEmailSchema);
    if (!user || !current?.verified) {
      return null;
    }
    const added = candidates.filter(({id}) => !current.known_breach_ids.includes(id));
    const unmailed = candidates.filter(({id}) => current.unmailed_breach_ids.includes(id));
    added.forEach(breach => writeCardAndAlert(dependencies, transaction, email, breach));
    transaction.update(reference, {
      known_breach_ids: [...current.known_breach_ids, ...added.map(({id}) => id)],
      unmailed_breach_ids: [],
    });
    return {user, addedCount: added.length, breachesToMail: [...added, ...unmailed]};
  });
  if (!report || report.breachesToMail.length === 0) {
    return 0;
  }

  const {user, addedCount, breachesToMail} = report;
  if (!(await sendNotice(dependencies, user, createBreachMail(email.address, breachesToMail)))) {
    const unmailedIds = FieldValue.arrayUnion(...breachesToMail.map(({id}) => id));
    await updateIfPresent(reference, {unmailed_breach_ids: unmailedIds});
  }
  return addedCount;
}

/** Checks a verified address and returns how many breaches are new. Without any, it costs one read. */
export async function checkAddress(
  dependencies: Dependencies,
  corpus: Corpus,
  email: MonitoredEmail,
): Promise<number> {
  const listedIds = await corpus.findBreachIds(email.address);
  const candidates = await corpus.getPublishedBreaches([
    ...listedIds.filter(id => !email.known_breach_ids.includes(id)),
    ...email.unmailed_breach_ids,
  ]);
  const newCount =
    candidates.length > 0 ? await reportBreaches(dependencies, email, candidates) : 0;
  // Written last, so that the app never shows a finished check before its cards.
  await updateIfPresent(getMonitoredEmails(dependencies.firestore, email.user_id).doc(email.id), {
    last_checked_at: dependencies.clock.now(),
    checked_breach_count: corpus.breachCount,
  });
  return newCount;
}
