import type {Session} from '../../src/services/session';
import type {StandIns} from '../stand-ins/createStandIns';
import {seedMailCredential} from './seedMailCredential';
import {seedAuthAccounts} from './seedAuthAccounts';
import {seedSafeMode} from './seedSafeMode';
import {seedSetup} from './seedSetup';

export type PhoneSeeder = (session: Session, standIns: StandIns) => Promise<void>;

/** Each adds a feature's phone-only data to the sample account, after it has signed in. */
export const PHONE_SEEDERS: PhoneSeeder[] = [
  seedSetup,
  seedMailCredential,
  seedSafeMode,
  seedAuthAccounts,
];
