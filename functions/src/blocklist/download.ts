import {openBlocklist} from '@porchlight/core/blocklist/blocklist';
import {createDelta} from '@porchlight/core/blocklist/delta';
import {HOUR_MS} from '@porchlight/core/time';
import type {Response} from 'express';
import type {Request} from 'firebase-functions/https';
import type {Dependencies} from '../shared/dependencies';
import {getUserCollection, updateIfPresent} from '../shared/documents';
import {consumeRateLimit} from '../shared/rateLimit';
import type {Caller} from '../shared/sessions';
import {identifyDevice} from './clients';
import {readFile} from './files';
import {getServedRelease, type PublishedList} from './release';

const DOWNLOAD_RATE_LIMIT = {name: 'blocklist_download', maxCount: 60, windowMs: HOUR_MS};

/** The bodies that lead to one list, by the id of their base. The whole list has no base. */
let cache = {listId: '', bodies: new Map<string | undefined, Promise<Uint8Array>>()};

async function createBody(
  dependencies: Dependencies,
  list: PublishedList,
  base: PublishedList | undefined,
): Promise<Uint8Array> {
  if (!base) return readFile(dependencies, list.file_id);
  const listBytes = await getBody(dependencies, list, undefined);
  const baseBytes = await readFile(dependencies, base.file_id);
  const delta = createDelta(openBlocklist(baseBytes), openBlocklist(listBytes));
  return delta.length < listBytes.length ? delta : listBytes;
}

function getBody(
  dependencies: Dependencies,
  list: PublishedList,
  base: PublishedList | undefined,
): Promise<Uint8Array> {
  if (cache.listId !== list.id) cache = {listId: list.id, bodies: new Map()};
  const {bodies} = cache;
  const body =
    bodies.get(base?.id) ??
    createBody(dependencies, list, base).catch((error: unknown) => {
      bodies.delete(base?.id);
      throw error;
    });
  bodies.set(base?.id, body);
  return body;
}

/** A phone that has signed out has no document, and must not get one back. */
async function recordContact({firestore, clock}: Dependencies, device: Caller): Promise<void> {
  const reference = getUserCollection(firestore, device.userId, 'devices').doc(device.deviceId);
  await updateIfPresent(reference, {last_contact_at: clock.now()});
}

export async function sendBlocklist(
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const device = await identifyDevice(dependencies, request);
  if (device) await recordContact(dependencies, device);

  const {list, previous_lists} = await getServedRelease(dependencies);
  const clientListId = request.get('if-none-match')?.match(/"([\w-]+)"/)?.[1];
  // A cache must not mistake a delta for the list that the entity tag names.
  response.set({ETag: `"${list.id}"`, 'Cache-Control': 'no-store'});
  if (clientListId === list.id) {
    response.status(304).end();
    return;
  }
  if (device) await consumeRateLimit(dependencies, DOWNLOAD_RATE_LIMIT, device.userId);
  const base = previous_lists.find(({id}) => id === clientListId);
  response.type('application/octet-stream').end(await getBody(dependencies, list, base));
}
