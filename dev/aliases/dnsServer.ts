import {createPublicKey} from 'node:crypto';
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {decode, encode, RECURSION_AVAILABLE} from '@dnsquery/dns-packet';
import {aliasMailSettings} from '../../functions/src/aliases/mail/settings';
import type {Service} from '../features/devFeature';
import {DEV_PORTS} from '../ports';

const NXDOMAIN = 3;
const LOOPBACK_SPF = 'v=spf1 ip4:127.0.0.1 -all';

function createTxtRecords(): Map<string, string> {
  const {DKIM_SELECTOR, DKIM_PRIVATE_KEY} = aliasMailSettings.get();
  const publicKey = createPublicKey(DKIM_PRIVATE_KEY).export({type: 'spki', format: 'der'});
  return new Map([
    ['alias.example', LOOPBACK_SPF],
    ['_dmarc.alias.example', 'v=DMARC1; p=reject'],
    [`${DKIM_SELECTOR}._domainkey.alias.example`, `v=DKIM1; p=${publicKey.toString('base64')}`],
    // The users' provider has SPF and no DMARC record.
    ['mail.example', LOOPBACK_SPF],
    ['shop.example', LOOPBACK_SPF],
    ['_dmarc.shop.example', 'v=DMARC1; p=reject'],
    // Local mail from these two is forged.
    ['bank.example', 'v=spf1 -all'],
    ['_dmarc.bank.example', 'v=DMARC1; p=reject'],
    ['club.example', 'v=spf1 -all'],
    ['_dmarc.club.example', 'v=DMARC1; p=none'],
  ]);
}

/** Answers the SPF, DKIM and DMARC lookups of the example domains, and forwards no query. */
export async function startDnsServer(): Promise<Service> {
  const records = createTxtRecords();
  const socket = createSocket('udp4').on('message', (bytes, {port, address}) => {
    const {id, questions = []} = decode(bytes);
    const answers = questions.flatMap(({name, type}) => {
      // A TXT record is a list of strings of at most 255 bytes.
      const data = records.get(name.toLowerCase())?.match(/.{1,255}/g);
      return data && type === 'TXT' ? [{name, type, data} as const] : [];
    });
    const flags = RECURSION_AVAILABLE | (answers.length > 0 ? 0 : NXDOMAIN);
    socket.send(encode({type: 'response', id, flags, questions, answers}), port, address);
  });
  await once(socket.bind(DEV_PORTS.dns, '127.0.0.1'), 'listening');
  return {stop: () => new Promise(resolve => socket.close(resolve))};
}
