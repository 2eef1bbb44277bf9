import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, userEvent} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {pressButton} from '../../../__tests__/support/pressButton';
import {renderApp} from '../../../__tests__/support/renderApp';
import {getContacts} from '../../../services/contacts';
import {openRoute} from '../../../shared/navigation/openRoute';
import {recordBlockEvents} from '../../safe-mode/blockEvents';
import {WARNING_SIGN_ORDER} from '../warningSigns';

async function selectOption(name, role) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

it('calls it a scam at the first yes', async () => {
  await renderApp({route: {name: 'RequestQuestions'}});

  await pressButton('No');
  await pressButton('Yes');

  expect(await screen.findByText('Only scammers ask to be paid in gift cards.')).toBeVisible();
});

it('still advises caution when every answer is no', async () => {
  await renderApp({route: {name: 'RequestQuestions'}});

  for (let index = 0; index < WARNING_SIGN_ORDER.length; index++) await pressButton('No');

  expect(await screen.findByText(/it could still be a scam/)).toBeVisible();
});

it('asks for the number once and then calls', async () => {
  const {services} = await renderApp({route: {name: 'GetHelp'}});

  await pressButton('Call someone I trust');
  await userEvent.paste(await screen.findByLabelText('Their name'), 'Anna');
  await userEvent.paste(screen.getByLabelText('Phone number'), '(555) 010-0123');
  await pressButton('Save and call');

  expect(services.links.controls.getState().openedUrl).toBe('tel:5550100123');
});

it('keeps the checklist’s progress after a restart', async () => {
  const {services} = await renderApp({route: {name: 'RecoveryStart'}});
  await selectOption('Gift card numbers', 'checkbox');
  await pressButton('Show me what to do');
  await selectOption(/Call the gift card company/, 'checkbox');
  screen.unmount();

  await renderApp({services, route: {name: 'GetHelp'}});
  await pressButton(/I think I was scammed/);

  expect(await screen.findByRole('checkbox', {name: /Call the gift card company/})).toBeChecked();
});

it('shows the contacts of the chosen country', async () => {
  await renderApp({route: {name: 'ReportScam'}});

  await selectOption('United Kingdom', 'radio');

  expect(screen.getByText('0300 123 2040')).toBeVisible();
});

it('texts the saved contact a blocked address that cannot be tapped', async () => {
  const {services, session} = await renderApp();
  const event = {
    id: 'e',
    device_id: 'd',
    domain: 'bad-site.com',
    category: 'scam',
    action: 'blocked',
    origin: 'list',
    at: Date.now(),
  };
  await act(async () => {
    await getContacts(session).write({
      trusted_person: {name: 'Anna', phone_number: '555 0123'},
      bank: null,
    });
    await recordBlockEvents(session, [event]);
    openRoute({name: 'Block', params: {eventId: 'e'}});
  });

  await pressButton('Text Anna');

  expect(decodeURIComponent(services.links.controls.getState().openedUrl)).toMatch(
    /^sms:5550123\?body=.*bad-site\[\.\]com$/s,
  );
});

it('calls although full storage could not save the number', async () => {
  const {services} = await renderApp({
    route: {name: 'Contact', params: {role: 'bank', shouldCall: true}},
  });
  await userEvent.paste(await screen.findByLabelText('Name of the bank'), 'North Bank');
  await userEvent.paste(screen.getByLabelText('Phone number'), '159');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Save and call');

  expect(services.links.controls.getState().openedUrl).toBe('tel:159');
});

it('reads the next question to a screen reader', async () => {
  await renderApp({route: {name: 'RequestQuestions'}});

  await pressButton('No');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Do they want gift cards?',
  );
});
