import type {AccountDraft} from '@porchlight/core/schemas/authAccount';
import {sha1} from '@noble/hashes/legacy.js';
import {base32nopad} from '@scure/base';
import {createTransferUri} from './transferUri';

const ADDRESS = 'ruth@mail.example';

function createSecretBytes(issuer: string): Uint8Array {
  return sha1(new TextEncoder().encode(issuer));
}

function createSampleAccount(issuer: string, account = ADDRESS): AccountDraft {
  const secret_enc = base32nopad.encode(createSecretBytes(issuer));
  return {issuer, account, secret_enc, algorithm: 'SHA1', digits: 6, period: 30};
}

function createUri(type: string, issuer: string): string {
  const {secret_enc} = createSampleAccount(issuer);
  return `otpauth://${type}/${encodeURIComponent(issuer)}:${ADDRESS}?secret=${secret_enc}`;
}

function createTransferBatch(batchIndex: number, issuers: string[]): string {
  const entries = issuers.map(issuer => ({
    issuer,
    name: ADDRESS,
    secret: createSecretBytes(issuer),
  }));
  return createTransferUri(entries, {batchCount: 2, batchIndex});
}

export const SAMPLE_AUTH_ACCOUNTS = [
  createSampleAccount('North Bank'),
  createSampleAccount('Mail'),
  createSampleAccount('Pharmacy', 'ruth.miller'),
];

export function createManyAuthAccounts(accountCount: number): AccountDraft[] {
  return [
    {
      ...createSampleAccount(
        'Association of Retired Teachers and Librarians Credit Union',
        'ruth.elizabeth.miller.personal@members.mail.example',
      ),
      algorithm: 'SHA256',
      digits: 8,
      period: 60,
    },
    ...Array.from({length: accountCount - 1}, (_, index) =>
      createSampleAccount(`Website ${String(index + 1).padStart(3, '0')}`),
    ),
  ];
}

export const SAMPLE_QR_CODES = {
  'Account QR code': createUri('totp', 'Garden Club'),
  'Steam QR code': createUri('steam', 'Steam'),
  'Transfer QR code 1 of 2': createTransferBatch(0, ['Library', 'Pension Office']),
  'Transfer QR code 2 of 2': createTransferBatch(1, ['Photos']),
};

/** In Ente Auth's format: two new accounts, one that the sample account has, one unsupported. */
export const SAMPLE_EXPORT_TEXT = [
  createUri('totp', 'Book Shop'),
  createUri('totp', 'Water Company'),
  createUri('totp', 'North Bank'),
  createUri('hotp', 'Old Office'),
].join('\n');
