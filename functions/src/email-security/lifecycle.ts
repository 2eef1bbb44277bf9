import type {AccountLifecycle} from '../shared/accountLifecycle';
import {getMailboxes} from './documents';

export const emailSecurityLifecycle: AccountLifecycle = {
  /** The phone deletes its tokens at sign-out, so nothing scans its mailboxes any more. */
  async onDeviceSignedOut({firestore}, {userId, deviceId}) {
    const query = getMailboxes(firestore, userId).where('device_id', '==', deviceId);
    await firestore.runTransaction(async transaction => {
      const {docs} = await transaction.get(query);
      docs.forEach(({ref}) => transaction.update(ref, {status: 'revoked'}));
    });
  },
};
