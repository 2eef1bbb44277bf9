import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestServices, openTestSession} from '../../../__tests__/support/createTestServices';
import {pressButton} from '../../../__tests__/support/pressButton';
import {renderApp} from '../../../__tests__/support/renderApp';
import {getNotificationLevel} from '../../alerts/notificationLevel';
import {settingsFeature} from '../feature';

describe('Delete my data', () => {
  async function submitConfirmation(text) {
    const app = await renderApp({route: {name: 'DeleteData'}});
    await pressButton('Delete my data');
    fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), text);
    await pressButton('Delete for good');
    return app;
  }

  it('sends nothing until DELETE is typed', async () => {
    const {services} = await submitConfirmation('yes');

    expect(await screen.findByText('Type the word DELETE to go on.')).toBeOnTheScreen();
    expect(services.backend.call).not.toHaveBeenCalled();
  });

  it('says so when the server cannot be reached', async () => {
    await submitConfirmation('delete ');

    expect(await screen.findByText(/We couldn’t reach Porchlight/)).toBeOnTheScreen();
  });
});

it("hands the server's copy to the share sheet as a file", async () => {
  const {services} = await renderApp({route: {name: 'Privacy'}});
  const data = {format_version: 1, exported_at: new Date(2027, 0, 10).getTime(), devices: []};
  services.backend.call.mockResolvedValue(data);

  await pressButton('Export my data');

  await waitFor(() => expect(services.files.controls.getState().sharedFile).not.toBeNull());
  const {name, text} = services.files.controls.getState().sharedFile;
  expect([name, JSON.parse(text)]).toEqual(['porchlight-data-2027-01-10.json', data]);
});

it('deletes the copy of an export when the session ends', async () => {
  const services = createTestServices();
  await services.files.shareFile({name: 'data.json', mimeType: 'application/json', text: '{}'});

  await settingsFeature.clearUserData(await openTestSession(services));

  expect(services.files.controls.getState().sharedFile).toBeNull();
});

it('shares the app with family', async () => {
  const {services} = await renderApp({route: {name: 'Settings'}});

  await pressButton(/^Share with family/);

  await waitFor(() => expect(services.files.controls.getState().sharedText).toMatch(/Porchlight/));
});

it('saves the notification choice that alert delivery reads', async () => {
  const {session} = await renderApp({route: {name: 'Notifications'}});

  fireEvent.press(await screen.findByRole('radio', {name: /^Dangers only/}));

  await waitFor(() => expect(getNotificationLevel(session).getState()).toBe('critical'));
});
