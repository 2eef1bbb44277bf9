import {INVITATION_LIFETIME_MINUTES} from '@porchlight/core/family/invitationCode';
import {
  CONFIRMATION_TIMEOUT_MS,
  MAX_HELPER_COUNT,
  MAX_RELATIVE_COUNT,
} from '@porchlight/core/schemas/familyLink';
import {MINUTE_MS} from '@porchlight/core/time';
import {createTestDependencies, isolateDatabase} from '../../../../dev/testing/dependencies';
import {createTestUser} from '../../../../dev/testing/users';
import {readUserCollection} from '../../../__tests__/fixtures';
import {queryUserInvitations} from '../documents';
import {acceptInvitation, ATTEMPT_LIMIT, createInvitation, CREATION_LIMIT} from '../invitations';
import {confirmLink, endLink} from '../links';
import {requestLink} from './fixtures';

isolateDatabase();

let dependencies, relative, helper;

beforeEach(async () => {
  dependencies = createTestDependencies();
  [relative, helper] = await Promise.all([createTestUser(), createTestUser()]);
});

const expectRefusal = (request, reason) =>
  expect(request).rejects.toMatchObject({details: {reason}});
const readLinks = user => readUserCollection(dependencies, user, 'family_links');

describe('an invitation', () => {
  it('fails once it has expired', async () => {
    const invitation = await createInvitation(dependencies, relative);

    dependencies.clock.advance(INVITATION_LIFETIME_MINUTES * MINUTE_MS);

    await expectRefusal(acceptInvitation(dependencies, helper, invitation), 'invitation_invalid');
  });

  it('fails when it is reused', async () => {
    const invitation = await createInvitation(dependencies, relative);
    await acceptInvitation(dependencies, helper, invitation);

    const request = acceptInvitation(dependencies, await createTestUser(), invitation);

    await expectRefusal(request, 'invitation_invalid');
  });

  it('admits one of two concurrent users', async () => {
    const invitation = await createInvitation(dependencies, relative);
    const users = [helper, await createTestUser()];

    await Promise.allSettled(users.map(user => acceptInvitation(dependencies, user, invitation)));

    expect(await readLinks(relative)).toHaveLength(1);
  });

  it('fails when it is guessed, and too many guesses also lock out the right code', async () => {
    const invitation = await createInvitation(dependencies, relative);

    for (let index = 0; index < ATTEMPT_LIMIT.maxCount; index++) {
      const request = acceptInvitation(dependencies, helper, {code: `0000000${index}`});
      await expectRefusal(request, 'invitation_invalid');
    }

    await expectRefusal(acceptInvitation(dependencies, helper, invitation), 'rate_limited');
  });

  it('fails after a newer one was made', async () => {
    const invitation = await createInvitation(dependencies, relative);

    await createInvitation(dependencies, relative);

    await expectRefusal(acceptInvitation(dependencies, helper, invitation), 'invitation_invalid');
  });

  it('is rate-limited', async () => {
    for (let index = 0; index < CREATION_LIMIT.maxCount; index++) {
      await createInvitation(dependencies, relative);
    }

    await expectRefusal(createInvitation(dependencies, relative), 'rate_limited');
  });

  it('is stored without its code', async () => {
    const {code} = await createInvitation(dependencies, relative);

    const [stored] = (await queryUserInvitations(dependencies.firestore, relative.userId).get())
      .docs;

    expect(stored.id + JSON.stringify(stored.data())).not.toContain(code);
  });

  it('fails for its own maker', async () => {
    await expectRefusal(requestLink(dependencies, relative, relative), 'own_invitation');
  });

  it('fails for a user who is already linked', async () => {
    await requestLink(dependencies, relative, helper);

    await expectRefusal(requestLink(dependencies, relative, helper), 'already_linked');
  });

  it('is refused past the helper limit', async () => {
    for (let index = 0; index < MAX_HELPER_COUNT; index++) {
      await requestLink(dependencies, relative, await createTestUser());
    }

    await expectRefusal(createInvitation(dependencies, relative), 'helper_limit');
  });

  it('is refused past the relative limit', async () => {
    for (let index = 0; index < MAX_RELATIVE_COUNT; index++) {
      await requestLink(dependencies, await createTestUser(), helper);
    }

    await expectRefusal(requestLink(dependencies, relative, helper), 'relative_limit');
  });

  it('keeps the relative limit under concurrent requests', async () => {
    for (let index = 1; index < MAX_RELATIVE_COUNT; index++) {
      await requestLink(dependencies, await createTestUser(), helper);
    }
    const relatives = [relative, await createTestUser()];
    const invitations = await Promise.all(
      relatives.map(user => createInvitation(dependencies, user)),
    );

    await Promise.allSettled(
      invitations.map(invitation => acceptInvitation(dependencies, helper, invitation)),
    );

    expect(await readLinks(helper)).toHaveLength(MAX_RELATIVE_COUNT);
  });
});

describe('a pending link', () => {
  it('shows the helper neither a summary nor an address', async () => {
    await requestLink(dependencies, relative, helper);

    expect(await readLinks(helper)).toMatchObject([{summary: null, other_email: null}]);
    expect(await readLinks(relative)).toMatchObject([{other_email: helper.email}]);
  });

  it('cannot be confirmed by the helper', async () => {
    const request = await requestLink(dependencies, relative, helper);

    await expectRefusal(confirmLink(dependencies, helper, request), 'request_not_found');
  });

  it('cannot be confirmed once it has expired', async () => {
    const request = await requestLink(dependencies, relative, helper);

    dependencies.clock.advance(CONFIRMATION_TIMEOUT_MS);

    await expectRefusal(confirmLink(dependencies, relative, request), 'request_not_found');
  });

  it('is declined without a mail that would name the relative', async () => {
    await endLink(dependencies, relative, await requestLink(dependencies, relative, helper));

    expect(await readLinks(helper)).toEqual([]);
    expect(dependencies.sentMail).toEqual([]);
  });
});
