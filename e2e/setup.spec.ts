import {expect, test} from './support/fixtures';
import {TestMailbox} from './support/mailbox';

test('set-up continues after a mailbox is connected', async ({phone}) => {
  await phone.signIn();
  await phone.getButton(/^Set up this phone/).click();
  for (const stepNumber of [2, 3, 4]) {
    await phone.getButton('Skip for now').click();
    await expect(phone.getText(`Step ${stepNumber} of 6`)).toBeVisible();
  }

  await phone.getButton('Connect my mailbox').click();
  await phone.getButton(/^Gmail/).click();
  await new TestMailbox('gmail').answerConsent(phone);

  await expect(phone.getText('Your mailbox is connected')).toBeVisible();
});
