import type {AccountLifecycle} from '../shared/accountLifecycle';
import {deleteDocuments, getUserCollection} from '../shared/documents';
import {getActiveUser} from '../shared/users';
import {waitForAll} from '../shared/waitForAll';
import {getStatusReports, queryUserInvitations, readLinks} from './documents';
import {removeLink} from './links';
import {createWindowedEvent, publishChange} from './relativeEvents';

export const familyLifecycle: AccountLifecycle = {
  async onDeviceSignedOut(dependencies, {userId, deviceId}) {
    const {firestore, clock} = dependencies;
    const [user, device] = await Promise.all([
      getActiveUser(dependencies, userId),
      getUserCollection(firestore, userId, 'devices').doc(deviceId).get(),
      getStatusReports(firestore, userId).doc(deviceId).delete(),
    ]);
    // A deletion signs out every phone, and has an event of its own.
    if (user && device.exists) {
      const event = createWindowedEvent('signedOut', clock.now());
      await publishChange(dependencies, userId, event);
    }
  },
  async onDeletionRequested(dependencies, userId) {
    const links = await readLinks(dependencies.firestore, userId);
    await waitForAll([
      deleteDocuments(queryUserInvitations(dependencies.firestore, userId)),
      ...links.map(link => removeLink(dependencies, link, 'relativeDeleted')),
    ]);
  },
  async onExport({firestore}, userId) {
    const {docs} = await getStatusReports(firestore, userId).get();
    return {family_reports: docs.map(report => ({device_id: report.id, ...report.data()}))};
  },
};
