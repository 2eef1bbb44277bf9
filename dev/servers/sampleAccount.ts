import {deviceIdentitySchema} from '@porchlight/core/schemas/device';
import {emailAddressSchema} from '@porchlight/core/schemas/fields';
import {Router} from 'express';
import {z} from 'zod';
import {
  accountIndexSchema,
  getAccountIndexReference,
} from '../../functions/src/shared/accountIndex';
import {eraseAccount, markAccountDeleted} from '../../functions/src/account/deletion';
import type {Dependencies} from '../../functions/src/shared/dependencies';
import {parseDocument} from '../../functions/src/shared/documents';
import {DEV_FEATURES} from '../features';
import {signInWithoutCode} from '../sample-data/accounts';

const requestSchema = z.object({
  device: deviceIdentitySchema,
  // Tests that run in parallel each pass their own address.
  email: emailAddressSchema.default('ruth@mail.example'),
});

async function eraseAccountOf(dependencies: Dependencies, email: string): Promise<void> {
  const snapshot = await getAccountIndexReference(dependencies.firestore, email).get();
  const userId = parseDocument(snapshot, accountIndexSchema)?.user_id;
  if (userId) {
    await markAccountDeleted(dependencies, userId);
    await eraseAccount(dependencies, userId);
  }
}

/** `POST /sample-account` replaces the sample account with a new one and signs `device` in to it. */
export function createSampleAccountRouter(dependencies: Dependencies): Router {
  return Router().post('/sample-account', async (request, response) => {
    const {device, email} = requestSchema.parse(request.body);
    await eraseAccountOf(dependencies, email);
    const {userId, customToken} = await signInWithoutCode(dependencies, email, device);
    for (const feature of DEV_FEATURES) {
      await feature.seedSampleAccount?.(dependencies, {userId, deviceId: device.id, email});
    }
    response.json({custom_token: customToken});
  });
}
