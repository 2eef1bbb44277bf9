import {screen} from '@testing-library/react-native';
import {seedCachedQuery} from '../../../__tests__/support/createTestServices';
import {pressButton} from '../../../__tests__/support/pressButton';
import {renderApp} from '../../../__tests__/support/renderApp';
import {listUnreadAlerts} from '../../../services/alerts';
import {breachProtection} from '../protection';
import {createBreach, createEmail} from './fixtures';

async function renderMonitor(emails, breaches = [], route = {name: 'BreachMonitor'}) {
  await seedCachedQuery('monitored_emails', emails);
  await seedCachedQuery('breaches', breaches);
  return renderApp({route});
}

it('says when it checked and against how many breaches', async () => {
  await renderMonitor([createEmail()]);

  expect(await screen.findByText(/Checked just now against 812 known leaks/)).toBeVisible();
});

it('replaces the clear result when a check fails', async () => {
  const {services} = await renderMonitor([createEmail()]);
  services.backend.call.mockRejectedValue({details: {reason: 'corpus_empty'}});

  await pressButton('Check now');

  expect(await screen.findByText(/Our list of leaks isn’t available/)).toBeVisible();
  expect(screen.queryByText('No leaks found')).toBeNull();
});

it('offers no sixth address', async () => {
  await renderMonitor([1, 2, 3, 4, 5].map(index => createEmail({id: `email-${index}`})));

  expect(await screen.findByText(/You can watch up to 5 addresses/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Add email'})).toBeNull();
});

it('shows further resolved breaches on request', async () => {
  const breaches = Array.from({length: 11}, (_, index) =>
    createBreach({id: `breach-${index}`, resolved: true}),
  );
  await renderMonitor([createEmail()], breaches);
  expect(await screen.findAllByText('Test Shop')).toHaveLength(10);

  await pressButton('Show more');

  expect(screen.getAllByText('Test Shop')).toHaveLength(11);
});

it('resolves a breach and its alert while offline, and undoes it', async () => {
  const alert = {id: 'alert', user_id: 'test-user', device_id: null, source: 'breach', at: 1};
  await seedCachedQuery('unread_warnings', [
    {...alert, severity: 'critical', title: 'Leak', ref_id: 'breach', read: false},
  ]);
  const route = {name: 'Breach', params: {breachId: 'breach'}};
  const {session} = await renderMonitor([createEmail()], [createBreach()], route);

  await pressButton('Mark resolved, Test Shop');
  await screen.findByText('Marked resolved');
  expect(breachProtection.getSummary(session).concerns).toEqual([]);
  expect(listUnreadAlerts(session)).toEqual([]);

  await pressButton('Mark as not resolved, Test Shop');
  await screen.findByRole('button', {name: 'Mark resolved, Test Shop'});
  expect(breachProtection.getSummary(session).concerns).toMatchObject([{level: 'at_risk'}]);
});
