import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from '../../../__tests__/support/pressButton';
import {renderApp} from '../../../__tests__/support/renderApp';
import {SETUP_STEPS} from '../setupProgress';

const ROUTE = {name: 'Setup'};

async function skipSteps(stepCount) {
  for (let index = 0; index < stepCount; index++) {
    await pressButton('Skip for now');
  }
}

it('resumes at the same step after a restart', async () => {
  const {services, session} = await renderApp({route: ROUTE});
  await skipSteps(2);
  screen.unmount();
  session.close();

  await renderApp({services});
  await pressButton('Continue set-up, Step 3 of 6');

  expect(await screen.findByText('Get warnings right away')).toBeVisible();
});

it('returns to a skipped step from the summary', async () => {
  await renderApp({route: ROUTE});
  await skipSteps(SETUP_STEPS.length);

  await pressButton('Mailbox, Not done yet');

  expect(await screen.findByText('Spot fake emails')).toBeVisible();
});

it('leaves Home once it is finished', async () => {
  await renderApp({route: ROUTE});
  await skipSteps(SETUP_STEPS.length);

  await pressButton('Finish');

  expect(await screen.findByText('Your protection')).toBeVisible();
  expect(screen.queryByText('Continue set-up')).toBeNull();
});

it('says what one account shares on a relative’s phone, and recommends two', async () => {
  await renderApp({route: ROUTE});

  fireEvent.press(await screen.findByRole('radio', {name: 'It’s a relative’s phone'}));

  expect(await screen.findByText('We recommend two accounts')).toBeOnTheScreen();
  expect(screen.getByText(/you both see each other’s alerts, flagged emails/)).toBeOnTheScreen();
});

it('says what signing out does before it offers to', async () => {
  await renderApp({route: ROUTE});

  fireEvent.press(await screen.findByRole('radio', {name: 'It’s a relative’s phone'}));

  expect(await screen.findByText(/Signing out stops protection/)).toBeOnTheScreen();
});

it('does not count a refused permission as done', async () => {
  const {services} = await renderApp({route: ROUTE});
  services.notifications.controls.setState({promptResult: 'blocked'});
  await skipSteps(2);

  await pressButton('Allow notifications');

  expect(await screen.findByRole('button', {name: 'Open phone settings'})).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Next'})).toBeNull();
});
