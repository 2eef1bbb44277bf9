import {readMail} from '../dev/testing/mail';
import {waitUntil} from '../dev/testing/waitUntil';
import {enterInvitation, createInvitation, openFamily} from './support/family';
import {expect, test} from './support/fixtures';
import {holdButton, visitWebsite} from './support/safeMode';

const BLOCKED_DOMAIN = 'prize-winner.example';
const OVERRIDE_TITLE = 'A relative opened a blocked website';

test('a helper linked in set-up hears of an override, and loses access when unlinked', async ({
  phone: relative,
  secondPhone: helper,
}) => {
  const [relativeEmail, helperEmail] = await Promise.all([relative.signIn(), helper.signIn()]);

  await test.step('set up the relative’s phone', async () => {
    await expect(relative.getHeading('Attention')).toBeInViewport();
    await expect(relative.getTile('Safe Mode')).toBeInViewport({ratio: 1});
    await relative.getButton(/^Set up this phone/).click();
    await relative.app.getByRole('radio', {name: 'It’s my phone'}).click();
    for (const name of ['Next', 'Turn it on', 'Next', 'Allow notifications', 'Next']) {
      await relative.getButton(name).click();
    }
    await relative.getButton('Skip for now').click();
    await relative.getButton('Skip for now').click();
  });

  await test.step('link the accounts', async () => {
    await relative.getButton(/^Invite a helper/).click();
    const code = await createInvitation(relative);
    await openFamily(helper);
    await helper.getButton('Enter an invitation').click();
    await enterInvitation(helper, code.toLowerCase());
    await expect(helper.getHeading('Waiting for your relative')).toBeVisible();
    await expect(relative.getHeading(helperEmail)).toBeVisible();
    await expect(relative.getText('Never add someone who phoned you')).toBeInViewport();
    await relative.getButton('Yes, I know this person').click();
    await expect(helper.getHeading('Protected')).toBeVisible();
    await expect(helper.getText('Safe Mode is on')).toBeVisible();
  });

  await test.step('override a block', async () => {
    await visitWebsite(relative, BLOCKED_DOMAIN);
    await holdButton(relative, 'Proceed anyway');
    await relative.getButton('Done').click();
    await expect(helper.getHeading('Needs attention')).toBeVisible();
    await helper.openTab('Alerts');
    await expect(helper.getButton(new RegExp(`^${OVERRIDE_TITLE}, Family`))).toBeVisible();
    const mail = await waitUntil(async () =>
      (await readMail(helperEmail)).find(({subject}) => subject === OVERRIDE_TITLE),
    );
    expect(mail.text).toContain(relativeEmail);
    expect(mail.text).not.toContain(BLOCKED_DOMAIN);
  });

  await test.step('unlink', async () => {
    await relative.getButton('Remove this helper').click();
    await relative.getButton('Yes, remove them').click();
    await expect(relative.getHeading('Sharing has stopped')).toBeVisible();
    await expect(helper.getButton(/^A relative removed you as their helper, Family/)).toBeVisible();
    await helper.openTab('Home');
    await expect(helper.getButton(/^Look out for each other/)).toBeVisible();
    await expect(helper.getButton(/^You help /)).toHaveCount(0);
    const storedText = await helper.page.evaluate(() => JSON.stringify(localStorage));
    expect(storedText).not.toContain(relativeEmail);
    expect(storedText).not.toContain(BLOCKED_DOMAIN);
  });
});
