import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, renderAsync, screen} from '@testing-library/react-native';
import {App} from '../App';
import {homeFeature} from '../features/home/feature';
import {createTestServices} from './support/createTestServices';
import {renderApp} from './support/renderApp';

it('starts through Try again after storage could not be opened', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('Database locked'));
  const services = createTestServices();
  await renderAsync(<App services={services} />);

  const retryButton = await screen.findByRole('button', {name: 'Try again'});
  await act(async () => fireEvent.press(retryButton));

  expect(await screen.findByRole('button', {name: 'Email me a code'})).toBeVisible();
});

it('starts the other features when one fails to start', async () => {
  const start = jest.fn().mockImplementationOnce(() => {
    throw new Error('Native module missing');
  });

  await renderApp({features: [{start}, {start}, homeFeature]});

  expect(start).toHaveBeenCalledTimes(2);
});
