import {randomUUID} from 'node:crypto';
import {DEVICE_ALERTS, type DeviceAlertKind} from '@porchlight/core/schemas/alert';
import {DAY_MS, HOUR_MS} from '@porchlight/core/time';
import {writeAlert, getAlertReference} from '../../functions/src/shared/alerts';
import type {Dependencies} from '../../functions/src/shared/dependencies';
import {getUserCollection, getUserReference} from '../../functions/src/shared/documents';
import {signInWithoutCode} from '../sample-data/accounts';
import type {DevFeature, SampleAccount} from './devFeature';

const ACCOUNT_AGE_MS = 94 * DAY_MS;
const SECOND_PHONE = {id: 'sample-second-phone', platform: 'ios', name: 'iPhone SE'} as const;

const SECOND_PHONE_ALERTS: {kind: DeviceAlertKind; ageMs: number}[] = [
  {kind: 'fakeBankBlocked', ageMs: 5 * HOUR_MS},
  {kind: 'phishingBlocked', ageMs: DAY_MS + 2 * HOUR_MS},
  {kind: 'openNetwork', ageMs: 2 * DAY_MS + 7 * HOUR_MS},
  {kind: 'scamBlocked', ageMs: 4 * DAY_MS + HOUR_MS},
];

async function seedSampleAccount(
  dependencies: Dependencies,
  {userId, email}: SampleAccount,
): Promise<void> {
  const {firestore, clock} = dependencies;
  const now = clock.now();
  await signInWithoutCode(dependencies, email, SECOND_PHONE);
  await firestore.runTransaction(transaction => {
    transaction.update(getUserReference(firestore, userId), {created_at: now - ACCOUNT_AGE_MS});
    transaction.update(getUserCollection(firestore, userId, 'devices').doc(SECOND_PHONE.id), {
      safe_mode_on: true,
      last_contact_at: now - 3 * HOUR_MS,
    });
    for (const {kind, ageMs} of SECOND_PHONE_ALERTS) {
      const alert = {
        ...DEVICE_ALERTS[kind],
        user_id: userId,
        device_id: SECOND_PHONE.id,
        ref_id: randomUUID(),
        eventKey: kind,
      };
      writeAlert({...dependencies, clock: {now: () => now - ageMs}}, transaction, alert);
      transaction.update(getAlertReference(firestore, alert), {read: true});
    }
    return Promise.resolve();
  });
}

export const accountFeature: DevFeature = {
  settings: {
    HASH_KEY: 'development-hash-key-not-for-production',
    ALIAS_DOMAIN: 'alias.example',
    // Every local client has the same IP address.
    SIGN_IN_CALLS_PER_IP_PER_HOUR: '5000',
  },
  seedSampleAccount,
};
