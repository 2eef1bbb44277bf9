import {CLOUD_ONLY_EXAMPLE_DOMAIN, LISTED_EXAMPLE_URL} from '../dev/sample-data/exampleDomains';
import {expect, test} from './support/fixtures';

test('the Check tab uses the signals, the daily list and the cloud list', async ({phone}) => {
  const listedReason = phone.getText('The link is on our list of known dangerous sites.');
  async function checkText(text: string) {
    await phone.getField('Paste or type a message or link').fill(text);
    await phone.getButton('Check').click();
  }
  await phone.signIn();

  await phone.pressControl('Delivery scam');
  await expect(phone.getHeading('This looks like a scam')).toBeVisible();
  await expect(phone.getText('The link uses the USPS name')).toBeVisible();

  // The first list download and the function's first call can outlast one check.
  for (const link of [LISTED_EXAMPLE_URL, CLOUD_ONLY_EXAMPLE_DOMAIN.domain]) {
    await expect(async () => {
      await phone.getButton('Check something else').click();
      await checkText(link);
      await expect(listedReason).toBeVisible({timeout: 2500});
    }).toPass();
  }

  await phone.selectControl('Connection', 'Offline');
  await checkText(LISTED_EXAMPLE_URL);
  await expect(listedReason).toBeVisible();
});
