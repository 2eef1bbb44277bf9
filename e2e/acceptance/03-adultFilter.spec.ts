import {expect, test} from '../support/fixtures';
import {getPageResult, turnOnSafeMode, visitWebsite} from '../support/safeMode';

test('3. an adult domain loads until the adult filter is on', async ({phone}) => {
  await phone.signIn();
  await turnOnSafeMode(phone);
  await visitWebsite(phone, 'adult-site.example');
  await expect(getPageResult(phone)).toHaveText('adult-site.example loaded');

  await phone.app.getByRole('switch', {name: 'Adult & illegal content'}).click();
  await visitWebsite(phone, 'adult-site.example');

  await expect(phone.getHeading('This website is blocked')).toBeVisible();
});
