import {monitoredEmailSchema} from '@porchlight/core/schemas/breach';
import {idSchema} from '@porchlight/core/schemas/fields';
import {z} from 'zod';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument, readPages} from '../shared/documents';
import {waitForAll} from '../shared/waitForAll';
import {checkAddress} from './checkAddress';
import {getMonitoredEmails} from './documents';
import {openCorpus} from './corpus';

const ADDRESSES_PER_TASK = 100;

export const breachCheckQueue = {
  name: 'checkBreachBatch',
  payloadSchema: z.object({emails: z.array(z.object({user_id: idSchema, id: idSchema})).min(1)}),
};

/** Enqueues one task for each page of verified addresses. Tasks carry ids, never an address. */
export async function enqueueBreachChecks({firestore, tasks}: Dependencies): Promise<void> {
  const query = firestore
    .collectionGroup('monitored_emails')
    .where('verified', '==', true)
    .select('user_id');
  for await (const page of readPages(query, ADDRESSES_PER_TASK)) {
    const emails = page.map(snapshot => ({
      user_id: snapshot.get('user_id') as string,
      id: snapshot.id,
    }));
    await tasks.enqueue(breachCheckQueue, {emails});
  }
}

/** One failing address does not stop the others; the task then fails and is retried. */
export async function checkAddressBatch(
  dependencies: Dependencies,
  {emails}: z.infer<typeof breachCheckQueue.payloadSchema>,
): Promise<void> {
  const {firestore} = dependencies;
  const corpus = await openCorpus(firestore);
  const snapshots = await firestore.getAll(
    ...emails.map(({user_id, id}) => getMonitoredEmails(firestore, user_id).doc(id)),
  );
  await waitForAll(
    snapshots.map(async snapshot => {
      const email = parseDocument(snapshot, monitoredEmailSchema);
      if (email?.verified) {
        await checkAddress(dependencies, corpus, email);
      }
    }),
  );
}
