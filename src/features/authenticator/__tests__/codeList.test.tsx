import {createDraft, OTHER_SECRET} from '@porchlight/core/otp/__tests__/fixtures';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../__tests__/support/pressButton';
import * as useCodesModule from '../hooks/useCodes';
import {getTicker} from '../ticker';
import {fillField, openCodes, readSavedIssuers, setForeground} from './support';

const SHOP = createDraft();
const BANK = createDraft({issuer: 'Bank', secret_enc: OTHER_SECRET});

function createDrafts(count) {
  return Array.from({length: count}, (_, index) =>
    createDraft({issuer: `Site ${index}`, secret_enc: 'A'.repeat(16 + index)}),
  );
}

function tickAt({services, clock}, nowMs) {
  clock.nowMs = nowMs;
  act(() => getTicker(services).start()());
}

it('copies the code without its space', async () => {
  const {services} = await openCodes([SHOP]);

  await pressButton('Copy code for Shop (ann): 9 9 6 5 5 4');

  await waitFor(() => expect(services.clipboard.controls.getState().text).toBe('996554'));
});

it('shows the next code in the last seconds, and switches to it without a gap', async () => {
  const app = await openCodes([BANK]);
  await screen.findByText('287 082');
  expect(screen.queryByText('Next 359 152')).toBeNull();

  tickAt(app, 50_000);
  expect(screen.getByText('Next 359 152')).toBeVisible();

  tickAt(app, 60_000);
  expect(screen.getByText('359 152')).toBeVisible();
  // The card generates a further code, which must not arrive outside act().
  screen.unmount();
});

it('renders no card of a 200-account list when a second passes', async () => {
  const useCodes = jest.spyOn(useCodesModule, 'useCodes');
  const app = await openCodes(createDrafts(200));
  await screen.findAllByText(/^\d{3} \d{3}$/);
  await waitFor(() => expect(screen.queryByRole('button', {name: /^Copy code.*: $/})).toBeNull());
  expect(useCodes).toHaveBeenCalled();
  useCodes.mockClear();

  tickAt(app, 32_000);

  expect(screen.getAllByText('28', {includeHiddenElements: true})).not.toHaveLength(0);
  expect(useCodes).not.toHaveBeenCalled();
});

it('hides the codes in the background, and prompts for fresh ones on resume', async () => {
  const {services, clock} = await openCodes([BANK]);
  await screen.findByText('287 082');
  const {promptCount} = services.secureStore.controls.getState();

  await setForeground(services, false);
  expect(screen.queryByText('Bank')).toBeNull();
  clock.nowMs = 95_000;
  await setForeground(services, true);

  expect(await screen.findByText('969 429')).toBeVisible();
  expect(services.secureStore.controls.getState().promptCount).toBe(promptCount + 1);
});

it('stays locked after a cancelled prompt until the user unlocks', async () => {
  const {services} = await openCodes([SHOP], ({secureStore}) =>
    secureStore.controls.setState({promptResult: 'cancelled'}),
  );
  await screen.findByText('Your codes are locked');
  services.secureStore.controls.setState({promptResult: 'authenticated'});

  await pressButton('Unlock');

  expect(await screen.findByText('996 554')).toBeVisible();
});

it('guides the user to set a screen lock', async () => {
  await openCodes([], ({secureStore}) => secureStore.controls.setState({hasScreenLock: false}));
  await screen.findByText('Set a screen lock first');

  await pressButton('Open settings');

  expect(await screen.findByText('No codes yet')).toBeVisible();
});

it('explains an unreadable vault and offers a restore', async () => {
  await openCodes([SHOP], ({secureStore}) => {
    secureStore.controls.setState({hasScreenLock: false});
    secureStore.controls.setState({hasScreenLock: true});
  });
  await screen.findByText('Your codes can’t be opened');

  await pressButton('Restore or start again');
  await pressButton('Restore a backup');

  expect(await screen.findByText('The old list on this phone')).toBeVisible();
});

it('blocks screenshots only while an authenticator screen shows', async () => {
  const {services} = await openCodes([SHOP]);
  await pressButton('Manage');
  expect(services.screenPrivacy.controls.getState().isEnabled).toBe(true);

  await userEvent.press(screen.getByRole('tab', {name: /^Home/}));

  await waitFor(() => expect(services.screenPrivacy.controls.getState().isEnabled).toBe(false));
  expect(screen.getByRole('button', {name: /^Authenticator, 1 account/})).toBeOnTheScreen();
});

it('warns when the clock is off', async () => {
  await openCodes([SHOP], ({serverClock}) => serverClock.setState({offsetMs: -120_000}));

  expect(await screen.findByText('Your phone’s clock is 2 minutes slow')).toBeVisible();
});

it('filters the list by a search', async () => {
  await openCodes([...createDrafts(3), BANK]);

  await fillField('Search accounts', 'bank');

  expect(screen.getAllByRole('button', {name: /^Copy code/})).toHaveLength(1);
});

it('renames an account', async () => {
  const {services} = await openCodes([SHOP]);
  await pressButton('Manage');
  await pressButton('Shop, ann');

  await fillField('Website or company', '  Garden  Shop');
  await pressButton('Save name');

  await screen.findByRole('button', {name: 'Garden Shop, ann'});
  expect(await readSavedIssuers(services)).toEqual(['Garden Shop']);
});

it('keeps an unsaved name across a relock', async () => {
  const {services} = await openCodes([SHOP]);
  await pressButton('Manage');
  await pressButton('Shop, ann');
  await fillField('Website or company', 'Garden Shop');

  await setForeground(services, false);
  await setForeground(services, true);

  expect(await screen.findByLabelText('Website or company')).toHaveDisplayValue('Garden Shop');
});

it('deletes an account only after a confirmation', async () => {
  const {services} = await openCodes([SHOP, BANK]);
  await pressButton('Manage');
  await pressButton('Shop, ann');
  await pressButton('Delete this code');
  expect(await readSavedIssuers(services)).toEqual(['Shop', 'Bank']);

  await pressButton('Delete');

  await screen.findByText('Rename or delete');
  expect(await readSavedIssuers(services)).toEqual(['Bank']);
});
