export type ImportFailure =
  | 'too_large'
  | 'too_many_accounts'
  | 'not_utf8'
  | 'empty'
  | 'unrecognized'
  | 'damaged'
  | 'encrypted_export'
  | 'newer_version'
  | 'wrong_password';

/** It has no `cause`, because a parser's message can quote a secret from the input. */
export class ImportError extends Error {
  constructor(readonly reason: ImportFailure) {
    super(`Import failed: ${reason}`);
  }
}
