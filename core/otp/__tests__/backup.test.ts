import {createDecipheriv, pbkdf2Sync} from 'node:crypto';
import {createBackup, decryptBackup} from '../backup';
import {parseImportFile} from '../import/importFile';
import {createAccount, encodeText, SECRET} from './fixtures';

const PASSWORD = "ann's café garden";
const ACCOUNTS = [createAccount({issuer: 'Crédit 銀行'})];
let backupText;

beforeAll(async () => {
  backupText = await createBackup(crypto, ACCOUNTS, PASSWORD);
});

async function restoreBackup(text, password) {
  return decryptBackup(crypto, parseImportFile(encodeText(text)).backup, password);
}

function editBackup(changes) {
  return JSON.stringify({...JSON.parse(backupText), ...changes});
}

it('restores the accounts', async () => {
  expect(await restoreBackup(backupText, PASSWORD)).toEqual(ACCOUNTS);
});

it('accepts the password as another keyboard types it', async () => {
  expect(await restoreBackup(backupText, 'ann’s cafe\u0301 garden ')).toEqual(ACCOUNTS);
});

it('holds no secret or name in plain text', () => {
  expect(backupText).not.toMatch(new RegExp(`${SECRET}|Crédit`));
});

it('opens with standard primitives, as documented', () => {
  const {kdf, nonce, ciphertext} = JSON.parse(backupText);
  const key = pbkdf2Sync(PASSWORD, Buffer.from(kdf.salt, 'base64'), 600_000, 32, 'sha256');
  const bytes = Buffer.from(ciphertext, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from(nonce, 'base64'))
    .setAAD(Buffer.from('porchlight-backup/1'))
    .setAuthTag(bytes.subarray(-16));

  const plaintext = Buffer.concat([decipher.update(bytes.subarray(0, -16)), decipher.final()]);

  expect(JSON.parse(plaintext.toString())).toEqual({accounts: ACCOUNTS});
});

it('uses a new salt and nonce for each backup', async () => {
  const first = JSON.parse(backupText);
  const second = JSON.parse(await createBackup(crypto, ACCOUNTS, PASSWORD));

  expect(second.kdf.salt).not.toBe(first.kdf.salt);
  expect(second.nonce).not.toBe(first.nonce);
});

it('refuses to create a backup with a short password', async () => {
  await expect(createBackup(crypto, ACCOUNTS, 'short      ')).rejects.toThrow(RangeError);
});

it('rejects a wrong password', async () => {
  await expect(restoreBackup(backupText, 'another password')).rejects.toMatchObject({
    reason: 'wrong_password',
  });
});

it.each([
  ['truncated', 'damaged', () => backupText.slice(0, -30)],
  ['altered', 'wrong_password', () => editBackup({nonce: 'AAAAAAAAAAAAAAAA'})],
  ['from a later release', 'newer_version', () => editBackup({version: 2})],
  ['too slow to derive', 'damaged', () => backupText.replace('600000', '2000000000')],
])('rejects a backup that is %s as %s', async (_, reason, getText) => {
  await expect(restoreBackup(getText(), PASSWORD)).rejects.toMatchObject({reason});
});
