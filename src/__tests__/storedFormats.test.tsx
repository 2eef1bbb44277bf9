// The samples are frozen: they stand for what users have stored. Add to them, but never edit them.
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {updateAliasCallable} from '@porchlight/core/api/aliases';
import {reportFamilyStatusCallable} from '@porchlight/core/api/family';
import {openBlocklist} from '@porchlight/core/blocklist/blocklist';
import {applyDelta} from '@porchlight/core/blocklist/delta';
import * as tunnelFiles from '@porchlight/core/filter-host/tunnelFiles';
import {parseUrl} from '@porchlight/core/links/url';
import {decryptBackup} from '@porchlight/core/otp/backup';
import {parseImportFile} from '@porchlight/core/otp/import/importFile';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {readVault} from '../features/authenticator/vaultStorage';
import {getCredentialStore} from '../features/email-security/credentials';
import {FEATURES} from '../navigation/features';
import {openStorage} from '../services/storage';
import {createTestServices} from './support/createTestServices';

const SOURCE_DIRECTORY = path.join(__dirname, '..');

const readSample = (name: string) =>
  new Uint8Array(readFileSync(path.join(__dirname, 'fixtures/version1', name)));
const readSampleText = (name: string) => Buffer.from(readSample(name)).toString();
const readSampleJson = (name: string) => JSON.parse(readSampleText(name));

/** Most getters are private to their module, so each is recorded as it is defined. */
jest.mock('../services/storage', () => {
  const storage = jest.requireActual('../services/storage');
  const gettersByKey = new Map();
  function defineStoredValue(definition) {
    gettersByKey.set(definition.key, storage.defineStoredValue(definition));
    return gettersByKey.get(definition.key);
  }
  return {...storage, defineStoredValue, gettersByKey};
});

describe('AsyncStorage', () => {
  const entries = readSampleJson('asyncStorage.json');
  const {gettersByKey} = jest.requireMock('../services/storage');

  beforeAll(() => {
    readdirSync(SOURCE_DIRECTORY, {recursive: true, encoding: 'utf8'})
      .filter(name => /\.tsx?$/.test(name) && !name.includes('__tests__'))
      .map(name => path.join(SOURCE_DIRECTORY, name))
      .filter(file => /= define(StoredValue|CachedQuery)\b/.test(readFileSync(file, 'utf8')))
      .forEach(file => jest.requireActual(file));
  });

  it('has a sample of every stored value', () => {
    expect(Object.keys(entries)).toEqual(expect.arrayContaining([...gettersByKey.keys()]));
  });

  it.each(Object.keys(entries))('opens %s whole', async key => {
    await AsyncStorage.setItem(`porchlight/user/sample/${key}`, JSON.stringify(entries[key]));

    const stored = gettersByKey.get(key)({storage: await openStorage('user/sample')});

    expect({value: stored.getState()}).toMatchObject({value: entries[key].value});
  });

  const actions = entries.action_queue.value;

  it.each(actions)('has a handler for a queued $kind', ({kind, payload}) => {
    const handlers = FEATURES.flatMap(feature => feature.actions ?? []);

    const handler = handlers.find(candidate => candidate.kind === kind);

    expect(handler.payloadSchema.parse(payload)).toMatchObject(payload);
  });

  it.each([updateAliasCallable, reportFamilyStatusCallable])(
    'accepts a queued request to $name',
    ({name, requestSchema}) => {
      const {request} = actions.find(({payload}) => payload.name === name).payload;

      expect(requestSchema.parse(request)).toMatchObject(request);
    },
  );
});

describe('secure storage', () => {
  it('opens the vault with its key', async () => {
    const services = createTestServices();
    const [[keyName, keyText]] = Object.entries(readSampleJson('protectedSecrets.json'));
    await services.secureStore.setProtectedSecret(keyName, keyText, 'Prompt');
    const fileName = 'authenticator-vault.json';
    await services.files.privateDirectory.writeText(fileName, readSampleText(fileName));

    const vault = await readVault(services);

    expect(vault.accounts).toMatchObject(readSampleJson('accounts.json'));
  });

  it('opens the mail tokens', async () => {
    const services = createTestServices();
    const {userId, credentials} = readSampleJson('mail-credentials.json');
    await services.secureStore.setSecret(
      'mail-credentials',
      readSampleText('mail-credentials.json'),
    );

    expect(await getCredentialStore({services, userId}).read()).toMatchObject(credentials);
  });
});

it('restores a backup of the codes', async () => {
  const {backup} = parseImportFile(readSample('backup.json'));

  const accounts = await decryptBackup(crypto, backup, 'maple river quiet harbor');

  expect(accounts).toMatchObject(readSampleJson('accounts.json'));
});

describe('the tunnel’s directory', () => {
  const openList = () => openBlocklist(readSample(`tunnel/${tunnelFiles.BLOCKLIST_FILE_NAME}`));

  it.each(Object.values(tunnelFiles).filter(file => file.schema))(
    'opens $name whole',
    async file => {
      const store = {readFile: async name => readSample(`tunnel/${name}`)};
      const {content} = readSampleJson(`tunnel/${file.name}`);

      expect({content: await tunnelFiles.readJsonFile(store, file)}).toMatchObject({content});
    },
  );

  it.each([
    ['https://www.phishing.example/', 'phishing'],
    ['https://files.example/login', 'phishing'],
    ['https://files.example/', null],
    ['https://scam.example/', 'scam'],
    ['https://allowed.scam.example/', null],
    ['https://fake-bank.example/', 'fake_bank'],
    ['https://malware.example/', 'malware'],
    ['https://download.example/', 'download'],
    ['https://adult.example/', 'adult'],
  ])('finds %s in the blocklist as %s', (url, category) => {
    expect(openList().findUrlCategory(parseUrl(url), true)).toBe(category);
  });

  it('applies a delta to the blocklist', () => {
    const list = applyDelta(openList(), readSample('blocklist-delta.bin'));

    const categories = ['malware.example', 'new.example'].map(host =>
      list.findHostCategory(host, false),
    );

    expect(categories).toEqual([null, 'malware']);
  });
});
