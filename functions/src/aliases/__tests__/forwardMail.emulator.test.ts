import {randomBytes} from 'node:crypto';
import {ENVELOPE_HEADER} from '@porchlight/core/api/mailGateway';
import {analyzeEmail} from '@porchlight/core/email/analyzeEmail';
import {parseForwardedSender} from '@porchlight/core/email/forwardedSender';
import {authenticate} from 'mailauth';
import {sendToGateway} from '../../../../dev/aliases/senders';
import {ALIAS_SETTINGS, FUNCTIONS_URL} from '../../../../dev/aliases/settings';
import {readAlias} from '../../../../dev/testing/aliases';
import {readMail} from '../../../../dev/testing/mail';
import {MAX_CONNECTIONS_PER_CLIENT} from '../../../../gateways/mail/src/connectionLimit';
import {createFunctionsClient} from '../../../../gateways/mail/src/functionsClient';
import {startMailGateway} from '../../../../gateways/mail/src/gateway';
import {getUserCollection} from '../../shared/documents';
import {getBounceAddress} from '../mail/addresses';
import {receiveMail} from '../mail/receiveMail';
import {changeAlias} from '../updateAlias';
import {
  createMailDependencies,
  createMessage,
  createUserWithAlias,
  deliverMessage,
  readNewestMessage,
  SHOP_ADDRESS,
} from './mailFixtures';

jest.mock('firebase-functions/logger');

const dependencies = createMailDependencies();
const ACCEPTED = /^250 /;

const verifyMessage = raw =>
  authenticate(raw, {
    ip: '192.0.2.1',
    sender: 'relay@relay.example',
    resolver: dependencies.resolveDns,
    disableBimi: true,
  });

const readOriginalSenders = ({headers}) =>
  headers
    .filter(({key}) => key === 'x-porchlight-original-sender')
    .map(({value}) => parseForwardedSender(value));

let user;
let alias;

beforeEach(async () => {
  ({user, alias} = await createUserWithAlias());
});

it('forwards through the gateway and the function, intact and signed so that DMARC passes', async () => {
  const attachment = randomBytes(200_000);
  const text = 'Grüße 📦\n.\nSecond line\n';

  const reply = await sendToGateway({
    from: {name: 'Gärtnerei', address: SHOP_ADDRESS},
    to: alias.value.toUpperCase(),
    subject: 'Ihre Bestellung ✓',
    text,
    attachments: [{filename: 'receipt.pdf', content: attachment}],
  });

  expect(reply).toMatch(ACCEPTED);
  const message = await readNewestMessage(user.email);
  expect(message).toMatchObject({
    subject: 'Ihre Bestellung ✓',
    from: {name: 'Gärtnerei (orders at shop.example)'},
  });
  expect(message.text.trim()).toBe(text.trim());
  expect(Buffer.from(message.attachments[0].content).equals(attachment)).toBe(true);
  const {dkim, dmarc} = await verifyMessage(message.raw);
  expect(dkim.results).toMatchObject([{signingDomain: 'alias.example', status: {result: 'pass'}}]);
  expect(dmarc.status.result).toBe('pass');
  expect(await readAlias(alias)).toMatchObject({forwarded_count: 1, blocked_count: 0});
});

it('refuses a gateway with the wrong secret', async () => {
  const handleMail = createFunctionsClient(FUNCTIONS_URL, 'wrong');

  await expect(handleMail(createMessage({to: alias.value}).envelope)).rejects.toThrow(/401/);
});

