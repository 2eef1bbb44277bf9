import {familySummarySchema} from '@porchlight/core/schemas/familyLink';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import {createSignedInClient} from '../../../../dev/testing/clients';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {createFamily} from './fixtures';

let relative, helper, request;

beforeAll(async () => {
  ({relative, helper, request} = await createFamily(
    createTestDependencies(),
    createSignedInClient,
  ));
});

const expectDenied = operation =>
  expect(operation).rejects.toMatchObject({code: 'permission-denied'});

function getLinkReference(client, owner, linkId = request.link_id) {
  return doc(client.firestore, 'users', owner.userId, 'family_links', linkId);
}

describe('a helper', () => {
  it('reads the summary in their own copy of the link', async () => {
    const link = (await getDoc(getLinkReference(helper, helper))).data();

    expect(familySummarySchema.parse(link.summary).status).toBe('attention');
  });

  it('cannot read the relative’s user document', async () => {
    await expectDenied(getDoc(doc(helper.firestore, 'users', relative.userId)));
  });

  it.each([
    'devices',
    'alerts',
    'mailboxes',
    'email_findings',
    'aliases',
    'monitored_emails',
    'breaches',
    'vpn_peers',
    'family_links',
    'family_reports',
    'sessions',
  ])('cannot read the relative’s %s', async name => {
    await expectDenied(getDocs(collection(helper.firestore, 'users', relative.userId, name)));
    await expectDenied(getDocs(collectionGroup(helper.firestore, name)));
  });

  it('cannot write the relative’s documents', async () => {
    const device = doc(helper.firestore, 'users', relative.userId, 'devices', relative.deviceId);

    await expectDenied(updateDoc(device, {safe_mode_on: true}));
    await expectDenied(deleteDoc(getLinkReference(helper, relative)));
  });
});

describe('nobody', () => {
  it('can create a link, under their own path or another’s', async () => {
    const link = (await getDoc(getLinkReference(helper, helper))).data();

    await expectDenied(setDoc(getLinkReference(helper, helper, 'new'), {...link, id: 'new'}));
    await expectDenied(setDoc(getLinkReference(helper, relative, 'new'), {...link, id: 'new'}));
  });

  it.each([{role: 'helper'}, {state: 'pending'}, {other_user_id: 'other'}, {summary: null}])(
    'can change their own link with %j',
    async fields => {
      await expectDenied(updateDoc(getLinkReference(relative, relative), fields));
    },
  );

  it('can delete their copy, which would end a link without notice', async () => {
    await expectDenied(deleteDoc(getLinkReference(relative, relative)));
  });

  it('can list or create invitations', async () => {
    const invitations = collection(helper.firestore, 'family_invitations');

    await expectDenied(getDocs(invitations));
    await expectDenied(setDoc(doc(invitations, 'code'), {user_id: relative.userId}));
  });
});
