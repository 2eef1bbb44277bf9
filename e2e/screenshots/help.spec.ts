import {WARNING_SIGN_ORDER} from '../../src/features/help/warningSigns';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('Get help', async ({phone}) => {
  await phone.signIn();
  await phone.getButton('Get help').click();
  await captureScreen(phone, 'help-start');
  await phone.getButton(/^Someone I trust/).click();
  await phone.getButton('Save').click();
  await captureScreen(phone, 'help-contact-invalid');
  await phone.getButton('Back').click();
  await phone.getButton(/^Someone is asking me/).click();
  await captureScreen(phone, 'help-question');
  await phone.getButton('Yes').click();
  await captureScreen(phone, 'help-advice');
  await phone.getButton('I already paid or shared something').click();
  await phone.app.getByRole('checkbox', {name: 'My card or bank details'}).click();
  await captureScreen(phone, 'help-exposures');
  await phone.getButton('Show me what to do').click();
  await phone.app.getByRole('checkbox', {name: /Stop all contact/}).click();
  await captureScreen(phone, 'help-checklist');
  await phone.getButton('See who to contact').click();
  await captureScreen(phone, 'help-report');
  await phone.app.getByRole('radio', {name: 'Somewhere else'}).click();
  await captureScreen(phone, 'help-report-elsewhere');
});

test('no warning sign, and a long name', async ({phone}) => {
  await phone.signIn();
  await phone.getButton('Get help').click();
  await phone.getButton(/^Someone I trust/).click();
  await phone.getField('Their name').fill('Margaret Featherstonehaugh next door');
  await phone.getField('Phone number').fill('020 7946 0123');
  await phone.getButton('Save').click();
  await phone.getButton(/^Someone is asking me/).click();
  for (let index = 0; index < WARNING_SIGN_ORDER.length; index++) {
    await phone.getButton('No').click();
  }
  await captureScreen(phone, 'help-advice-cautious');
});
