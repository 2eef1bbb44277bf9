import {formatPhoneNumber} from '@porchlight/core/aliases/phoneNumbers';
import type {AliasErrorReason} from '@porchlight/core/api/aliases';
import {ALIAS_LIMITS, type Alias, type AliasType} from '@porchlight/core/schemas/alias';
import {getErrorDetails} from '../../services/backendErrors';
import type {IconName} from '../../shared/components/Icon';
import {describeCodeError} from '../../shared/format/errors';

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
    limitMessage: 'Pause or delete one that you no longer need, then try again.',
    refusalWarning:
      'A few websites refuse aliases. If their email never comes, use your real address there.',
    deleteWarning:
      'If you signed up anywhere with this address, password reset emails will never reach you. Change your address there first.',
    failureAdvice: 'Check that your mailbox is not full, and that it is not blocking this alias.',
  },
  phone: {
    name: 'Phone',
    icon: 'cellphone-message',
    introduction:
      'Give out an alias instead of your real number. Texts still reach you. Calls do not.',
    emptyMessage:
      'An alias hides your real number from shops and sign-up forms. Texts still reach you.',
    limitTitle: `You have reached the limit of ${ALIAS_LIMITS.phone} phone aliases`,
    limitMessage:
      'A paused alias still keeps its number. Delete one that you no longer need, then try again.',
    refusalWarning:
      'Some banks and websites refuse to text an alias. If their code never comes, use your real number there.',
    deleteWarning:
      'If you signed up anywhere with this number, password reset codes will never reach you, and one day someone else may get the number. Change your number there first.',
    failureAdvice:
      'Check that your phone has a signal and that the number below is right. If you get a great many texts in one day, we stop passing them on until the next day.',
  },
};

export const INVALID_NUMBER_MESSAGE =
  'Enter a whole mobile number. For another country, start with + and its code.';

const ERROR_DESCRIPTIONS: Record<AliasErrorReason, string> = {
  alias_limit: 'You have reached the limit for this kind of alias. Delete one, then try again.',
  alias_not_found: 'That alias has been deleted.',
  forwarding_number_required: 'Confirm your mobile number first.',
  number_pool_empty: 'We have no spare numbers right now. Please try again in a few days.',
  invalid_number: INVALID_NUMBER_MESSAGE,
  unsupported_country: 'We can’t send texts to that country yet.',
  alias_number: 'That is a Porchlight alias. Use your real mobile number here.',
};

export function describeAliasError(error: unknown): string {
  const reason = getErrorDetails(error)?.reason ?? '';
  return reason in ERROR_DESCRIPTIONS
    ? ERROR_DESCRIPTIONS[reason as AliasErrorReason]
    : describeCodeError(error);
}

export function getAliasTitle({label, type}: Alias): string {
  return label ?? `${TYPE_WORDING[type].name} alias`;
}

/** For display only: zero-width spaces let an address wrap between its words. */
export function formatContact(type: AliasType, value: string): string {
  return type === 'phone' ? formatPhoneNumber(value) : value.replace(/@|\.(?=.*@)/g, '\u200B$&');
}

/** Tells a screen reader's user which alias a button belongs to. */
export function getSpokenName({label, value}: Alias): string {
  return label ?? value;
}
