import {extractLinks} from '@porchlight/core/links/extractLinks';
import type {Refusal} from './checkResult';

const PHONE_NUMBER_PATTERN = /^(?:tel:)?[\d\s().+-]{5,25}$/i;

export function findRefusal(text: string, isLinkRequired: boolean): Refusal | null {
  if (extractLinks(text).length > 0) {
    return null;
  }
  if (isLinkRequired) {
    return 'no_link';
  }
  // "No known danger" would mislead: nothing is known about a number by itself.
  return PHONE_NUMBER_PATTERN.test(text.trim()) ? 'phone_number' : null;
}
