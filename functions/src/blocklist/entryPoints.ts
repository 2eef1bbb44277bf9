import {checkUrlCallable} from '@porchlight/core/api/blocklist';
import {z} from 'zod';
import {createScheduledFunction} from '../shared/backgroundFunctions';
import {createHttpEndpoint} from '../shared/httpEndpoints';
import {parseRequest} from '../shared/requests';
import {requireFilterHostToken} from './clients';

const checkUrlBodySchema = z.object({data: checkUrlCallable.requestSchema});

export const blocklist = createHttpEndpoint(
  requireFilterHostToken,
  async (dependencies, request, response) => {
    const {sendBlocklist} = await import('./download');
    await sendBlocklist(dependencies, request, response);
  },
  {cors: true, memory: '1GiB'},
);

/**
 * It speaks the callable protocol over `onRequest`, because `onCall` refuses a gateway's token. One
 * instance stays warm, since a cold start takes longer than the filter waits.
 */
export const checkUrl = createHttpEndpoint(
  requireFilterHostToken,
  async (dependencies, request, response) => {
    const {data} = parseRequest(checkUrlBodySchema, request.body);
    const {readCloudBucket} = await import('./cloudCheck');
    response.json({result: await readCloudBucket(dependencies, data.prefix)});
  },
  {cors: true, memory: '1GiB', minInstances: 1},
);

export const refreshBlocklist = createScheduledFunction(
  {
    schedule: 'every 1 hours',
    memory: '4GiB',
    timeoutSeconds: 1800,
    maxInstances: 1,
    concurrency: 1,
  },
  async dependencies => (await import('./refresh')).refreshRelease(dependencies),
);
