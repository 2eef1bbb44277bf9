import {HOUR_MS} from '@porchlight/core/time';
import {
  createTestServices,
  openTestSession,
  seedCachedQuery,
} from '../../../__tests__/support/createTestServices';
import {GOOGLE_NETWORK_ERROR_CODE} from '../../../native/mailConsent';
import {clearMailCredentials, disconnectionHandler} from '../actions';
import {getCredentialStore} from '../credentials';
import {getMailboxesQuery} from '../queries';
import {getScanner} from '../scanning/scanner';
import {createMailbox} from './fixtures';

/** Opens a session that holds a Gmail grant for mailbox-1, while the server lists `mailboxes`. */
async function openSessionWithGrant(mailboxes, grantAgeMs = HOUR_MS) {
  const services = createTestServices();
  const revokeAccess = jest.fn(async () => {});
  services.mailConsent = {googleAuthorization: {revokeAccess}};
  services.deviceInfo.controls.setState({id: 'this-phone'});
  await seedCachedQuery('mailboxes', mailboxes.map(createMailbox));
  await seedCachedQuery('email_findings', []);
  const session = await openTestSession(services);
  jest.spyOn(getMailboxesQuery(session), 'refresh').mockResolvedValue();
  const grantedAt = Date.now() - grantAgeMs;
  await getCredentialStore(session).update(() => ({
    'mailbox-1': {provider: 'gmail', address: 'ruth@gmail.example', refreshToken: null, grantedAt},
  }));

  async function readGrantState() {
    const secret = await services.secureStore.getSecret('mail-credentials');
    return {isStored: /mailbox-1/.test(secret), isRevoked: revokeAccess.mock.calls.length > 0};
  }
  return {session, services, readGrantState};
}

it.each([
  ['another phone removed', [], HOUR_MS, {isStored: false, isRevoked: true}],
  ['another phone scans', [{device_id: 'other'}], HOUR_MS, {isStored: false, isRevoked: false}],
  ['the listener has yet to report', [], 0, {isStored: true, isRevoked: false}],
])('a scan settles the grant of a mailbox that %s', async (_name, mailboxes, ageMs, expected) => {
  const {session, services, readGrantState} = await openSessionWithGrant(mailboxes, ageMs);
  // Only the scanner's own check sees a connection, so that no Firestore listener starts.
  jest.spyOn(services.connectivity, 'getState').mockReturnValueOnce({isOnline: true});

  await getScanner(session).scanAll();

  expect(await readGrantState()).toEqual(expected);
});

it('a disconnection revokes and deletes the grant', async () => {
  const {session, services, readGrantState} = await openSessionWithGrant([{}]);
  services.backend.call.mockResolvedValue({});

  await disconnectionHandler.apply(session, {mailboxId: 'mailbox-1'});

  expect(await readGrantState()).toEqual({isStored: false, isRevoked: true});
});

it('a disconnection keeps the grant for a retry when Google is unreachable', async () => {
  const {session, services, readGrantState} = await openSessionWithGrant([{}]);
  services.backend.call.mockResolvedValue({});
  services.mailConsent.googleAuthorization.revokeAccess.mockRejectedValue({
    code: GOOGLE_NETWORK_ERROR_CODE,
  });

  const disconnection = disconnectionHandler.apply(session, {mailboxId: 'mailbox-1'});

  await expect(disconnection).rejects.toMatchObject({kind: 'network'});
  expect(await readGrantState()).toMatchObject({isStored: true});
});

it.each([
  ['this-phone', true],
  ['other', false],
])('sign-out deletes the grant of a mailbox on %s (revoked: %s)', async (deviceId, isRevoked) => {
  const {session, readGrantState} = await openSessionWithGrant([{device_id: deviceId}]);

  await clearMailCredentials(session);

  expect(await readGrantState()).toEqual({isStored: false, isRevoked});
});
