import type {LinkVerdict} from '@porchlight/core/links/linkVerdict';
import type {MessageVerdict} from '@porchlight/core/messages/messageVerdict';
import type {Risk} from '@porchlight/core/schemas/risk';

/** Which blocklist could not be consulted for the links. */
export type ListGap = 'local_list' | 'cloud' | null;

export interface CheckResult {
  risk: Risk;
  /** Null when the input holds only links. */
  message: MessageVerdict | null;
  /** The riskiest first. */
  links: LinkVerdict[];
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
