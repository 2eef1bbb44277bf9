import {webcrypto} from 'node:crypto';
import fc from 'fast-check';
import {
  catchParseError,
  corruptBytes,
  corruptJson,
  getRunParameters,
  mixTokens,
} from '../../../dev/testing/properties';
import {authAccountSchema} from '../../schemas/authAccount';
import {createBackup} from '../backup';
import {importAesKey, KEY_LENGTH_BYTES} from '../encryption';
import {ImportError} from '../import/importError';
import {parseImportFile} from '../import/importFile';
import {decryptVault, encryptVault, parseVaultFile} from '../vaultFile';
import {createAccount, encodeText, SECRET} from './fixtures';

const SETTINGS = {digits: 6, period: 30};
const AEGIS_EXPORT = {
  db: {
    entries: [
      {
        type: 'totp',
        name: 'ann',
        issuer: 'Shop',
        info: {secret: SECRET, algo: 'SHA1', ...SETTINGS},
      },
    ],
  },
};
const TWO_FAS_EXPORT = {
  services: [{name: 'Shop', secret: SECRET, otp: {account: 'ann', tokenType: 'TOTP', ...SETTINGS}}],
};
const URI_LISTS = mixTokens(
  ...['\notpauth://totp/', `?secret=${SECRET}`, '&issuer=', '&digits=', '&period=', '&algorithm='],
  ...['Shop:ann', '8', 'SHA256', '%', '%E2%80%AE', '%00', '\r', 'x'.repeat(199), '😀'],
);

function corruptJsonFile(json) {
  return fc.oneof(
    corruptBytes(encodeText(JSON.stringify(json))),
    corruptJson(json).map(value => encodeText(JSON.stringify(value))),
  );
}

it.each([
  ['an Aegis export', corruptJsonFile(AEGIS_EXPORT)],
  ['a 2FAS export', corruptJsonFile(TWO_FAS_EXPORT)],
  ['a list of URIs', URI_LISTS.map(encodeText)],
])('imports only accounts that the vault can store from a corruption of %s', (_name, files) => {
  const property = fc.property(files, bytes => {
    const entries = catchParseError(ImportError, () => parseImportFile(bytes))?.entries ?? [];

    const accounts = entries.flatMap(({draft}) => (draft ? createAccount(draft) : []));
    expect(accounts.map(account => authAccountSchema.parse(account))).toEqual(accounts);
  });

  fc.assert(property, getRunParameters(300));
});

it('reads a corrupt backup as a backup, or throws ImportError', async () => {
  const backup = await createBackup(webcrypto, [createAccount()], 'a long password');
  const property = fc.property(corruptJsonFile(JSON.parse(backup)), bytes => {
    const file = catchParseError(ImportError, () => parseImportFile(bytes));

    expect([undefined, 'backup']).toContain(file?.source);
  });

  fc.assert(property, getRunParameters(300));
});

it('never reads other accounts from a corrupt vault', async () => {
  const key = {id: 'key', aesKey: await importAesKey(webcrypto, new Uint8Array(KEY_LENGTH_BYTES))};
  const accounts = [createAccount()];
  const vault = JSON.parse(await encryptVault(webcrypto, key, accounts));
  const readVault = async bytes =>
    decryptVault(webcrypto, key, parseVaultFile(new TextDecoder().decode(bytes)));
  const property = fc.asyncProperty(corruptJsonFile(vault), async bytes => {
    expect([null, accounts]).toContainEqual(await readVault(bytes).catch(() => null));
  });

  await fc.assert(property, getRunParameters());
});
