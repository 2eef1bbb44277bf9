import type {CloudBucket} from '@porchlight/core/api/blocklist';
import {openCloudIndex, type CloudIndex} from '@porchlight/core/blocklist/cloudIndex';
import {MINUTE_MS} from '@porchlight/core/time';
import type {Dependencies} from '../shared/dependencies';
import {createRefreshingCache} from '../shared/refreshingCache';
import {readFile} from './files';
import {getServedRelease} from './release';

const BUCKET_CACHE_SECONDS = 15 * 60;

const getLoadedIndex = createRefreshingCache<{fileId: string; index: CloudIndex}>(
  MINUTE_MS,
  async (dependencies, previous) => {
    const {cloud_index_file_id: fileId} = await getServedRelease(dependencies);
    if (previous?.fileId === fileId) return previous;
    return {fileId, index: openCloudIndex(await readFile(dependencies, fileId))};
  },
);

export async function readCloudBucket(
  dependencies: Dependencies,
  prefix: string,
): Promise<CloudBucket> {
  const {index} = await getLoadedIndex(dependencies);
  return {entries: index.readBucket(prefix), cache_seconds: BUCKET_CACHE_SECONDS};
}
