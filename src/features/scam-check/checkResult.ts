import type {InputVerdict} from '@porchlight/core/messages/analyzeInput';

/** Which blocklist could not be consulted for the links. */
export type ListGap = 'local_list' | 'cloud' | null;

export interface CheckResult extends InputVerdict {
  listGap: ListGap;
}

/** Why the input gets no verdict. */
export type Refusal = 'empty' | 'empty_clipboard' | 'too_long' | 'no_link' | 'phone_number';

export type CheckOutcome =
  {status: 'refused'; refusal: Refusal} | {status: 'done'; result: CheckResult};

export interface CheckOptions {
  /** Refuses input without a link. */
  isLinkRequired?: boolean;
  isAdultFilterOn?: boolean;
}
