import {randomUUID} from 'node:crypto';
import {INVITATION_LIFETIME_MINUTES} from '@porchlight/core/family/invitationCode';
import {MAX_HELPER_COUNT, MAX_RELATIVE_COUNT} from '@porchlight/core/schemas/familyLink';
import {MINUTE_MS} from '@porchlight/core/time';
import {createTestDependencies} from '../../dev/testing/dependencies';
import {createTestUser} from '../../dev/testing/users';
import {writeLink} from '../../functions/src/family/documents';
import {captureScreen} from '../support/captureScreen';
import {enterInvitation, createInvitation, openFamily} from '../support/family';
import {expect, test} from '../support/fixtures';

test('inviting a helper', async ({phone}) => {
  await phone.signIn();
  await openFamily(phone);
  await captureScreen(phone, 'family-empty');
  await phone.getButton('Invite a helper').click();
  await captureScreen(phone, 'family-invite');
  const code = await createInvitation(phone);
  await captureScreen(phone, 'family-invitation');
  await phone.panel.getByLabel('Code on the phone’s screen').fill(code);
  await phone.pressControl('A sample helper enters it');
  await expect(phone.getHeading('Confirm your helper')).toBeVisible();
  await captureScreen(phone, 'family-confirm');
  await phone.getButton('Yes, I know this person').click();
  await expect(phone.getText('App Security is on')).toBeVisible();
  await captureScreen(phone, 'family-helper', {height: 1500});
  await phone.getButton('Remove this helper').click();
  await captureScreen(phone, 'family-end');
  await phone.getButton('Yes, remove them').click();
  await expect(phone.getHeading('Sharing has stopped')).toBeVisible();
  await captureScreen(phone, 'family-ended');
});

test('an invitation runs out', async ({phone}) => {
  await phone.signIn();
  await openFamily(phone);
  await phone.getButton('Invite a helper').click();
  await createInvitation(phone);
  await phone.page.clock.setSystemTime(Date.now() + INVITATION_LIFETIME_MINUTES * MINUTE_MS);
  await expect(phone.getHeading('This invitation has run out')).toBeVisible();
  await captureScreen(phone, 'family-invitation-expired');
});

test('helping a relative', async ({phone}) => {
  await phone.openSampleAccount();
  await captureScreen(phone, 'family-home', {height: 1500});
  await openFamily(phone);
  await phone.getButton(/^You help walter/).click();
  await phone.getButton(/Add their name and number/).click();
  await phone.getField('What you call them').fill('Walter');
  await phone.getField('Phone number').fill('020 7946 0123');
  await captureScreen(phone, 'family-contact');
  await phone.getButton('Save').click();
  await phone.pressControl('Relative installs a remote app');
  await expect(phone.getHeading('At risk')).toBeVisible();
  await expect(phone.getText('Tap to see more')).not.toBeInViewport();
  await captureScreen(phone, 'family-relative-at-risk', {height: 1100});
  await phone.pressControl('Relative is protected again');
  await expect(phone.getHeading('Protected')).toBeVisible();
  await phone.pressControl('Relative is silent for 3 days');
  await expect(phone.getHeading('No contact')).toBeVisible();
  await expect(phone.getText(/Porchlight may have been removed/)).toBeVisible();
  await expect(phone.getText('Tap to see more')).not.toBeInViewport();
  await captureScreen(phone, 'family-relative-no-contact', {height: 1200});
  await phone.getButton('Back').click();

  await phone.getButton('Enter an invitation').click();
  await enterInvitation(phone, '0000 0000');
  await expect(phone.getText(/^That code is wrong/)).toBeVisible();
  await captureScreen(phone, 'family-join-refused');
  await phone.getButton('Scan their code').click();
  await expect(phone.app.getByRole('img', {name: 'Camera view'})).toBeVisible();
  await captureScreen(phone, 'family-scan');
  await phone.pressControl('A sample relative invites you');
  await phone.getButton('Ask to be their helper').click();
  await expect(phone.getHeading('Waiting for your relative')).toBeVisible();
  await captureScreen(phone, 'family-waiting');
  await phone.getButton('Back').click();
  await captureScreen(phone, 'family-links');
  await phone.getButton('Back').click();
  await phone.getHeading('Porchlight').scrollIntoViewIfNeeded();
  await expect(phone.getHeading('Protected')).toBeVisible();
  await captureScreen(phone, 'family-home-concern');
});

test('a full family', async ({phone}) => {
  const {userId, email} = await createTestUser();
  const {firestore} = createTestDependencies();
  const user = {id: userId, email};
  const createMembers = (role: string, length: number) =>
    Array.from({length}, (_, index) => ({
      id: randomUUID(),
      email: `${role}${index + 1}@mail.example`,
    }));
  const pairs = [
    ...createMembers('helper', MAX_HELPER_COUNT).map(helper => ({helper, relative: user})),
    ...createMembers('relative', MAX_RELATIVE_COUNT).map(relative => ({helper: user, relative})),
  ];
  const summary = {status: 'protected', protections: {}, last_contact_at: Date.now()} as const;
  await firestore.runTransaction(async transaction => {
    for (const pair of pairs) {
      writeLink(firestore, transaction, {
        ...pair,
        id: randomUUID(),
        created_at: Date.now(),
        summary,
      });
    }
  });
  await phone.signIn(email);
  await phone.openTab('Settings');
  await phone.getButton(/^Family helpers/).click();
  await expect(phone.getText(/To add another, stop helping one/)).toBeVisible();
  await captureScreen(phone, 'family-limits', {height: 1400});
});
