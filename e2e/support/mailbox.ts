import {expect} from '@playwright/test';
import {
  getAccountPath,
  type AccountSnapshot,
  type MailCommand,
} from '../../dev/mail-providers/commands';
import {DEV_SERVER_URL} from '../../dev/testing/mail';
import {createUniqueEmail} from '../../dev/testing/users';
import type {Preview} from './preview';

const PROVIDER_BUTTONS = {gmail: /^Gmail/, outlook: /^Outlook/};

/** One account at the local provider server, and its consent page in the app. */
export class TestMailbox {
  constructor(
    readonly provider: 'gmail' | 'outlook',
    readonly address = createUniqueEmail(),
  ) {}

  async sendCommand(command: MailCommand): Promise<AccountSnapshot> {
    const response = await fetch(`${DEV_SERVER_URL}${getAccountPath(this)}`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(command),
    });
    return response.json();
  }

  async expectMessage(subject: string, expected: {location: string; labels: string[]}) {
    await expect
      .poll(async () => (await this.sendCommand({type: 'inspect'})).messages)
      .toContainEqual({subject, ...expected});
  }

  async answerConsent(phone: Preview, decision: 'Allow' | 'Deny' = 'Allow') {
    const consentPage = phone.app.frameLocator('iframe[title="Mail provider"]');
    await consentPage.getByLabel('Email address').fill(this.address);
    await consentPage.getByRole('button', {name: decision}).click();
  }

  /** Starts on the Email Security screen. An empty inbox is filled with the sample mail. */
  async connect(phone: Preview) {
    await phone.getButton('Connect mailbox').click();
    await phone.getButton(PROVIDER_BUTTONS[this.provider]).click();
    await this.answerConsent(phone);
  }
}
