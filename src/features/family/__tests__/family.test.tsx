import {INVITATION_LIFETIME_MINUTES} from '@porchlight/core/family/invitationCode';
import {DAY_MS, MINUTE_MS} from '@porchlight/core/time';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTestServices, seedCachedQuery} from '../../../__tests__/support/createTestServices';
import {pressButton} from '../../../__tests__/support/pressButton';
import {renderApp} from '../../../__tests__/support/renderApp';
import {getActionQueue} from '../../../services/actionQueue';
import {createInvitationUrl} from '../invitationUrl';

const LINK_ROUTE = {name: 'FamilyLink', params: {linkId: 'link-1'}};

function createLink(overrides = {}, lastContactAt = Date.now()) {
  return {
    id: 'link-1',
    user_id: 'test-user',
    role: 'helper',
    other_user_id: 'other-user',
    other_email: 'walter@mail.example',
    state: 'active',
    created_at: Date.now(),
    summary: {status: 'protected', protections: {safe_mode: true}, last_contact_at: lastContactAt},
    ...overrides,
  };
}

async function renderFamily(links, options = {}) {
  await seedCachedQuery('family_links', links);
  return renderApp(options);
}

function listQueuedReports(session) {
  return getActionQueue(session)
    .pendingActions.getState()
    .filter(({payload}) => payload.name === 'reportFamilyStatus')
    .map(({payload}) => payload.request);
}

it('stops showing a relative as protected after three days without contact', async () => {
  await renderFamily([createLink({}, Date.now() - 3 * DAY_MS)]);

  const name = 'You help walter@mail.example, No contact, Phone seen 3 days ago';
  expect(await screen.findByRole('button', {name})).toBeVisible();
});

it('shows each of several helper requests once on Home', async () => {
  const request = {role: 'protected', state: 'pending', summary: null};
  await renderFamily([
    createLink(request),
    createLink({...request, id: 'link-2', other_email: 'anna@mail.example'}),
  ]);

  expect(await screen.findAllByRole('button', {name: /Asks to be your helper/})).toHaveLength(2);
});

it('reports Home’s state for a user who has a helper', async () => {
  const {session} = await renderFamily([createLink({role: 'protected'})]);
  await screen.findByRole('button', {name: 'Turn on Safe Mode'});

  expect(listQueuedReports(session).at(-1)).toMatchObject({
    status: 'attention',
    protections: {safe_mode: false, vpn: false},
  });
});

it('reports nothing for a user who only helps', async () => {
  const {session} = await renderFamily([createLink()]);
  await screen.findByRole('button', {name: 'Turn on Safe Mode'});

  expect(listQueuedReports(session)).toEqual([]);
});

it('calls a relative on the number that the helper saved', async () => {
  const {services} = await renderFamily([createLink()], {route: LINK_ROUTE});
  await pressButton(/Add their name and number/);
  fireEvent.changeText(await screen.findByLabelText('What you call them'), 'Dad');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '020 7946 0123');
  await pressButton('Save');

  await pressButton('Call Dad');

  expect(services.links.controls.getState().openedUrl).toBe('tel:02079460123');
});

it('keeps a link, and says why, when ending it fails', async () => {
  await renderFamily([createLink()], {route: LINK_ROUTE});

  await pressButton('Stop helping');
  await pressButton('Yes, stop helping');

  expect(await screen.findByText(/We couldn’t reach Porchlight/)).toBeOnTheScreen();
  expect(screen.queryByText('Sharing has stopped')).toBeNull();
});

it('only fills the field from an invitation link', async () => {
  const {services} = await renderFamily([]);

  await act(async () => services.links.openAppLink(createInvitationUrl('7KQ4M2XD')));

  expect(await screen.findByDisplayValue('7KQ4M2XD')).toBeVisible();
  expect(services.backend.call).not.toHaveBeenCalled();
});

it('hides an invitation that has expired', async () => {
  let offsetMs = 0;
  const services = {...createTestServices(), getNowMs: () => Date.now() + offsetMs};
  services.backend.call.mockResolvedValue({code: '7KQ4M2XD'});
  await renderFamily([], {services, route: {name: 'InviteHelper'}});
  await pressButton('Make an invitation');
  await screen.findByText('7KQ4 M2XD');

  offsetMs = INVITATION_LIFETIME_MINUTES * MINUTE_MS;
  await act(async () => services.appState.setState({isForeground: true}));

  expect(screen.getByText('This invitation has run out')).toBeVisible();
  expect(screen.queryByText('7KQ4 M2XD')).toBeNull();
});
