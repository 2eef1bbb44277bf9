import {formatPhoneNumber} from '@porchlight/core/aliases/phoneNumbers';
import type {AliasErrorReason} from '@porchlight/core/api/aliases';
import {
  ALIAS_LIMITS,
  type Alias,
  type AliasState,
  type AliasType,
} from '@porchlight/core/schemas/alias';
import type {ChipProps} from '../../shared/components/Chip';
import type {IconName} from '../../shared/components/Icon';
import {createErrorDescriber} from '../../shared/format/errors';

interface TypeWording {
  name: string;
  icon: IconName;
  introduction: string;
  emptyMessage: string;
  limitTitle: string;
  limitMessage: string;
  refusalWarning: string;
  deleteWarning: string;
  failureAdvice: string;
}

export const TYPE_WORDING: Record<AliasType, TypeWording> = {
  email: {
    name: 'Email',
    icon: 'at',
    introduction: 'Give out an alias instead of your real address. Mail still reaches your inbox.',
    emptyMessage: 'An alias hides your real address from shops and sign-up forms.',
    limitTitle: `You have reached the limit of ${ALIAS_LIMITS.email} active email aliases`,
    limitMessage: 'Pause or delete one that you no longer need.',
    refusalWarning:
      'A few websites refuse aliases. If their email never comes, use your real address there.',
    deleteWarning:
      'Signed up anywhere with it? Change your address there first, or password reset emails will never reach you.',
    failureAdvice: 'Your mailbox may be full, or blocking this alias.',
  },
  phone: {
    name: 'Phone',
    icon: 'cellphone-message',
    introduction:
      'Give out an alias instead of your real number. Texts still reach you. Calls do not.',
    emptyMessage: 'An alias hides your real number from shops and sign-up forms.',
    limitTitle: `You have reached the limit of ${ALIAS_LIMITS.phone} phone aliases`,
    limitMessage: 'Delete one that you no longer need. Paused ones count too.',
    refusalWarning:
      'Some banks and websites refuse to text an alias. If their code never comes, use your real number there.',
    deleteWarning:
      'Signed up anywhere with it? Change your number there first. Your password reset codes could one day go to someone else.',
    failureAdvice:
      'Check your signal and the number below. After a great many texts, we stop until the next day.',
  },
};

export const STATE_CHIPS: Record<AliasState, ChipProps> = {
  active: {label: 'Active', tone: 'success'},
  paused: {label: 'Paused', tone: 'warning'},
  deleted: {label: 'Deleted'},
};

export const INVALID_NUMBER_MESSAGE =
  'Enter the whole mobile number. For another country, start with + and its code.';

export const describeAliasError = createErrorDescriber<AliasErrorReason>({
  alias_limit: 'You have reached the limit for this kind of alias. Delete one, then try again.',
  alias_not_found: 'That alias has been deleted.',
  forwarding_number_required: 'Confirm your mobile number first.',
  number_pool_empty: 'We have no spare numbers right now. Please try again in a few days.',
  invalid_number: INVALID_NUMBER_MESSAGE,
  unsupported_country: 'We can’t send texts to that country yet.',
  alias_number: 'That is a Porchlight alias. Use your real mobile number here.',
});

export function getAliasTitle({label, type}: Alias): string {
  return label ?? `${TYPE_WORDING[type].name} alias`;
}

export function formatContact(type: AliasType, value: string): string {
  return type === 'phone' ? formatPhoneNumber(value) : value;
}
