export type MailErrorKind =
  /** The grant expired, was revoked or lacks the required scope. Only new consent helps. */
  | 'access_expired'
  /** The user or an administrator refused consent or withheld the required scope. */
  | 'consent_denied'
  | 'network'
  | 'timeout'
  | 'aborted'
  | 'rate_limited'
  | 'not_found'
  | 'cursor_expired'
  /** Any other error status, or a response that breaks the provider's contract. */
  | 'provider';

/** A failed exchange with a mail provider. `message` never holds an address, URL or token. */
export class MailError extends Error {
  readonly kind: MailErrorKind;

  constructor(kind: MailErrorKind, message: string) {
    super(message);
    this.name = 'MailError';
    this.kind = kind;
  }
}

export function isMailError(error: unknown, ...kinds: MailErrorKind[]): error is MailError {
  return error instanceof MailError && kinds.includes(error.kind);
}
