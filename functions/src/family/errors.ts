import type {FamilyErrorReason} from '@porchlight/core/api/family';
import {MAX_HELPER_COUNT, MAX_RELATIVE_COUNT} from '@porchlight/core/schemas/familyLink';
import {RequestError} from '../shared/errors';

const MESSAGES: Record<FamilyErrorReason, string> = {
  invitation_invalid: 'code is unknown, expired or used',
  own_invitation: 'code belongs to the caller',
  already_linked: 'The caller already has a link to the owner of code',
  helper_limit: `A user can have at most ${MAX_HELPER_COUNT} helpers`,
  relative_limit: `A user can help at most ${MAX_RELATIVE_COUNT} relatives`,
  request_not_found: 'link_id is not an unexpired request to help the caller',
};

export function createFamilyError(reason: FamilyErrorReason): RequestError {
  return new RequestError('failed-precondition', MESSAGES[reason], {reason});
}
