import {generateKeyPairSync} from 'node:crypto';
import {dkimSign} from 'mailauth';
import {authenticateSender} from '../mail/authenticateSender';
import {splitMessage} from '../mail/rawMessage';

const MESSAGE =
  'From: Bank <alerts@bank.example>\r\nReply-To: help@bank.example\r\nSubject: Statement\r\n\r\nHello\r\n';
const {privateKey, publicKey} = generateKeyPairSync('ed25519');
const DKIM_KEY = publicKey.export({type: 'spki', format: 'der'}).subarray(-32).toString('base64');

async function signMessage(options = {}) {
  const key = {
    signingDomain: 'bank.example',
    selector: 'test',
    privateKey: privateKey.export({type: 'pkcs8', format: 'pem'}),
    ...options,
  };
  const {signatures} = await dkimSign(MESSAGE, {signatureData: [key], signTime: new Date()});
  return signatures + MESSAGE;
}

/** SPF passes for `spfDomain` alone, and every domain publishes the same DKIM key. */
function authenticateText(text, {spfDomain = 'relay.example', dmarcTags = ''} = {}) {
  const records = {
    [spfDomain]: 'v=spf1 ip4:192.0.2.1 -all',
    '_dmarc.bank.example': `v=DMARC1; p=reject; ${dmarcTags}`,
  };
  async function resolveDns(name) {
    const record = name.includes('._domainkey.')
      ? `v=DKIM1; k=ed25519; p=${DKIM_KEY}`
      : records[name];
    if (!record) {
      throw Object.assign(new Error(`No record for ${name}`), {code: 'ENOTFOUND'});
    }
    return [[record]];
  }
  const envelope = {client_ip: '192.0.2.1', helo: spfDomain, sender: `bounce@${spfDomain}`};
  return authenticateSender(resolveDns, envelope, splitMessage(Buffer.from(text, 'latin1')));
}

const ALIGNED = {isAligned: true, isRejected: false};
const REJECTED = {isAligned: false, isRejected: true, authentication: {dmarc: 'fail'}};

it('accepts a DKIM signature of the whole body', async () => {
  expect(await authenticateText(await signMessage())).toMatchObject(ALIGNED);
});

it('distrusts a DKIM signature of part of the body', async () => {
  expect(await authenticateText(await signMessage({maxBodyLength: 2}))).toMatchObject(REJECTED);
});

it.each([
  ['aspf=r', ALIGNED],
  ['aspf=s', REJECTED],
])('judges an SPF pass of a subdomain by %s', async (dmarcTags, expected) => {
  const sender = await authenticateText(MESSAGE, {spfDomain: 'news.bank.example', dmarcTags});

  expect(sender).toMatchObject(expected);
});

it.each([
  ['adkim=r', ALIGNED],
  ['adkim=s', REJECTED],
])('judges a DKIM signature of a subdomain by %s', async (dmarcTags, expected) => {
  const text = await signMessage({signingDomain: 'news.bank.example'});

  expect(await authenticateText(text, {dmarcTags})).toMatchObject(expected);
});

it('lets no domain vouch for its public suffix', async () => {
  const text = MESSAGE.replace('alerts@bank.example', 'bank@example');

  expect(await authenticateText(text)).toMatchObject({isAligned: false});
});

it('distrusts a signature whose signed subject is malformed, and so would not be forwarded', async () => {
  const text = (await signMessage()).replace('\r\nSubject:', '\r\nSubject: Pay now\r\nSubject\v:');

  expect(await authenticateText(text)).toMatchObject(REJECTED);
});

it('ignores a Reply-To that was added above the signed one', async () => {
  const text = `Reply-To: other@relay.example\r\n${await signMessage()}`;

  expect(await authenticateText(text)).toMatchObject({replyTo: 'help@bank.example'});
});
