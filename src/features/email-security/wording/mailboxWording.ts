import type {MailboxErrorReason} from '@porchlight/core/api/emailSecurity';
import {
  INITIAL_SCAN_DAYS,
  MAX_MAILBOX_COUNT,
  type Mailbox,
  type MailProvider,
} from '@porchlight/core/schemas/mailbox';
import {getErrorDetails} from '../../../services/backendErrors';
import type {IconName} from '../../../shared/components/Icon';
import {formatCount} from '../../../shared/format/count';
import {describeError} from '../../../shared/format/errors';
import {formatTimeAgo} from '../../../shared/format/time';
import type {Tone} from '../../../shared/theme/palette';
import type {MailboxStatus} from '../mailboxStatus';
import {MailError} from '../providers/mailError';

export const PROVIDER_TEXTS: Record<
  MailProvider,
  {name: string; icon: IconName; junkName: string}
> = {
  gmail: {name: 'Gmail', icon: 'gmail', junkName: 'Spam'},
  outlook: {name: 'Outlook', icon: 'microsoft-outlook', junkName: 'Junk Email'},
};

export const LIMIT_MESSAGE = `You can connect up to ${MAX_MAILBOX_COUNT} mailboxes. To add another, disconnect one.`;

export const STATUS_CHIPS: Record<MailboxStatus['type'], {label: string; tone: Tone}> = {
  current: {label: 'On', tone: 'success'},
  scanning: {label: 'On', tone: 'success'},
  initial_scan: {label: 'On', tone: 'success'},
  other_phone: {label: 'On', tone: 'success'},
  other_phone_stale: {label: 'Late', tone: 'warning'},
  stale: {label: 'Late', tone: 'warning'},
  failed: {label: 'Paused', tone: 'warning'},
  needs_consent: {label: 'Off', tone: 'warning'},
};

function describeLastScan({last_scanned_at: scannedAt}: Mailbox, nowMs: number): string {
  return scannedAt === null ? 'Not checked yet' : `Checked ${formatTimeAgo(scannedAt, nowMs)}`;
}

export function listStatusLines(mailbox: Mailbox, status: MailboxStatus, nowMs: number): string[] {
  switch (status.type) {
    case 'initial_scan':
      return [
        `Checking the last ${INITIAL_SCAN_DAYS} days`,
        ...(status.totalCount > 0
          ? [`${status.processedCount} of ${formatCount(status.totalCount, 'message')}`]
          : []),
      ];
    case 'scanning':
      return ['Checking now…'];
    case 'other_phone':
    case 'other_phone_stale':
      return ['Connected on another phone', describeLastScan(mailbox, nowMs)];
    default:
      return [describeLastScan(mailbox, nowMs)];
  }
}

/** Explains a failed connection or scan of a mailbox at `provider`. */
export function describeMailError(error: unknown, provider: MailProvider): string {
  const {name} = PROVIDER_TEXTS[provider];
  if (getErrorDetails(error)?.reason === ('mailbox_limit' satisfies MailboxErrorReason)) {
    return LIMIT_MESSAGE;
  }
  if (!(error instanceof MailError)) {
    return describeError(error);
  }
  switch (error.kind) {
    case 'consent_denied':
    case 'access_expired':
      return `We need permission to read your mail. Try again, and allow it when ${name} asks.`;
    case 'network':
    case 'timeout':
      return `We couldn’t reach ${name}. Check your internet connection and try again.`;
    case 'rate_limited':
      return `${name} is busy. Try again in a few minutes.`;
    default:
      return `${name} is having trouble. Try again in a few minutes.`;
  }
}
