import {parseTransferUri, type TransferBatch} from '@porchlight/core/otp/import/googleTransfer';
import {ImportError} from '@porchlight/core/otp/import/importError';
import {parseOtpauthUri} from '@porchlight/core/otp/otpauth';
import type {AccountDraft} from '@porchlight/core/schemas/authAccount';
import {describeSkipReason} from './wording';

export type ScanResult =
  | {kind: 'account'; draft: AccountDraft}
  | {kind: 'batch'; batch: TransferBatch}
  | {kind: 'rejected'; reason: string};

export function parseScannedText(text: string): ScanResult {
  const entry = parseOtpauthUri(text);
  if (entry) {
    return entry.status === 'valid'
      ? {kind: 'account', draft: entry.draft}
      : {kind: 'rejected', reason: describeSkipReason(entry.reason)};
  }
  try {
    const batch = parseTransferUri(text);
    return batch
      ? {kind: 'batch', batch}
      : {kind: 'rejected', reason: 'That QR code is not for an authenticator'};
  } catch (error) {
    if (error instanceof ImportError) {
      return {kind: 'rejected', reason: 'That transfer code is damaged'};
    }
    throw error;
  }
}
