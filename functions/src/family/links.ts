import type {FamilyEventKind} from '@porchlight/core/family/events';
import {
  familyLinkSchema,
  isLinkExpired,
  type FamilyLink,
} from '@porchlight/core/schemas/familyLink';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument} from '../shared/documents';
import type {Caller} from '../shared/sessions';
import {getActiveUser} from '../shared/users';
import {waitForAll} from '../shared/waitForAll';
import {getLinkCopies, getLinks, writeLink} from './documents';
import {createFamilyError} from './errors';
import {notifyLinkedUsers, notifyUser} from './notifications';
import {readSummary} from './summaries';

interface LinkRequest {
  link_id: string;
}

/** Confirming an active link again changes nothing, so a request whose reply was lost can be repeated. */
export async function confirmLink(
  dependencies: Dependencies,
  {userId}: Caller,
  {link_id: linkId}: LinkRequest,
): Promise<Record<string, never>> {
  const {firestore, clock} = dependencies;
  const helperId = await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(getLinks(firestore, userId).doc(linkId));
    const link = parseDocument(snapshot, familyLinkSchema);
    if (link?.role !== 'protected' || isLinkExpired(link, clock.now())) {
      throw createFamilyError('request_not_found');
    }
    const [relative, helper, summary] = await Promise.all([
      getActiveUser(dependencies, userId, transaction),
      getActiveUser(dependencies, link.other_user_id, transaction),
      readSummary(dependencies, transaction, userId),
    ]);
    if (!relative || !helper) {
      throw createFamilyError('request_not_found');
    }
    const content = {id: linkId, created_at: link.created_at, relative, helper, summary};
    writeLink(firestore, transaction, content);
    return helper.id;
  });
  await waitForAll([
    notifyUser(dependencies, {userId: helperId, linkId}, {kind: 'linkConfirmed'}),
    notifyUser(dependencies, {userId, linkId}, {kind: 'helperAdded'}),
  ]);
  return {};
}

/** Notifies the other user of an active link, and then deletes both copies. */
export async function removeLink(
  dependencies: Dependencies,
  link: FamilyLink,
  helperEventKind: FamilyEventKind,
): Promise<void> {
  const {firestore} = dependencies;
  if (link.state === 'active') {
    const kind = link.role === 'protected' ? helperEventKind : 'helperUnlinked';
    await notifyLinkedUsers(dependencies, [link], {kind});
  }
  const batch = firestore.batch();
  getLinkCopies(firestore, link).forEach(reference => batch.delete(reference));
  await batch.commit();
}

export async function endLink(
  dependencies: Dependencies,
  {userId}: Caller,
  {link_id: linkId}: LinkRequest,
): Promise<Record<string, never>> {
  const snapshot = await getLinks(dependencies.firestore, userId).doc(linkId).get();
  const link = parseDocument(snapshot, familyLinkSchema);
  if (link) {
    await removeLink(dependencies, link, 'relativeUnlinked');
  }
  return {};
}
