import {randomUUID} from 'node:crypto';
import {analyzeEmail} from '@porchlight/core/email/analyzeEmail';
import {FORWARDED_SENDER_HEADER} from '@porchlight/core/email/forwardedSender';
import {HOUR_MS} from '@porchlight/core/time';
import {dkimSign} from 'mailauth';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {readMail} from '../../../../dev/testing/mail';
import {consumeRateLimit} from '../../shared/rateLimit';
import {getReplyAddress} from '../mail/addresses';
import {REPLY_LIMIT} from '../mail/sendReply';
import {
  createMailDependencies,
  createMessage,
  createUserWithAlias,
  deliverMessage,
  readNewestMessage,
} from './mailFixtures';

jest.mock('firebase-functions/logger');

const NOT_OWNER = '550 5.7.1 Only authenticated mail from the alias owner is accepted here';

let user;
let alias;
let contactAddress;
let replyAddress;

const createReply = (options = {}) =>
  createMessage({from: user.email, to: replyAddress, ...options});
const readNotices = async () =>
  (await readMail(user.email)).filter(mail => mail.subject === 'Your reply was not sent');

beforeEach(async () => {
  ({user, alias} = await createUserWithAlias());
  contactAddress = `${randomUUID()}@shop.example`;
  await deliverMessage(createMessage({from: contactAddress, to: alias.value}));
  replyAddress = (await readMail(user.email))[0].from;
});

it('sends the reply of an owner with SPF and no DMARC record from the alias alone', async () => {
  const headers = [
    'Subject: Re: Order',
    `Sender: ${user.email}`,
    'Received: from ruths-laptop.mail.example',
    'References: <first@shop.example> <second@mail.example>',
  ];

  const reply = await deliverMessage(
    createReply({
      from: `Ruth Miller <${user.email}>`,
      sender: user.email,
      headers,
      body: 'Thank you',
    }),
  );

  expect(reply).toMatch(/^250 /);
  const message = await readNewestMessage(contactAddress);
  expect(message).toMatchObject({
    from: {name: '', address: alias.value},
    subject: 'Re: Order',
    references: '<first@shop.example>',
  });
  expect(message.text.trim()).toBe('Thank you');
  expect(message.raw.toString()).not.toMatch(/mail\.example|Ruth Miller/);
});

it.each([
  ['the quoted history', () => `Thanks\r\n\r\nOn Monday, Ruth <${user.email}> wrote:\r\n> Hello`],
  ['the owner’s own words', () => `I registered as ${user.email}`],
])('refuses a reply with the real address in %s, and tells the owner', async (_name, getBody) => {
  expect(await deliverMessage(createReply({body: getBody()}))).toMatch(/^550 .*real address/);
  expect(await readMail(contactAddress)).toEqual([]);
  expect(await readNotices()).toMatchObject([
    {text: expect.stringContaining('We never change what you write')},
  ]);
});

it('answers a stranger, a forged owner and a replayed message alike, and tells the owner once', async () => {
  const {clock} = createTestDependencies();
  const replayed = {...createReply(), bytes: createReply({to: 'friend@shop.example'}).bytes};

  const replies = [
    await deliverMessage(createReply({from: 'stranger@mail.example'}), {clock}),
    await deliverMessage(createReply({ip: '192.0.2.9'}), {clock}),
    await deliverMessage(replayed, {clock}),
  ];

  expect(replies).toEqual(Array(3).fill(NOT_OWNER));
  expect(await readMail(contactAddress)).toEqual([]);
  expect(await readNotices()).toHaveLength(1);
});

describe('a message that only DKIM authenticates', () => {
  const {resolveDns: resolveDevelopmentDns} = createMailDependencies();
  // The owner's provider publishes the development key.
  const resolveDns = (name, type) =>
    resolveDevelopmentDns(name.replace('_domainkey.mail.', '_domainkey.alias.'), type);

  async function deliverSigned(to, unsignedText = '') {
    const {envelope} = createReply({ip: '192.0.2.9'});
    const {bytes} = createReply({to});
    const {DKIM_SELECTOR: selector, DKIM_PRIVATE_KEY: privateKey} = process.env;
    const signatureData = [{signingDomain: 'mail.example', selector, privateKey}];
    const {signatures} = await dkimSign(bytes, {signatureData, signTime: new Date()});
    return deliverMessage(
      {envelope, bytes: Buffer.from(unsignedText + signatures + bytes)},
      {resolveDns},
    );
  }

  it('is sent if its signed To holds the reply address', async () => {
    expect(await deliverSigned(replyAddress)).toMatch(/^250 /);
  });

  it('is refused if only an unsigned Cc holds the reply address', async () => {
    expect(await deliverSigned('friend@shop.example', `Cc: ${replyAddress}\r\n`)).toBe(NOT_OWNER);
  });
});

it('signs no reply that can be replayed as forwarded mail from another sender', async () => {
  await deliverMessage(createReply());
  const {raw} = await readNewestMessage(contactAddress);
  const replayed = [
    'Authentication-Results: mx.google.com; dkim=pass; dmarc=pass',
    `${FORWARDED_SENDER_HEADER}: v=1&name=&address=alerts%40bank.example&spf=pass&dkim=pass&dmarc=pass`,
    raw,
  ].join('\r\n');

  const {sender} = await analyzeEmail(replayed, {
    authservId: 'mx.google.com',
    aliasDomain: 'alias.example',
  });

  expect(sender.address).toBe(alias.value);
});

it('refuses an address that never wrote to the alias', async () => {
  const to = getReplyAddress(alias, 'stranger@shop.example');

  expect(await deliverMessage(createReply({to}))).toMatch(/^550 5\.1\.1/);
});

it('does not pass on an out-of-office message', async () => {
  await deliverMessage(createReply({headers: ['Auto-Submitted: auto-replied']}));

  expect(await readMail(contactAddress)).toEqual([]);
});

it('defers a reply past the hourly limit', async () => {
  const dependencies = createTestDependencies();
  const {clock} = dependencies;
  await Promise.all(
    Array.from({length: REPLY_LIMIT.maxCount}, () =>
      consumeRateLimit(dependencies, REPLY_LIMIT, user.userId),
    ),
  );

  expect(await deliverMessage(createReply(), {clock})).toMatch(/^451 /);
  clock.advance(HOUR_MS);
  expect(await deliverMessage(createReply(), {clock})).toMatch(/^250 /);
});
