import {screen} from '@testing-library/react-native';
import {seedCachedQuery} from '../../../__tests__/support/createTestServices';
import {pressButton} from '../../../__tests__/support/pressButton';
import {renderApp} from '../../../__tests__/support/renderApp';
import {getActionQueue} from '../../../services/actionQueue';

const createAlias = (overrides = {}) => ({
  id: 'shopping',
  user_id: 'test-user',
  type: 'email',
  value: 'maple.river.otter427@alias.example',
  label: 'Shopping',
  forward_to: 'ruth@mail.example',
  state: 'active',
  forwarded_count: 18,
  blocked_count: 0,
  failed_count: 0,
  last_failed_at: null,
  created_at: 1,
  ...overrides,
});

async function renderAliases(aliases, route = {name: 'Aliases'}) {
  await seedCachedQuery('aliases', aliases);
  return renderApp({route});
}

const listQueuedRequests = session =>
  getActionQueue(session)
    .pendingActions.getState()
    .map(({payload}) => payload.request)
    .filter(Boolean);

it('copies the exact address', async () => {
  const {services} = await renderAliases([createAlias()]);

  await pressButton('Copy Shopping');

  await screen.findByText('Copied');
  expect(await services.clipboard.readText()).toBe('maple.river.otter427@alias.example');
});

it('warns about password resets before deleting, and can pause instead', async () => {
  const {session} = await renderAliases([createAlias()]);

  await pressButton('Delete Shopping');
  expect(await screen.findByText(/password reset emails will never reach you/)).toBeOnTheScreen();
  await pressButton('Pause instead');

  await screen.findByText('The alias pauses when you are back online');
  expect(listQueuedRequests(session)).toEqual([{alias_id: 'shopping', state: 'paused'}]);
});

it('hides an alias whose deletion is queued', async () => {
  await renderAliases([createAlias()]);

  await pressButton('Delete Shopping');
  await pressButton('Delete for good');

  expect(await screen.findByText('No aliases yet')).toBeVisible();
});

it('explains the limit instead of resuming an 11th alias', async () => {
  const activeAliases = Array.from({length: 10}, (_, index) =>
    createAlias({id: `a${index}`, label: null}),
  );
  const route = {name: 'Alias', params: {aliasId: 'shopping'}};
  const {session} = await renderAliases([createAlias({state: 'paused'}), ...activeAliases], route);

  await pressButton('Resume Shopping');

  expect(await screen.findByText(/limit of 10 active email aliases/)).toBeOnTheScreen();
  expect(listQueuedRequests(session)).toEqual([]);
});

it('warns that some sites refuse a phone alias, and says when the pool is empty', async () => {
  const {services} = await renderAliases([], {name: 'NewAlias', params: {type: 'phone'}});
  services.backend.call.mockRejectedValue({details: {reason: 'number_pool_empty'}});
  expect(await screen.findByText(/Some banks and websites refuse/)).toBeVisible();

  await pressButton('Create alias');

  expect(await screen.findByText(/We have no spare numbers/)).toBeVisible();
});

it('shows recent delivery failures', async () => {
  const alias = createAlias({failed_count: 3, last_failed_at: Date.now()});
  await renderAliases([alias], {name: 'Alias', params: {aliasId: 'shopping'}});

  expect(await screen.findByText('We had trouble delivering 3 messages')).toBeVisible();
});
