import {getSetupProgress} from '../../src/features/setup/setupProgress';
import type {PhoneSeeder} from './phoneSeeders';

export const seedSetup: PhoneSeeder = session =>
  getSetupProgress(session).write({step: 'summary', phone_owner: 'self', is_finished: true});
