import type {Risk} from '@porchlight/core/schemas/risk';

export interface Classification {
  risk: Risk;
  reasons: readonly string[];
}

/** Each file in `kinds/` exports this. */
export interface Classifier {
  /** `record` is one parsed input line. Throws when the record is invalid. */
  classifyInput(record: unknown): Classification | Promise<Classification>;
}
