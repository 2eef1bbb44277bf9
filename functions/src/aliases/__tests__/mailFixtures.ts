import {randomUUID} from 'node:crypto';
import PostalMime from 'postal-mime';
import {createTestAlias} from '../../../../dev/testing/aliases';
import {readMail, readRawMail} from '../../../../dev/testing/mail';
import {createTestUser} from '../../../../dev/testing/users';
import {getDependencies} from '../../shared/dependencies';
import {receiveMail} from '../mail/receiveMail';
import {createDnsResolver} from '../mail/settings';

/** Passes SPF and DMARC from the loopback address. */
export const SHOP_ADDRESS = 'orders@shop.example';

/** The real mailer and the local DNS server. */
export function createMailDependencies(overrides = {}) {
  return {...getDependencies(), resolveDns: createDnsResolver(), ...overrides};
}

export async function createUserWithAlias() {
  const user = await createTestUser();
  return {user, alias: await createTestAlias(user)};
}

export function createMessage({
  from = SHOP_ADDRESS,
  to,
  sender = from,
  headers = [],
  body = 'Hello',
  ip = '127.0.0.1',
}) {
  const lines = [
    `From: ${from}`,
    `To: ${to}`,
    `Message-ID: <${randomUUID()}@sender.example>`,
    ...headers,
  ];
  return {
    envelope: {
      command: 'DATA',
      transaction_id: randomUUID(),
      client_ip: ip,
      helo: 'sender.example',
      sender,
      recipient: to,
    },
    bytes: Buffer.from(`${lines.join('\r\n')}\r\n\r\n${body}\r\n`),
  };
}

/** Hands a message to the handler, and returns the SMTP reply as one line. */
export async function deliverMessage({envelope, bytes}, overrides = {}) {
  const {code, text} = await receiveMail(createMailDependencies(overrides), envelope, bytes);
  return `${code} ${text}`;
}

export async function readNewestMessage(address) {
  const [mail] = await readMail(address);
  const raw = await readRawMail(mail.id);
  return {...(await PostalMime.parse(raw)), raw};
}
