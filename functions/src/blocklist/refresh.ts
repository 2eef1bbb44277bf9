import {openBlocklist} from '@porchlight/core/blocklist/blocklist';
import {buildBlocklist} from '@porchlight/core/blocklist/builder';
import {createCatalog, type Catalog, type FeedContent} from '@porchlight/core/blocklist/catalog';
import {buildCloudIndex} from '@porchlight/core/blocklist/cloudIndex';
import {DAY_MS, MINUTE_MS} from '@porchlight/core/time';
import type {Dependencies} from '../shared/dependencies';
import {computeSha256} from '../shared/keyedHash';
import {getFeeds, type Feed} from './feeds';
import {readSnapshotEntries, refreshFeed, type FeedSnapshot} from './feedSnapshots';
import {deleteUnreferencedFiles, readFile, writeFile} from './files';
import {isPopularDomain} from './popularDomains';
import {getRelease, saveRelease, type Release} from './release';

const MAX_PREVIOUS_LIST_COUNT = 7;
/** Short of a day, so that the hourly schedule's jitter does not postpone the build by an hour. */
const BUILD_INTERVAL_MS = DAY_MS - 30 * MINUTE_MS;

interface Source {
  category: Feed['category'];
  snapshot: FeedSnapshot;
  isFresh: boolean;
}

async function refreshSources(dependencies: Dependencies): Promise<Source[]> {
  const sources: Source[] = [];
  // One at a time, which bounds memory.
  for (const feed of await getFeeds(dependencies)) {
    const {snapshot, error} = await refreshFeed(dependencies, feed);
    if (snapshot) {
      sources.push({category: feed.category, snapshot, isFresh: error === null});
    } else if (feed.category === 'allowlist') {
      throw new Error(`Nothing was built, because the allowlist ${feed.id} is unread: ${error}`);
    }
  }
  // Building from old snapshots alone would make the list look newer than it is.
  if (!sources.some(source => source.isFresh && source.category !== 'allowlist')) {
    throw new Error('Nothing was built, because no block feed could be read');
  }
  return sources;
}

async function loadCatalog(dependencies: Dependencies, sources: Source[]): Promise<Catalog> {
  const contents: FeedContent[] = [];
  for (const {category, snapshot} of sources) {
    contents.push({category, entries: await readSnapshotEntries(dependencies, snapshot)});
  }
  return createCatalog(contents, isPopularDomain);
}

async function buildRelease(
  dependencies: Dependencies,
  sources: Source[],
  previous: Release | null,
  forceBuild: boolean,
): Promise<Release> {
  const now = dependencies.clock.now();
  const isListCurrent = previous && !forceBuild && now - previous.list.built_at < BUILD_INTERVAL_MS;
  const catalogHash = computeSha256(
    sources.map(({category, snapshot}) => category + snapshot.file_id).join(),
  );
  if (isListCurrent && previous.catalog_hash === catalogHash) return previous;

  const catalog = await loadCatalog(dependencies, sources);
  const list = openBlocklist(
    isListCurrent
      ? await readFile(dependencies, previous.list.file_id)
      : buildBlocklist(catalog, now),
  );
  const knownLists = previous ? [previous.list, ...previous.previous_lists] : [];
  return {
    list: {id: list.id, file_id: await writeFile(dependencies, list.bytes), built_at: list.builtAt},
    previous_lists: knownLists.filter(({id}) => id !== list.id).slice(0, MAX_PREVIOUS_LIST_COUNT),
    cloud_index_file_id: await writeFile(dependencies, buildCloudIndex(catalog, list)),
    catalog_hash: catalogHash,
  };
}

/** Reads the feeds, builds the list if it is a day old, and indexes what the list lacks. */
export async function refreshRelease(
  dependencies: Dependencies,
  {forceBuild = false}: {forceBuild?: boolean} = {},
): Promise<Release> {
  const sources = await refreshSources(dependencies);
  const previous = await getRelease(dependencies);
  const release = await buildRelease(dependencies, sources, previous, forceBuild);
  if (release !== previous) await saveRelease(dependencies, release);
  await deleteUnreferencedFiles(dependencies, [
    ...sources.map(source => source.snapshot.file_id),
    ...[release.list, ...release.previous_lists].map(list => list.file_id),
    release.cloud_index_file_id,
  ]);
  return release;
}
