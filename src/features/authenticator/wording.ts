import type {SkipReason} from '@porchlight/core/otp/entry';
import {ImportError, type ImportFailure} from '@porchlight/core/otp/import/importError';
import {MAX_IMPORT_BYTES} from '@porchlight/core/otp/import/importFile';
import {MAX_ACCOUNT_COUNT, type AccountName} from '@porchlight/core/schemas/authAccount';
import {AuthenticationError, type AuthenticationFailure} from '../../native/secureStore';
import {formatCount} from '../../shared/format/count';
import {VaultUnreadableError} from './vault';

export function getAccountTitle({issuer, account}: AccountName): string {
  return issuer || account || 'Unnamed account';
}

/** The line under the title, if the title is not already the account. */
export function getAccountSubtitle({issuer, account}: AccountName): string | undefined {
  return (issuer && account) || undefined;
}

export function formatAccountName(name: AccountName): string {
  const subtitle = getAccountSubtitle(name);
  return subtitle ? `${getAccountTitle(name)} (${subtitle})` : getAccountTitle(name);
}

const TYPE_NAMES: Record<string, string> = {HOTP: 'Counter-based (HOTP)', STEAM: 'Steam'};

export function describeSkipReason(reason: SkipReason): string {
  switch (reason.kind) {
    case 'unsupported_type':
      return `${TYPE_NAMES[reason.value] ?? reason.value} codes are not supported`;
    case 'unsupported_algorithm':
      return `The ${reason.value} algorithm is not supported`;
    case 'unsupported_digits':
      return `Codes of ${reason.value} digits are not supported`;
    case 'invalid_secret':
      return 'Invalid secret';
    case 'invalid_period':
      return 'The time between codes is not valid';
    case 'malformed':
      return 'Could not be read';
    case 'trashed':
      return 'Deleted in the other app';
    case 'duplicate':
      return 'Already in your list';
  }
}

const IMPORT_FAILURES: Record<ImportFailure, string> = {
  too_large: `That file is over ${MAX_IMPORT_BYTES / 2 ** 20} MB, too large to be a list of codes.`,
  too_many_accounts: `Porchlight holds up to ${formatCount(MAX_ACCOUNT_COUNT, 'account')}.`,
  not_utf8:
    'We can’t read that file’s text (it is not UTF-8). Choose the file just as the other app saved it.',
  empty: 'There are no accounts in that file.',
  unrecognized: 'That is not a Porchlight backup, or an export from Aegis, 2FAS or Ente Auth.',
  damaged: 'That file is damaged or incomplete. Try another copy of it.',
  encrypted_export:
    'The other app locked that file with a password. Export it again without a password.',
  newer_version: 'That backup is from a newer Porchlight. Update the app, then try again.',
  wrong_password: 'That password is wrong, or the file is damaged. Nothing was changed.',
};

export const AUTHENTICATION_FAILURES: Record<AuthenticationFailure, string> = {
  cancelled: 'Use your fingerprint, face or passcode.',
  locked_out:
    'There were too many tries. Lock your phone, open it with its passcode, and try again.',
  no_screen_lock: 'Set a screen lock on this phone first, so that your codes are protected.',
};

export function describeVaultError(error: unknown): string {
  if (error instanceof ImportError) {
    return IMPORT_FAILURES[error.reason];
  }
  if (error instanceof AuthenticationError) {
    return AUTHENTICATION_FAILURES[error.reason];
  }
  return error instanceof VaultUnreadableError
    ? 'Your saved codes can’t be opened, so nothing was changed. Go back to see what to do.'
    : 'That didn’t work, and nothing was changed. Check that your phone has free space and try again.';
}
