import {screen, userEvent} from '@testing-library/react-native';
import {seedCachedQuery} from '../../../__tests__/support/createTestServices';
import {renderApp} from '../../../__tests__/support/renderApp';
import {getDevicesQuery} from '../../../services/devices';
import {scamCheckFeature} from '../../scam-check/feature';
import {homeFeature} from '../feature';

const protection = {
  title: 'Phones',
  icon: 'phone',
  route: {name: 'Home'},
  getStores: session => [getDevicesQuery(session)],
  getSummary: () => null,
};

it('offers to check again when the alerts could never be loaded', async () => {
  await renderApp({features: [homeFeature]});

  expect(screen.getByRole('button', {name: 'Check again'})).toBeVisible();
});

it('marks the tile whose query failed', async () => {
  await seedCachedQuery('unread_warnings', []);

  await renderApp({features: [homeFeature, {protection}]});

  expect(screen.getByRole('button', {name: 'Phones, Couldn’t check'})).toBeOnTheScreen();
});

it('does not say Protected while a module’s query has failed', async () => {
  await seedCachedQuery('unread_warnings', []);
  const getSummary = () => ({isOn: false, label: 'Off', tone: 'neutral', concerns: []});

  await renderApp({features: [homeFeature, {protection: {...protection, getSummary}}]});

  expect(screen.getByRole('heading', {name: 'Couldn’t check'})).toBeVisible();
});

it('leads to the Check tab when the phone is protected', async () => {
  await seedCachedQuery('unread_warnings', []);
  await renderApp({features: [homeFeature, scamCheckFeature]});

  await userEvent.press(screen.getByRole('button', {name: /^Is this a scam/}));

  expect(await screen.findByRole('tab', {name: 'Check'})).toBeSelected();
});
