import type {Preview} from './preview';

export async function openFamily(phone: Preview) {
  await phone.getButton(/Invite a helper, or help a relative$/).click();
}

/** Starts on the Invite screen, and returns the code as it is shown. */
export async function createInvitation(phone: Preview) {
  await phone.getButton('Make an invitation').click();
  return phone.getHeading(/^Invitation code/).innerText();
}

export async function enterInvitation(phone: Preview, code: string) {
  await phone.getField('Invitation code').fill(code);
  await phone.getButton('Ask to be their helper').click();
}
