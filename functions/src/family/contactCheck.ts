import {deviceSchema} from '@porchlight/core/schemas/device';
import {MAX_CONTACT_AGE_MS} from '@porchlight/core/schemas/familyLink';
import {idSchema} from '@porchlight/core/schemas/fields';
import {DAY_MS} from '@porchlight/core/time';
import {z} from 'zod';
import type {Dependencies} from '../shared/dependencies';
import {getUserCollection, parseDocument, readPages} from '../shared/documents';
import {waitForAll} from '../shared/waitForAll';
import {publishChange} from './relativeEvents';

const DEVICES_PER_TASK = 100;
/** Runs overlap by this much, so that missed runs lose nothing and old phones are not read for ever. */
const LOOKBACK_MS = DAY_MS;

export const contactCheckQueue = {
  name: 'checkFamilyContactBatch',
  payloadSchema: z.object({devices: z.array(z.object({user_id: idSchema, id: idSchema})).min(1)}),
};

/** Enqueues one task for each page of phones whose last contact has recently become too old. */
export async function enqueueContactChecks({firestore, clock, tasks}: Dependencies): Promise<void> {
  const thresholdMs = clock.now() - MAX_CONTACT_AGE_MS;
  const query = firestore
    .collectionGroup('devices')
    .where('last_contact_at', '>', thresholdMs - LOOKBACK_MS)
    .where('last_contact_at', '<=', thresholdMs);
  for await (const page of readPages(query, DEVICES_PER_TASK)) {
    const devices = page.map(snapshot => ({
      user_id: snapshot.get('user_id') as string,
      id: snapshot.id,
    }));
    await tasks.enqueue(contactCheckQueue, {devices});
  }
}

/** Helpers get one alert for each period without contact. */
export function checkContactBatch(
  dependencies: Dependencies,
  {devices}: z.infer<typeof contactCheckQueue.payloadSchema>,
): Promise<void> {
  const {firestore, clock} = dependencies;
  return waitForAll(
    devices.map(async ({user_id: userId, id}) => {
      const snapshot = await getUserCollection(firestore, userId, 'devices').doc(id).get();
      const device = parseDocument(snapshot, deviceSchema);
      if (device && clock.now() - device.last_contact_at >= MAX_CONTACT_AGE_MS) {
        const key = `${id}/${device.last_contact_at}`;
        await publishChange(dependencies, userId, {kind: 'noContact', key});
      }
    }),
  );
}
