import {MAX_MESSAGE_LENGTH} from '@porchlight/core/messages/messageVerdict';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {SAMPLE_MESSAGES} from '../../../../dev/sample-data/scamMessages';
import {createTestServices} from '../../../__tests__/support/createTestServices';
import {pressButton} from '../../../__tests__/support/pressButton';
import {renderApp} from '../../../__tests__/support/renderApp';
import * as checkRunner from '../runCheck';

const MODEL_LOAD_TIMEOUT = {timeout: 30_000};

const getField = () => screen.getByLabelText('Paste or type a message or link');
const findHeading = (name: string) => screen.findByRole('heading', {name}, MODEL_LOAD_TIMEOUT);

async function openAndPaste(text: string) {
  const {services} = await renderApp({route: {name: 'Check'}});
  await services.clipboard.writeText(text);
  await pressButton('Paste');
  return services;
}

async function openAndScan(text: string) {
  const {services} = await renderApp({route: {name: 'Check'}});
  await pressButton('Scan QR code');
  await act(async () => services.camera.showQrCode(text));
}

it('gives the kind, the reasons and the advice for a pasted scam', async () => {
  await openAndPaste(SAMPLE_MESSAGES['Delivery scam']);

  await findHeading('This looks like a scam');

  expect(screen.getByText('Fake delivery fee')).toBeOnTheScreen();
  expect(
    screen.getByText('The link uses the USPS name, but it is not their website.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/don’t tap the link or pay/)).toBeOnTheScreen();
});

it('checks typed text on request', async () => {
  await renderApp({route: {name: 'Check'}});
  fireEvent.changeText(getField(), 'WWW.USPS.COM.');

  await pressButton('Check');

  await findHeading('No known danger');
  expect(
    screen.getByText('The link goes to www.usps.com, which belongs to USPS.'),
  ).toBeOnTheScreen();
});

it('removes the verdict when the text changes', async () => {
  await openAndPaste('usps.com');
  await findHeading('No known danger');

  fireEvent.changeText(getField(), 'usps.com-pay.example');

  expect(screen.queryByText('No known danger')).toBeNull();
});

it('refuses over 100 KB and keeps what was typed', async () => {
  const {services} = await renderApp({route: {name: 'Check'}});
  fireEvent.changeText(getField(), 'my note');
  await services.clipboard.writeText('a'.repeat(MAX_MESSAGE_LENGTH + 1));

  await pressButton('Paste');

  expect(screen.getByText(/too long to check/)).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('my note');
});

it('explains an empty clipboard', async () => {
  await openAndPaste(' ');

  expect(screen.getByText(/There is nothing to paste/)).toBeOnTheScreen();
});

describe('when the analysis throws', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    jest.spyOn(checkRunner, 'runCheck').mockRejectedValueOnce(new Error('Analysis failed'));
    await openAndPaste('paypal-refund.example');
    await screen.findByText('The check didn’t finish', {}, MODEL_LOAD_TIMEOUT);
  });

  afterEach(() => {
    jest.mocked(console.warn).mockRestore();
    jest.mocked(checkRunner.runCheck).mockRestore();
  });

  it('keeps the text', () => {
    expect(getField()).toHaveDisplayValue('paypal-refund.example');
  });

  it('gives the verdict on Retry', async () => {
    await pressButton('Retry');

    expect(await findHeading('This looks like a scam')).toBeOnTheScreen();
  });
});

it('opens on text that was shared before the app started', async () => {
  const services = createTestServices();
  services.sharedText.share(SAMPLE_MESSAGES['Fake bank link']);

  await renderApp({services});

  await findHeading('This looks like a scam');
  expect(screen.getByText('Fake bank website')).toBeOnTheScreen();
});

it('checks the link in a QR code without opening it', async () => {
  await openAndScan('https://paypal-refund.example/');

  await findHeading('This looks like a scam');
  expect(getField()).toHaveDisplayValue('https://paypal-refund.example/');
});

it.each([
  ['bitcoin:bc1qexampleexampleexampleexample0?amount=0.2', 'This code sends cryptocurrency'],
  ['otpauth://totp/Shop?secret=JBSWY3DPEHPK3PXP', 'This code sets up two-step sign-in'],
])('explains the QR code %s', async (text, title) => {
  await openAndScan(text);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

it('asks someone with the links made untappable', async () => {
  const services = await openAndPaste(SAMPLE_MESSAGES['Delivery scam']);
  await findHeading('This looks like a scam');

  await pressButton('Ask someone I trust');

  expect(services.files.controls.getState().sharedText).toContain('usps-redeliver[.]example/pay');
});

describe('on the Safe Mode screen', () => {
  async function checkLink(text: string) {
    await renderApp({route: {name: 'SafeMode'}});
    fireEvent.changeText(screen.getByLabelText('Check a link'), text);
    await pressButton('Check');
  }

  it('shows the same verdict card', async () => {
    await checkLink('hxxps://natwest-verify[.]example');

    await findHeading('This looks like a scam');
    expect(screen.getByText('Fake bank website')).toBeOnTheScreen();
  });

  it('explains input that is not a link', async () => {
    await checkLink('my bank');

    expect(await screen.findByText(/doesn’t look like a link/)).toBeOnTheScreen();
  });
});
