import {createTestUser} from '../../../../dev/testing/users';
import {readUserCollection} from '../../../__tests__/fixtures';
import {acceptInvitation, createInvitation} from '../invitations';
import {confirmLink} from '../links';

export async function requestLink(dependencies, relative, helper) {
  return acceptInvitation(dependencies, helper, await createInvitation(dependencies, relative));
}

/** Returns two users with an active link. `dependencies.sentMail` starts empty. */
export async function createFamily(dependencies, createUser = createTestUser) {
  const [relative, helper] = await Promise.all([createUser(), createUser()]);
  const request = await requestLink(dependencies, relative, helper);
  await confirmLink(dependencies, relative, request);
  dependencies.sentMail.length = 0;
  return {relative, helper, request};
}

export async function readWarningTitles(dependencies, user) {
  const alerts = await readUserCollection(dependencies, user, 'alerts');
  return alerts.filter(({severity}) => severity !== 'info').map(({title}) => title);
}
