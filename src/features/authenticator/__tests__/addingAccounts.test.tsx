import {
  createDraft,
  encodeText,
  OTHER_SECRET,
  SECRET,
} from '@porchlight/core/otp/__tests__/fixtures';
import {act, screen} from '@testing-library/react-native';
import {SAMPLE_EXPORT_TEXT, SAMPLE_QR_CODES} from '../../../../dev/sample-data/authAccounts';
import {pressButton} from '../../../__tests__/support/pressButton';
import {openRoute} from '../../../shared/navigation/openRoute';
import {fillField, openCodes, readSavedIssuers, setForeground} from './support';

const SHOP = createDraft();
const PASSWORD = 'maple river quiet harbor';

async function openScreen(name, drafts, prepareServices) {
  const {services} = await openCodes(drafts, prepareServices);
  await act(async () => openRoute({name}));
  return services;
}

async function fillAccountForm(secret) {
  await fillField('Website or company', 'Shop');
  await fillField('Account name', 'ann');
  await fillField('Secret key', secret);
}

async function showQrCode({camera}, text) {
  await screen.findByLabelText('Camera view');
  await act(async () => camera.showQrCode(text));
}

describe('by hand', () => {
  it('keeps the form while the user is in another app, then offers a backup', async () => {
    const services = await openScreen('CodesManualEntry');
    await fillAccountForm('jbsw y3dp-ehpk 3pxp==');
    await setForeground(services, false);
    await setForeground(services, true);

    await pressButton('Save account');

    expect(await screen.findByRole('button', {name: 'Save a backup now'})).toBeOnTheScreen();
    expect(await screen.findByText('996 554', {includeHiddenElements: true})).toBeOnTheScreen();
  });

  it('warns about a duplicate name and can keep both', async () => {
    const services = await openScreen('CodesManualEntry', [SHOP]);
    await fillAccountForm(OTHER_SECRET);
    await pressButton('Save account');
    await screen.findByText('You already have this account');
    expect(await readSavedIssuers(services)).toEqual(['Shop']);

    await pressButton('Keep both');

    await screen.findByText('287 082');
    expect(await readSavedIssuers(services)).toEqual(['Shop', 'Shop']);
  });

  it('keeps the typed secret when the disk is full', async () => {
    const services = await openScreen('CodesManualEntry');
    services.files.controls.setState({isDiskFull: true});
    await fillAccountForm(SECRET);

    await pressButton('Save account');

    expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Secret key')).toHaveDisplayValue(SECRET);
  });

  it('asks before Back discards what was typed', async () => {
    await openScreen('CodesManualEntry');
    await fillField('Secret key', SECRET);

    await pressButton('Back');
    await pressButton('Leave');

    expect(await screen.findByText('No codes yet')).toBeVisible();
  });
});

describe('by camera', () => {
  it('saves a scanned account once', async () => {
    const services = await openScreen('CodesScan', [SHOP]);

    await showQrCode(services, SAMPLE_QR_CODES['Account QR code']);

    await screen.findByText('Garden Club');
    expect(await readSavedIssuers(services)).toEqual(['Shop', 'Garden Club']);
  });

  it.each([
    [SAMPLE_QR_CODES['Steam QR code'], 'Steam codes are not supported'],
    ['https://shop.test', 'That QR code is not for an authenticator'],
  ])('saves nothing from %s', async (text, expectedMessage) => {
    const services = await openScreen('CodesScan');

    await showQrCode(services, text);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(await readSavedIssuers(services)).toEqual([]);
  });

  it.each([
    ['denied', 'Allow camera'],
    ['blocked', 'Open settings'],
  ])('recovers from a %s permission with "%s"', async (promptResult, buttonName) => {
    const {camera} = await openScreen('CodesScan', [], ({camera}) =>
      camera.controls.setState({promptResult}),
    );
    camera.controls.setState({promptResult: 'granted'});

    await pressButton(buttonName);

    expect(await screen.findByLabelText('Camera view')).toBeVisible();
  });

  it('explains a camera that does not start', async () => {
    await openScreen('CodesScan', [], ({camera}) => camera.controls.setState({isBroken: true}));

    expect(await screen.findByText('The camera didn’t start')).toBeVisible();
  });

  it('imports a transfer whose batches are scanned out of order', async () => {
    const services = await openScreen('CodesScan', [SHOP]);

    await showQrCode(services, SAMPLE_QR_CODES['Transfer QR code 2 of 2']);
    expect(screen.getByText('Now show QR code 1 on the old phone.')).toBeVisible();
    await showQrCode(services, SAMPLE_QR_CODES['Transfer QR code 1 of 2']);
    await pressButton('Add 3 accounts');

    await screen.findByText(/^Tap a code to copy it/);
    expect(await readSavedIssuers(services)).toEqual([
      'Shop',
      'Library',
      'Pension Office',
      'Photos',
    ]);
  });
});

describe('from a file', () => {
  async function pickFile(services, text) {
    services.files.controls.setState({fileToPick: encodeText(text)});
    await pressButton(/^A backup file/);
  }

  it('previews an export with what it skips, and saves nothing yet', async () => {
    const services = await openScreen('CodesImport');

    await pickFile(services, SAMPLE_EXPORT_TEXT);

    expect(await screen.findByText('3 accounts ready to add')).toBeVisible();
    expect(screen.getByText('Counter-based (HOTP) codes are not supported (1)')).toBeVisible();
    expect(await readSavedIssuers(services)).toEqual([]);
  });

  it('names the cause for a damaged file', async () => {
    const services = await openScreen('CodesImport');

    await pickFile(services, '{"format": "porchlight-ba');

    expect(await screen.findByText(/damaged or incomplete/)).toBeVisible();
  });

  async function submitBackup(drafts, shareResult) {
    const services = await openScreen('CodesBackup', drafts);
    services.files.controls.setState({shareResult});
    await fillField('Backup password', PASSWORD);
    await fillField('Type it again', PASSWORD);
    await pressButton('Choose where to save');
    return services;
  }

  it('does not count a cancelled share sheet as a backup', async () => {
    await submitBackup([SHOP], 'cancelled');
    await screen.findByText('The backup was not saved', {}, {timeout: 20_000});

    await act(async () => openRoute({name: 'CodesManage'}));

    expect(await screen.findByText('1 account not backed up')).toBeVisible();
  });

  it('restores a backup on another phone, after a wrong password changed nothing', async () => {
    const oldPhone = await submitBackup([SHOP], 'shared');
    await screen.findByText('Backup made', {}, {timeout: 20_000});
    screen.unmount();
    const newPhone = await openScreen('CodesImport');
    await pickFile(newPhone, oldPhone.files.controls.getState().sharedFile.text);

    await fillField('Backup password', 'not the password');
    await pressButton('Open backup');
    await screen.findByText(/That password is wrong/, {}, {timeout: 20_000});
    expect(await readSavedIssuers(newPhone)).toEqual([]);

    await fillField('Backup password', PASSWORD);
    await pressButton('Open backup');
    await screen.findByText('1 account ready to add', {}, {timeout: 20_000});
    await pressButton('Add 1 account');
    expect(await screen.findByText('996 554', {includeHiddenElements: true})).toBeOnTheScreen();
  });
});