it('refuses a malformed envelope', async () => {
  const response = await fetch(`${FUNCTIONS_URL}/receiveAliasMail`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${ALIAS_SETTINGS.MAIL_GATEWAY_SECRET}`,
      [ENVELOPE_HEADER]: '%',
    },
  });

  expect(response.status).toBe(400);
});

it('delivers and counts each of 200 concurrent SMTP messages once', async () => {
  const subjects = Array.from({length: 200}, (_, index) => `Message ${index}`);
  const mailer = {send: jest.fn().mockResolvedValue()};
  // One gateway would defer this client's connections past MAX_CONNECTIONS_PER_CLIENT.
  const gateways = await Promise.all(
    Array.from({length: Math.ceil(subjects.length / MAX_CONNECTIONS_PER_CLIENT)}, () =>
      startMailGateway({
        hostname: 'mx.alias.example',
        port: 0,
        listenAddress: '127.0.0.1',
        tls: null,
        handleMail: (envelope, bytes) => receiveMail({...dependencies, mailer}, envelope, bytes),
      }),
    ),
  );

  const replies = await Promise.all(
    subjects.map((subject, index) => {
      const {port} = gateways[index % gateways.length];
      return sendToGateway({from: SHOP_ADDRESS, to: alias.value, subject}, port);
    }),
  ).finally(() => Promise.all(gateways.map(gateway => gateway.stop())));

  const sentSubjects = mailer.send.mock.calls.map(([{raw}]) => /^Subject: (.*)/m.exec(raw)[1]);
  expect(replies.filter(reply => !ACCEPTED.test(reply))).toEqual([]);
  expect(sentSubjects.sort()).toEqual(subjects.sort());
  expect(await readAlias(alias)).toMatchObject({forwarded_count: 200});
}, 180_000);

it('keeps an 8-bit body byte for byte under the signature', async () => {
  const {envelope, bytes} = createMessage({
    to: alias.value,
    headers: ['Subject: Café', 'Content-Transfer-Encoding: 8bit'],
  });
  const body = Buffer.from('Caf\xe9  \r\n', 'latin1');

  await deliverMessage({envelope, bytes: Buffer.concat([bytes, body])});

  const {raw, subject} = await readNewestMessage(user.email);
  expect(raw.subarray(-body.length)).toEqual(body);
  expect(subject).toBe('Café');
  expect((await verifyMessage(raw)).dmarc.status.result).toBe('pass');
});

it('neither delivers nor counts a retry twice', async () => {
  const {envelope, bytes} = createMessage({to: alias.value});
  await deliverMessage({envelope, bytes});

  const reply = await deliverMessage({
    envelope,
    bytes: Buffer.concat([Buffer.from('Received: by backup\r\n'), bytes]),
  });

  expect(reply).toMatch(ACCEPTED);
  expect(await readMail(user.email)).toHaveLength(1);
  expect(await readAlias(alias)).toMatchObject({forwarded_count: 1});
});

it('delivers each of two identical messages that have neither Message-ID nor Date', async () => {
  const {envelope} = createMessage({to: alias.value});
  const bytes = Buffer.from(`From: ${SHOP_ADDRESS}\r\nSubject: Door opened\r\n\r\nFront door\r\n`);

  await deliverMessage({envelope, bytes});
  await deliverMessage({envelope, bytes});

  expect(await readMail(user.email)).toHaveLength(2);
});

it('rejects mail to a paused alias at RCPT, and counts one block for the transaction', async () => {
  await changeAlias(dependencies, user, {alias_id: alias.id, state: 'paused'});
  const envelope = {...createMessage({to: alias.value}).envelope, command: 'RCPT'};

  const replies = [await deliverMessage({envelope}), await deliverMessage({envelope})];

  expect(replies).toEqual(Array(2).fill(expect.stringMatching(/^550 5\.2\.1/)));
  expect(await readAlias(alias)).toMatchObject({forwarded_count: 0, blocked_count: 1});
});

it('rejects mail to a deleted alias, and does not recreate it', async () => {
  await changeAlias(dependencies, user, {alias_id: alias.id, state: 'deleted'});

  expect(await deliverMessage(createMessage({to: alias.value}))).toMatch(/^550 5\.1\.1/);
  expect(await readAlias(alias)).toBeNull();
});

it('is no open relay', async () => {
  expect(await deliverMessage(createMessage({to: user.email}))).toBe('550 5.7.1 Relaying denied');
});

it.each(['postmaster', 'Postmaster@alias.example', 'abuse@alias.example'])(
  'attaches mail to %s, even if it is forged, for the operator',
  async to => {
    const mailer = {send: jest.fn().mockResolvedValue()};
    const {envelope, bytes} = createMessage({from: 'alerts@bank.example', to});

    await deliverMessage({envelope: {...envelope, command: 'RCPT'}}, {mailer});
    const reply = await deliverMessage({envelope, bytes}, {mailer});

    expect(reply).toMatch(ACCEPTED);
    expect(mailer.send.mock.calls).toMatchObject([
      [{to: ALIAS_SETTINGS.POSTMASTER_ADDRESS, attachments: [{content: bytes}]}],
    ]);
  },
);

it('removes the fields that would make a mail app write from the real address', async () => {
  const headers = [
    'Cc: other@shop.example',
    'Reply-To: help@shop.example',
    'Disposition-Notification-To: spy@shop.example',
    'List-Unsubscribe: <mailto:stop@shop.example>, <https://shop.example/stop>',
  ];

  await deliverMessage(createMessage({to: alias.value, headers}));

  const {raw, cc, replyTo} = await readNewestMessage(user.email);
  expect(cc).toBeUndefined();
  expect(replyTo).toEqual([
    {name: 'help at shop.example', address: expect.stringMatching(/@alias\.example$/)},
  ]);
  expect(raw.toString()).toContain('List-Unsubscribe: <https://shop.example/stop>\r\n');
  expect(raw.toString()).not.toContain('spy@');
});

describe('forged mail', () => {
  it('is rejected when the From domain asks for that', async () => {
    const reply = await deliverMessage(
      createMessage({from: 'alerts@bank.example', to: alias.value}),
    );

    expect(reply).toMatch(/^550 5\.7\.26/);
    expect(await readMail(user.email)).toEqual([]);
  });

  it('is rejected when a second From hides it from DMARC', async () => {
    const message = createMessage({to: alias.value, headers: ['From: alerts@bank.example']});

    expect(await deliverMessage(message)).toMatch(/^550 5\.6\.0/);
  });

  it.each([
    ['full-width brackets', 'Bank （alerts at bank.example）'],
    ['an encoded word', '=?utf-8?Q?Bank_=28alerts_at_bank.example=29?='],
  ])('cannot imitate an address in its name with %s', async (_name, displayName) => {
    const from = `=?utf-8?B?${Buffer.from(displayName).toString('base64')}?= <${SHOP_ADDRESS}>`;

    await deliverMessage(createMessage({from, sender: SHOP_ADDRESS, to: alias.value}));

    const {name} = (await readNewestMessage(user.email)).from;
    expect(name).toMatch(/^[^(（]+\(orders at shop\.example\)$/);
  });

  it('is otherwise marked, in its name and in one signed header that Email Security judges', async () => {
    const headers = [
      'X-Porchlight-Original-Sender: v=1&name=&address=a%40b.example&spf=pass&dkim=pass&dmarc=pass',
    ];

    await deliverMessage(createMessage({from: 'office@club.example', to: alias.value, headers}));

    const message = await readNewestMessage(user.email);
    expect(message.from.name).toBe('Unverified sender: office at club.example');
    expect(readOriginalSenders(message)).toMatchObject([
      {address: 'office@club.example', authentication: {spf: 'fail', dmarc: 'fail'}},
    ]);
    const tampered = message.raw.toString().replace('address=office', 'address=owners');
    expect((await verifyMessage(tampered)).dmarc.status.result).toBe('fail');
    const delivered = `Authentication-Results: mx.google.com; dkim=pass; dmarc=pass\r\n${message.raw}`;
    const verdict = await analyzeEmail(delivered, {
      authservId: 'mx.google.com',
      aliasDomain: 'alias.example',
    });
    expect(verdict.sender.address).toBe('office@club.example');
  });

  it('cannot pass while DNS fails', async () => {
    const resolveDns = () =>
      Promise.reject(Object.assign(new Error('timeout'), {code: 'ETIMEOUT'}));

    const reply = await deliverMessage(
      createMessage({from: 'alerts@bank.example', to: alias.value}),
      {resolveDns},
    );

    expect(reply).toMatch(/^451 /);
  });
});

describe('loops', () => {
  it('end when a forwarded message returns', async () => {
    const original = createMessage({to: alias.value});
    await deliverMessage(original);
    const {raw} = await readNewestMessage(user.email);

    expect(await deliverMessage({envelope: original.envelope, bytes: raw})).toMatch(ACCEPTED);
    expect(await readMail(user.email)).toHaveLength(1);
  });

  it('end when the owner’s mailbox answers automatically', async () => {
    await deliverMessage(
      createMessage({from: user.email, to: alias.value, headers: ['Auto-Submitted: auto-replied']}),
    );

    expect(await readMail(user.email)).toEqual([]);
  });

  it('end at the hop limit', async () => {
    const message = createMessage({to: alias.value, headers: Array(31).fill('Received: by relay')});

    expect(await deliverMessage(message)).toMatch(/^554 5\.4\.6/);
  });
});

describe('delivery failures', () => {
  const createBounce = () =>
    createMessage({
      from: 'mailer-daemon@mail.example',
      sender: '',
      to: getBounceAddress(alias),
      headers: ['Content-Type: multipart/report; report-type=delivery-status; boundary=b'],
      body: `--b\r\n\r\nFinal-Recipient: rfc822; ${user.email}\r\nAction: failed\r\n--b--`,
    });

  it('are deferred without the real address, and the retry is delivered', async () => {
    const mailer = {send: jest.fn().mockRejectedValue(new Error(`550 ${user.email} is full`))};
    const message = createMessage({to: alias.value});

    const replies = [
      await deliverMessage(message, {mailer}),
      await deliverMessage(message, {mailer}),
    ];
    await deliverMessage(message);

    expect(replies).toEqual(
      Array(2).fill('451 4.3.0 The message cannot be delivered now. Try again later'),
    );
    expect(await readAlias(alias)).toMatchObject({forwarded_count: 1, failed_count: 1});
  });

  it('return to our own envelope sender, are never relayed, and raise one alert', async () => {
    const mailer = {send: jest.fn().mockResolvedValue()};
    const alerts = getUserCollection(dependencies.firestore, user.userId, 'alerts');
    await deliverMessage(createMessage({to: alias.value}), {mailer});

    for (let count = 0; count < 3; count++) {
      await deliverMessage(createBounce(), {mailer});
    }
    await (await alerts.get()).docs[0].ref.update({read: true});
    await deliverMessage(createBounce(), {mailer});

    expect(mailer.send.mock.calls).toMatchObject([[{envelope: {from: getBounceAddress(alias)}}]]);
    expect(await readAlias(alias)).toMatchObject({forwarded_count: 0, failed_count: 4});
    expect((await alerts.get()).docs.map(alert => alert.data())).toMatchObject([
      {source: 'alias', severity: 'warn', ref_id: alias.id, read: true},
    ]);
  });

  it('cannot be reported by a third party', async () => {
    const to = alias.value.replace('@', `+bounce-${'0'.repeat(24)}@`);

    expect(await deliverMessage(createMessage({to}))).toMatch(/^550 5\.1\.1/);
  });
});
