import {promisify} from 'node:util';
import {gunzip, gzip} from 'node:zlib';
import {FeedError, parseFeed} from '@porchlight/core/blocklist/feedParser';
import {timestampSchema} from '@porchlight/core/schemas/fields';
import {DAY_MS, MINUTE_MS} from '@porchlight/core/time';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument} from '../shared/documents';
import {computeSha256} from '../shared/keyedHash';
import type {Feed} from './feeds';
import {readFile, writeFile} from './files';

const MAX_FEED_BYTES = 200_000_000;
const FEED_TIMEOUT_MS = 2 * MINUTE_MS;
/** A feed that loses more than this share at once is taken for cut off, for at most a day. */
const MAX_SHRINKAGE = 0.5;

/** The last good content of a feed. */
const snapshotSchema = z.object({
  file_id: z.string(),
  entry_count: z.int(),
  invalid_line_count: z.int(),
  etag: z.string().nullable(),
  read_at: timestampSchema,
});
export type FeedSnapshot = z.infer<typeof snapshotSchema>;

const feedStatusSchema = z.object({
  /** Identifies the URL and format that `snapshot` was read with. */
  source_hash: z.string(),
  snapshot: snapshotSchema.nullable(),
  /** Why the latest read failed. */
  error: z.string().nullable(),
});
export type FeedStatus = z.infer<typeof feedStatusSchema>;

function getStatusPath(feed: Feed): string {
  return `blocklist/feeds/statuses/${feed.id}`;
}

export async function getFeedStatus({firestore}: Dependencies, feed: Feed): Promise<FeedStatus> {
  const sourceHash = computeSha256(`${feed.format} ${feed.url}`);
  const status = parseDocument(await firestore.doc(getStatusPath(feed)).get(), feedStatusSchema);
  return status?.source_hash === sourceHash
    ? status
    : {source_hash: sourceHash, snapshot: null, error: null};
}

export async function deleteFeedStatus({firestore}: Dependencies, feed: Feed): Promise<void> {
  await firestore.doc(getStatusPath(feed)).delete();
}

async function readBody(response: Response): Promise<string> {
  let byteCount = 0;
  const sizeLimiter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      byteCount += chunk.length;
      if (byteCount > MAX_FEED_BYTES) {
        throw new FeedError(`The feed is larger than ${MAX_FEED_BYTES} bytes`);
      }
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(sizeLimiter)).text();
}

async function downloadSnapshot(
  dependencies: Dependencies,
  feed: Feed,
  previous: FeedSnapshot | null,
): Promise<FeedSnapshot> {
  const now = dependencies.clock.now();
  const response = await fetch(feed.url, {
    headers: previous?.etag ? {'If-None-Match': previous.etag} : {},
    signal: AbortSignal.timeout(FEED_TIMEOUT_MS),
  });
  if (response.status === 304 && previous) return {...previous, read_at: now};
  if (response.status !== 200) {
    await response.body?.cancel();
    throw new FeedError(`The feed answered HTTP ${response.status}`);
  }

  const {entries, invalidLineCount} = parseFeed(await readBody(response), feed.format);
  if (
    previous &&
    entries.length < previous.entry_count * (1 - MAX_SHRINKAGE) &&
    now - previous.read_at < DAY_MS
  ) {
    throw new FeedError(
      `The feed shrank from ${previous.entry_count} to ${entries.length} entries`,
    );
  }
  return {
    file_id: await writeFile(dependencies, await promisify(gzip)(entries.join('\n'))),
    entry_count: entries.length,
    invalid_line_count: invalidLineCount,
    etag: response.headers.get('etag'),
    read_at: now,
  };
}

/** Reads `feed` again. On failure its last good snapshot stays, and the status names the cause. */
export async function refreshFeed(dependencies: Dependencies, feed: Feed): Promise<FeedStatus> {
  const previous = await getFeedStatus(dependencies, feed);
  const status = await downloadSnapshot(dependencies, feed, previous.snapshot).then(
    snapshot => ({...previous, snapshot, error: null}),
    (error: unknown) => {
      logger.warn('feed_read_failed', {feedId: feed.id});
      return {...previous, error: String(error)};
    },
  );
  await dependencies.firestore.doc(getStatusPath(feed)).set(status);
  return status;
}

export async function readSnapshotEntries(
  dependencies: Dependencies,
  snapshot: FeedSnapshot,
): Promise<string[]> {
  const bytes = await promisify(gunzip)(await readFile(dependencies, snapshot.file_id));
  return bytes.toString().split('\n');
}
