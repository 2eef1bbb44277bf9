import {screen, userEvent} from '@testing-library/react-native';
import {createTestServices} from '../../../__tests__/support/createTestServices';
import {renderApp} from '../../../__tests__/support/renderApp';

it('accepts Connect while a cancelled attempt still waits for the server', async () => {
  const services = createTestServices();
  services.backend.call.mockReturnValue(new Promise(() => {}));
  await renderApp({services, route: {name: 'Vpn', params: {shouldConnect: true}}});
  await userEvent.press(await screen.findByRole('button', {name: 'Continue'}));
  await userEvent.press(await screen.findByRole('button', {name: 'Cancel'}));

  await userEvent.press(await screen.findByRole('button', {name: 'Connect'}));

  expect(await screen.findByRole('heading', {name: 'Connecting'})).toBeVisible();
});
