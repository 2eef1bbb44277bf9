import {Readable} from 'node:stream';
import {emailAddressSchema} from '@porchlight/core/schemas/fields';
import {Router} from 'express';
import {z} from 'zod';
import {parseBreachMetadata} from '../../functions/src/breaches/breachMetadata';
import {getBreachCards} from '../../functions/src/breaches/documents';
import {enqueueBreachChecks} from '../../functions/src/breaches/dailyCheck';
import {importBreach} from '../../functions/src/breaches/importBreach';
import {addAddress} from '../../functions/src/breaches/monitoredEmails';
import type {Dependencies} from '../../functions/src/shared/dependencies';
import {getUserCollection} from '../../functions/src/shared/documents';
import {BREACHED_EXAMPLE_ADDRESS, SAMPLE_BREACHES} from '../sample-data/breaches';
import type {DevFeature, SampleAccount} from './devFeature';

const listingSchema = z.object({
  address: emailAddressSchema,
  breach: z.enum(Object.keys(SAMPLE_BREACHES) as (keyof typeof SAMPLE_BREACHES)[]),
});

/** The stand-in breach source: it lists `address` through the operator's real import. */
async function listInBreach(
  {firestore}: Dependencies,
  {address, breach}: z.infer<typeof listingSchema>,
): Promise<void> {
  await importBreach(firestore, {
    metadata: parseBreachMetadata({Name: breach, ...SAMPLE_BREACHES[breach]}),
    openAddressFile: () => Readable.from([address]),
  });
}

/** Monitors the sign-in address, with one old breach that has been dealt with. */
async function seedSampleAccount(
  dependencies: Dependencies,
  account: SampleAccount,
): Promise<void> {
  const {firestore} = dependencies;
  await listInBreach(dependencies, {address: account.email, breach: 'RecipeExchange'});
  const silentMailer = {send: () => Promise.resolve()};
  await addAddress({...dependencies, mailer: silentMailer}, account, {address: account.email});
  const [cards, alerts] = await Promise.all([
    getBreachCards(firestore, account.userId).get(),
    getUserCollection(firestore, account.userId, 'alerts').where('source', '==', 'breach').get(),
  ]);
  const batch = firestore.batch();
  cards.forEach(card => batch.update(card.ref, {resolved: true}));
  alerts.forEach(alert => batch.update(alert.ref, {read: true}));
  await batch.commit();
}

export const breachFeature: DevFeature = {
  createRouter: dependencies =>
    Router()
      .post('/breaches/leak', async (request, response) => {
        await listInBreach(dependencies, listingSchema.parse(request.body));
        response.json({});
      })
      .post('/breaches/daily-check', async (_request, response) => {
        await enqueueBreachChecks(dependencies);
        response.json({});
      }),
  async seedSharedData(dependencies) {
    await Promise.all(
      listingSchema.shape.breach.options.map(breach =>
        listInBreach(dependencies, {address: BREACHED_EXAMPLE_ADDRESS, breach}),
      ),
    );
  },
  seedSampleAccount,
};
