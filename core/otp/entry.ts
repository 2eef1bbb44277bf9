import {
  digitsSchema,
  otpAlgorithmSchema,
  periodSchema,
  type AccountDraft,
  type AccountName,
} from '../schemas/authAccount';
import {normalizeName} from './accountName';
import {normalizeSecret} from './secret';

export const DEFAULT_ALGORITHM = 'SHA1';
export const DEFAULT_DIGITS = 6;
export const DEFAULT_PERIOD_SECONDS = 30;

type OptionalField = string | number | null | undefined;

/** An account as a QR code or an export describes it. Absent or empty fields take their defaults. */
export interface RawEntry extends AccountName {
  secret: string;
  type?: OptionalField;
  algorithm?: OptionalField;
  digits?: OptionalField;
  period?: OptionalField;
}

export type SkipReason =
  | {kind: 'unsupported_type' | 'unsupported_algorithm' | 'unsupported_digits'; value: string}
  | {kind: 'invalid_secret' | 'invalid_period' | 'malformed' | 'trashed' | 'duplicate'};

export interface SkippedEntry {
  status: 'skipped';
  name: AccountName;
  reason: SkipReason;
}

export type ParsedEntry = {status: 'valid'; draft: AccountDraft} | SkippedEntry;

const MAX_REPORTED_VALUE_LENGTH = 20;

export function createValidEntry(draft: AccountDraft): ParsedEntry {
  return {status: 'valid', draft};
}

export function skipEntry({issuer, account}: AccountName, reason: SkipReason): SkippedEntry {
  return {
    status: 'skipped',
    name: {issuer: normalizeName(issuer), account: normalizeName(account)},
    reason,
  };
}

/** Reports an entry that has no readable name by its location, such as "Line 3". */
export function skipMalformedEntry(locationLabel: string): SkippedEntry {
  return skipEntry({issuer: locationLabel, account: ''}, {kind: 'malformed'});
}

function readField(value: OptionalField, defaultValue: string | number): string {
  const text = normalizeName(String(value ?? '')) || String(defaultValue);
  return text.slice(0, MAX_REPORTED_VALUE_LENGTH).toUpperCase();
}

function parseDecimal(text: string): number {
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

/** Validates an entry from any source. An unknown value never falls back to a default. */
export function parseEntry(entry: RawEntry): ParsedEntry {
  const type = readField(entry.type, 'TOTP');
  if (type !== 'TOTP') {
    return skipEntry(entry, {kind: 'unsupported_type', value: type});
  }
  const algorithmName = readField(entry.algorithm, DEFAULT_ALGORITHM);
  const algorithm = otpAlgorithmSchema.safeParse(algorithmName.replace('-', ''));
  if (!algorithm.success) {
    return skipEntry(entry, {kind: 'unsupported_algorithm', value: algorithmName});
  }
  const digitsText = readField(entry.digits, DEFAULT_DIGITS);
  const digits = digitsSchema.safeParse(parseDecimal(digitsText));
  if (!digits.success) {
    return skipEntry(entry, {kind: 'unsupported_digits', value: digitsText});
  }
  const period = periodSchema.safeParse(
    parseDecimal(readField(entry.period, DEFAULT_PERIOD_SECONDS)),
  );
  if (!period.success) {
    return skipEntry(entry, {kind: 'invalid_period'});
  }
  const secret = normalizeSecret(entry.secret);
  if (secret === null) {
    return skipEntry(entry, {kind: 'invalid_secret'});
  }
  return createValidEntry({
    issuer: normalizeName(entry.issuer),
    account: normalizeName(entry.account),
    secret_enc: secret,
    algorithm: algorithm.data,
    digits: digits.data,
    period: period.data,
  });
}
