import {readFileSync} from 'node:fs';
import {Router} from 'express';
import {feedSchema, saveFeeds} from '../../functions/src/blocklist/feeds';
import {getFeedStatus} from '../../functions/src/blocklist/feedSnapshots';
import {refreshRelease} from '../../functions/src/blocklist/refresh';
import type {Dependencies} from '../../functions/src/shared/dependencies';
import {DEV_PORTS} from '../ports';
import {EXAMPLE_FEEDS, LATE_EXAMPLE_FEED, type LocalFeed} from '../sample-data/exampleFeeds';
import type {DevFeature} from './devFeature';

const feedTexts = new Map<string, string>();

/** Reads `FEED_FILES`, a comma-separated list of `format:category:path`. */
function readFeedFiles(): LocalFeed[] {
  const items = process.env.FEED_FILES?.split(',').filter(item => item.trim() !== '') ?? [];
  return items.map((item, index) => {
    const [, format, category, filePath] = /^(\w+):(\w+):(.+)$/.exec(item.trim()) ?? [];
    const feed = feedSchema
      .omit({url: true})
      .safeParse({id: `file-${index + 1}`, format, category});
    if (!feed.success || !filePath) {
      throw new Error(`FEED_FILES expects format:category:path, received "${item}"`);
    }
    return {...feed.data, text: readFileSync(filePath, 'utf8')};
  });
}

async function publishFeeds(dependencies: Dependencies, localFeeds: LocalFeed[]): Promise<void> {
  const feeds = localFeeds.map(({text, ...feed}) => {
    feedTexts.set(feed.id, text);
    return {...feed, url: `http://127.0.0.1:${DEV_PORTS.devServer}/feeds/${feed.id}`};
  });
  await saveFeeds(dependencies, feeds);
  await refreshRelease(dependencies);
  for (const feed of feeds) {
    const {error} = await getFeedStatus(dependencies, feed);
    if (error !== null) throw new Error(`The feed ${feed.id} was rejected: ${error}`);
  }
}

export const blocklistFeature: DevFeature = {
  createRouter: () =>
    Router().get('/feeds/:id', (request, response) => {
      const text = feedTexts.get(request.params.id);
      response
        .status(text === undefined ? 404 : 200)
        .type('text')
        .send(text);
    }),
  async seedSharedData(dependencies) {
    const listedFeeds = [...EXAMPLE_FEEDS, ...readFeedFiles()];
    await publishFeeds(dependencies, listedFeeds);
    await publishFeeds(dependencies, [...listedFeeds, LATE_EXAMPLE_FEED]);
  },
};
