import {parseArgs} from 'node:util';
import {feedSchema, getFeeds, saveFeeds} from '../src/blocklist/feeds';
import {deleteFeedStatus, getFeedStatus} from '../src/blocklist/feedSnapshots';
import {refreshRelease} from '../src/blocklist/refresh';
import type {Dependencies} from '../src/shared/dependencies';
import {parseRequest} from '../src/shared/requests';
import type {OperatorCommand} from './command';

async function printFeeds(dependencies: Dependencies): Promise<void> {
  for (const feed of await getFeeds(dependencies)) {
    const {snapshot, error} = await getFeedStatus(dependencies, feed);
    console.log(`${feed.id} (${feed.format}, ${feed.category}) ${feed.url}`);
    if (snapshot) {
      const readAt = new Date(snapshot.read_at).toISOString();
      console.log(
        `  ${snapshot.entry_count} entries and ${snapshot.invalid_line_count} invalid lines at ${readAt}`,
      );
    }
    if (error !== null) console.log(`  The latest read failed: ${error}`);
  }
}

export const BLOCKLIST_COMMANDS: OperatorCommand[] = [
  {
    name: 'list-feeds',
    usage: '',
    summary: 'Shows each blocklist feed with the result of its latest read.',
    run: printFeeds,
  },
  {
    name: 'set-feed',
    usage: '<id> --url <url> --format <hosts|domains|adblock|urls> --category <category|allowlist>',
    summary: 'Adds or replaces a feed. The next refresh reads it.',
    async run(dependencies: Dependencies, args: string[]): Promise<void> {
      const {values, positionals} = parseArgs({
        args,
        allowPositionals: true,
        options: {url: {type: 'string'}, format: {type: 'string'}, category: {type: 'string'}},
      });
      const feed = parseRequest(feedSchema, {...values, id: positionals[0]});
      const otherFeeds = (await getFeeds(dependencies)).filter(({id}) => id !== feed.id);
      await saveFeeds(dependencies, [...otherFeeds, feed]);
      console.log(`Saved the feed ${feed.id}.`);
    },
  },
  {
    name: 'remove-feed',
    usage: '<id>',
    summary: 'Removes a feed. Its entries leave the list at the next build.',
    async run(dependencies: Dependencies, [feedId]: string[]): Promise<void> {
      const feeds = await getFeeds(dependencies);
      const feed = feeds.find(({id}) => id === feedId);
      if (!feed) throw new Error(`Expected one of the ids ${feeds.map(({id}) => id).join(', ')}`);
      await deleteFeedStatus(dependencies, feed);
      await saveFeeds(
        dependencies,
        feeds.filter(other => other !== feed),
      );
      console.log(`Removed the feed ${feed.id}.`);
    },
  },
  {
    name: 'build-blocklist',
    usage: '',
    summary: 'Reads every feed and publishes a new list now.',
    async run(dependencies: Dependencies): Promise<void> {
      const {list} = await refreshRelease(dependencies, {forceBuild: true}).finally(() =>
        printFeeds(dependencies),
      );
      console.log(`Published the list ${list.id}.`);
    },
  },
];
