import type {Alias} from '@porchlight/core/schemas/alias';
import {computeKeyedHash} from '../../shared/keyedHash';

const TOKEN_LENGTH = 24;
const TOKEN_PATTERN = new RegExp(`^[0-9a-f]{${TOKEN_LENGTH}}$`);
const TAG_PATTERN = new RegExp(`^(reply|bounce)-([0-9a-f]{${TOKEN_LENGTH}})$`);

/** Excludes every character that could end an address in a header or an SMTP command. */
const ADDRESS_PATTERN = /^[^\s\p{C}<>()[\]@,;:"\\]{1,64}@[\p{L}\p{N}._-]{1,253}$/u;

export function isPlainAddress(address: string): boolean {
  return ADDRESS_PATTERN.test(address);
}

export function isToken(text: string): boolean {
  return TOKEN_PATTERN.test(text);
}

export function getDomain(address: string): string {
  return address.slice(address.lastIndexOf('@') + 1).toLowerCase();
}

export interface Recipient {
  aliasAddress: string;
  kind: 'alias' | 'reply' | 'bounce';
  token: string;
}

/** Reads `name@`, `name+reply-<token>@` and `name+bounce-<token>@`. Any other tag is ignored. */
export function parseRecipient(address: string): Recipient {
  const localPart = address.slice(0, address.lastIndexOf('@')).toLowerCase();
  const [name, tag = ''] = localPart.split('+');
  const [, kind = 'alias', token = ''] = TAG_PATTERN.exec(tag) ?? [];
  return {aliasAddress: `${name}@${getDomain(address)}`, kind: kind as Recipient['kind'], token};
}

export function computeToken(
  alias: Alias,
  purpose: 'reply' | 'bounce' | 'loop' | 'message_id',
  subject = '',
): string {
  return computeKeyedHash(`alias_${purpose}`, alias.value, subject).slice(0, TOKEN_LENGTH);
}

/** The address at which the owner writes to `contactAddress` through `alias`. */
export function getReplyAddress(alias: Alias, contactAddress: string): string {
  return alias.value.replace('@', `+reply-${computeToken(alias, 'reply', contactAddress)}@`);
}

/** The envelope sender of forwarded mail. Only the owner's mail system sees it. */
export function getBounceAddress(alias: Alias): string {
  return alias.value.replace('@', `+bounce-${computeToken(alias, 'bounce')}@`);
}
