import {addAccounts} from '../../src/features/authenticator/accountChanges';
import type {Session} from '../../src/services/session';
import {SAMPLE_AUTH_ACCOUNTS} from '../sample-data/authAccounts';

export function seedAuthAccounts({services}: Session): Promise<void> {
  return addAccounts(services, SAMPLE_AUTH_ACCOUNTS);
}
