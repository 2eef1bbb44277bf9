import {DAY_MS} from '@porchlight/core/time';
import {screen} from '@testing-library/react-native';
import {createTestServices, seedCachedQuery} from '../../../__tests__/support/createTestServices';
import {pressButton} from '../../../__tests__/support/pressButton';
import {renderApp} from '../../../__tests__/support/renderApp';
import {createMailbox, createStoredFinding} from './fixtures';

const FINDING_ROUTE = {name: 'EmailFinding', params: {findingId: 'finding-1'}};

async function renderMailbox({mailbox = {}, findings = [], route = {name: 'EmailSecurity'}} = {}) {
  const services = createTestServices();
  services.deviceInfo.controls.setState({id: 'this-phone'});
  await seedCachedQuery('mailboxes', mailbox ? [createMailbox(mailbox)] : []);
  await seedCachedQuery('email_findings', findings.map(createStoredFinding));
  return renderApp({services, route});
}

it('says that the mailboxes could not be loaded, rather than that there are none', async () => {
  await renderApp({route: {name: 'EmailSecurity'}});

  expect(screen.getByText('We couldn’t load your mailboxes')).toBeOnTheScreen();
});

it.each([
  ['the last scan time', {}, 'Checked 4 minutes ago'],
  ['a lapsed token', {status: 'expired'}, 'Reconnect'],
  ['another phone', {device_id: 'other'}, 'Connected on another phone'],
  ['a stale scan', {last_scanned_at: Date.now() - 2 * DAY_MS}, /Newer mail has not been checked/],
  [
    'a stale scan on another phone',
    {device_id: 'other', last_scanned_at: 1},
    /Open Porchlight on that phone/,
  ],
  ['the first pass', {last_scanned_at: null, created_at: Date.now()}, 'Checking the last 14 days'],
])('shows %s on the mailbox', async (_name, mailbox, expectedText) => {
  await renderMailbox({mailbox});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('explains each reason of a finding, and offers no link', async () => {
  await renderMailbox({findings: [{subject: 'Pay at https://pay.example'}], route: FINDING_ROUTE});

  expect(screen.getByText(/gives a number to call/)).toBeOnTheScreen();
  expect(screen.getByText(/uses a well-known name/)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
  expect(screen.queryByRole('button', {name: /pay\.example/})).toBeNull();
});

it('says when a message was only partly checked', async () => {
  await renderMailbox({findings: [{partly_checked: true}], route: FINDING_ROUTE});

  expect(screen.getByText('Only partly checked')).toBeOnTheScreen();
});

it('reports a scam and undoes it while offline', async () => {
  await renderMailbox({findings: [{}], route: FINDING_ROUTE});

  await pressButton('Report scam');
  expect(
    await screen.findByText('It will move to Spam when this phone is back online.'),
  ).toBeOnTheScreen();

  await pressButton('Undo');
  expect(await screen.findByRole('button', {name: 'Mark safe'})).toBeOnTheScreen();
});

it('hides a mailbox that is disconnected while offline', async () => {
  await renderMailbox();

  await pressButton(/^ruth@gmail\.example/);
  await pressButton('Disconnect mailbox');
  await pressButton('Disconnect');

  expect(await screen.findByText('No mailbox yet')).toBeOnTheScreen();
});

it('does not open consent while offline', async () => {
  await renderMailbox({mailbox: null, route: {name: 'ConnectMailbox'}});

  await pressButton(/^Outlook/);

  expect(await screen.findByText(/This phone is offline/)).toBeOnTheScreen();
});
