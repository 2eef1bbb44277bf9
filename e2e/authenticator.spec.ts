import querystring from 'node:querystring';
import {getCodeCards, SECRET, submitBackupPassword, submitSecret} from './support/authenticator';
import {expect, test} from './support/fixtures';

const PASSWORD = 'maple river quiet harbor';

test('a secret reaches no storage, log or request, and outlives the session', async ({phone}) => {
  const {page} = phone;
  const outputs: string[] = [];
  page.on('console', message => outputs.push(message.text()));
  page.on('request', request =>
    outputs.push(request.url(), JSON.stringify(request.headers()), request.postData() ?? ''),
  );
  await phone.signIn();
  await phone.openTab('Codes');
  await submitSecret(phone, SECRET, 'Distinctive Issuer');
  await phone.getButton('Save a backup now').click();
  await submitBackupPassword(phone, PASSWORD);

  await phone.openTab('Settings');
  await phone.getButton('Sign out').click();
  await phone.app.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await phone.getButton('Open my saved codes').click();

  await expect(getCodeCards(phone)).toContainText('Distinctive Issuer');
  // In the preview, localStorage holds AsyncStorage, the private files and the keychain.
  const storage = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storage).toContain('porchlight-vault');
  const secretForms = [SECRET, '48656c6c6f21deadbeef', 'SGVsbG8h3q2', 'Distinctive', PASSWORD];
  expect(querystring.unescape([...outputs, storage].join())).not.toMatch(
    new RegExp(secretForms.join('|'), 'i'),
  );
});

test('200 accounts scroll in a virtualized list whose rings count down', async ({phone}) => {
  const periodStartMs = Date.UTC(2027, 0, 1);
  await phone.page.clock.setFixedTime(periodStartMs);
  await phone.pressControl('Add 200 accounts');
  await phone.getButton('Open my saved codes').click();
  await getCodeCards(phone).first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 10_000);
    await expect(phone.getText('Website 199')).toBeInViewport({timeout: 500});
  }).toPass();

  const lastCard = getCodeCards(phone).filter({hasText: 'Website 199'});
  await expect(lastCard).toContainText(/\d{3} \d{3}/);
  const label = await lastCard.getAttribute('aria-label');
  await phone.page.clock.setFixedTime(periodStartMs + 5000);
  await expect(lastCard.getByText('25', {exact: true})).toBeVisible();
  await expect(lastCard).toHaveAttribute('aria-label', label ?? '');
  expect(await getCodeCards(phone).count()).toBeLessThan(40);
});
