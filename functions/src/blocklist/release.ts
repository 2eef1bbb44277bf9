import {timestampSchema} from '@porchlight/core/schemas/fields';
import {z} from 'zod';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument} from '../shared/documents';
import {RequestError} from '../shared/errors';

const RELEASE_PATH = 'blocklist/release';

const publishedListSchema = z.object({
  id: z.string(),
  file_id: z.string(),
  built_at: timestampSchema,
});
export type PublishedList = z.infer<typeof publishedListSchema>;

/** What `blocklist` and `checkUrl` serve. It is written after its files, so it changes atomically. */
const releaseSchema = z.object({
  list: publishedListSchema,
  /** The bases from which a delta is served, newest first. */
  previous_lists: z.array(publishedListSchema),
  cloud_index_file_id: z.string(),
  /** Identifies the feed contents that the cloud index was built from. */
  catalog_hash: z.string(),
});
export type Release = z.infer<typeof releaseSchema>;

export async function getRelease({firestore}: Dependencies): Promise<Release | null> {
  return parseDocument(await firestore.doc(RELEASE_PATH).get(), releaseSchema);
}

/** Having no release is an error, so that a client cannot take it for an empty list. */
export async function getServedRelease(dependencies: Dependencies): Promise<Release> {
  const release = await getRelease(dependencies);
  if (!release) {
    throw new RequestError('unavailable', 'No blocklist has been built', {reason: 'no_blocklist'});
  }
  return release;
}

export async function saveRelease({firestore}: Dependencies, release: Release): Promise<void> {
  await firestore.doc(RELEASE_PATH).set(release);
}
