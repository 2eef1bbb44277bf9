import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {DAY_MS} from '@porchlight/core/time';
import {addAlias} from '../../functions/src/aliases/createAlias';
import {getAliasReference} from '../../functions/src/aliases/documents';
import {addPoolNumbers} from '../../functions/src/aliases/sms/numberPool';
import {changeAlias} from '../../functions/src/aliases/updateAlias';
import type {Dependencies} from '../../functions/src/shared/dependencies';
import {createFunctionsClient} from '../../gateways/mail/src/functionsClient';
import {startMailGateway} from '../../gateways/mail/src/gateway';
import {startDnsServer} from '../aliases/dnsServer';
import {createAliasRouter} from '../aliases/router';
import {ALIAS_SETTINGS, createFictionalNumber, FUNCTIONS_URL} from '../aliases/settings';
import {DEV_PORTS} from '../ports';
import {saveNumberWithoutCode} from '../sample-data/accounts';
import type {DevFeature, SampleAccount, Service} from './devFeature';

const POOL_AREA_CODES = [202, 503];
const SAMPLE_FORWARDING_NUMBER = {number: '+14155550132', country: 'US'};

const SAMPLE_ALIASES = [
  {
    type: 'email',
    label: 'Shopping',
    state: 'active',
    forwarded_count: 18,
    blocked_count: 0,
    ageDays: 21,
  },
  {
    type: 'email',
    label: 'Newsletters',
    state: 'paused',
    forwarded_count: 64,
    blocked_count: 12,
    ageDays: 80,
  },
  {
    type: 'phone',
    label: 'Deliveries',
    state: 'active',
    forwarded_count: 7,
    blocked_count: 0,
    ageDays: 35,
  },
] as const;

function generateDkimKey(): string {
  const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
  return privateKey.export({type: 'pkcs8', format: 'pem'}).toString();
}

async function startService(): Promise<Service> {
  const services = [
    await startDnsServer(),
    await startMailGateway({
      hostname: 'mx.alias.example',
      port: DEV_PORTS.mailGateway,
      listenAddress: '127.0.0.1',
      tls: null,
      handleMail: createFunctionsClient(FUNCTIONS_URL, ALIAS_SETTINGS.MAIL_GATEWAY_SECRET),
    }),
  ];
  return {stop: async () => void (await Promise.all(services.map(service => service.stop())))};
}

async function seedSampleAccount(
  dependencies: Dependencies,
  account: SampleAccount,
): Promise<void> {
  const {firestore, clock} = dependencies;
  await saveNumberWithoutCode(dependencies, account.userId, SAMPLE_FORWARDING_NUMBER);
  for (const {type, label, state, ageDays, ...counters} of SAMPLE_ALIASES) {
    const {alias} = await addAlias(dependencies, account, {alias_id: randomUUID(), type, label});
    await changeAlias(dependencies, account, {alias_id: alias.id, state});
    await getAliasReference(firestore, alias).update({
      ...counters,
      created_at: clock.now() - ageDays * DAY_MS,
    });
  }
}

export const aliasFeature: DevFeature = {
  settings: {...ALIAS_SETTINGS, DKIM_PRIVATE_KEY: generateDkimKey()},
  createRouter: createAliasRouter,
  startService,
  async seedSharedData(dependencies) {
    const numbers = POOL_AREA_CODES.flatMap(areaCode =>
      Array.from({length: 100}, (_, index) => createFictionalNumber(areaCode, index)),
    );
    await addPoolNumbers(
      dependencies,
      numbers.map(number => ({number, country: 'US'})),
    );
  },
  seedSampleAccount,
};
