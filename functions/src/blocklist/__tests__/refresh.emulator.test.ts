import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {openBlocklist} from '@porchlight/core/blocklist/blocklist';
import {openCloudIndex} from '@porchlight/core/blocklist/cloudIndex';
import {applyDelta} from '@porchlight/core/blocklist/delta';
import {DAY_MS, HOUR_MS} from '@porchlight/core/time';
import express from 'express';
import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {BLOCKLIST_COMMANDS} from '../../../operator/blocklistCommands';
import {readCloudBucket} from '../cloudCheck';
import {sendBlocklist} from '../download';
import {getFeeds, saveFeeds} from '../feeds';
import {getFeedStatus} from '../feedSnapshots';
import {readFile, writeFile} from '../files';
import {refreshRelease} from '../refresh';
import {getRelease} from '../release';

jest.mock('firebase-functions/logger');

const HOSTS = Array.from({length: 20}, (_, index) => `bad${index}.test`);

let dependencies;
let server;
let baseUrl;
/** A feed's text, or an Express handler. */
let feedReplies;

beforeAll(async () => {
  const app = express()
    .get('/feeds/:id', (request, response) => {
      const reply = feedReplies[request.params.id];
      return typeof reply === 'string' ? response.send(reply) : reply(response);
    })
    .get('/blocklist', (request, response) => sendBlocklist(dependencies, request, response));
  server = createServer(app).listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}`;
});

afterAll(() => server.close().closeAllConnections());

function createFeed(id, category) {
  return {id, category, format: 'domains', url: `${baseUrl}/feeds/${id}`};
}

// There is one release for each project, and other test files use the development project's.
beforeEach(async () => {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const firestore = getFirestore(initializeApp({projectId}, projectId));
  dependencies = {...createTestDependencies(), firestore};
  feedReplies = {main: HOSTS.join('\n'), other: 'other.test'};
  await saveFeeds(dependencies, [createFeed('main', 'phishing'), createFeed('other', 'scam')]);
});

afterEach(() => dependencies.firestore.terminate());

async function refreshAfter(delayMs) {
  dependencies.clock.advance(delayMs);
  const release = await refreshRelease(dependencies);
  return {
    list: openBlocklist(await readFile(dependencies, release.list.file_id)),
    cloudIndex: openCloudIndex(await readFile(dependencies, release.cloud_index_file_id)),
  };
}

describe('refreshRelease', () => {
  it('puts a new entry in the cloud index within the hour, and in the list the next day', async () => {
    const first = await refreshAfter(0);
    feedReplies.main += '\nfresh.test';

    const hourly = await refreshAfter(HOUR_MS);
    expect(hourly.list.id).toBe(first.list.id);
    expect(hourly.cloudIndex.recordCount).toBe(1);

    const daily = await refreshAfter(DAY_MS - HOUR_MS);
    expect(daily.list.findHostCategory('fresh.test', false)).toBe('phishing');
    expect(daily.cloudIndex.recordCount).toBe(0);
  });

  it.each([
    ['an HTML page', '<!doctype html><title>Error</title>', /HTML page/],
    ['an empty feed', '', /no entries/],
    ['a server error', response => response.sendStatus(503), /HTTP 503/],
    [
      'a broken download',
      response => response.set('Content-Length', '999').write('a.test\n', () => response.destroy()),
      /terminated|fetch failed/,
    ],
  ])("keeps a feed's last good entries after %s", async (_name, reply, expectedError) => {
    await refreshAfter(0);
    feedReplies.main = reply;

    const {list} = await refreshAfter(DAY_MS);

    expect(list.findHostCategory(HOSTS[0], false)).toBe('phishing');
    const {error} = await getFeedStatus(dependencies, createFeed('main', 'phishing'));
    expect(error).toMatch(expectedError);
  });

  it('accepts the loss of most entries only after a day', async () => {
    const feed = createFeed('main', 'phishing');
    await refreshAfter(0);
    feedReplies.main = HOSTS[0];

    await refreshAfter(HOUR_MS);
    expect((await getFeedStatus(dependencies, feed)).snapshot.entry_count).toBe(HOSTS.length);

    expect((await refreshAfter(DAY_MS)).list.findHostCategory(HOSTS[1], false)).toBeNull();
  });

  it('keeps the list and its true age when no feed can be read', async () => {
    const {list} = await refreshAfter(0);
    feedReplies = {main: '', other: ''};

    await expect(refreshAfter(DAY_MS)).rejects.toThrow('no block feed could be read');

    expect((await getRelease(dependencies)).list.built_at).toBe(list.builtAt);
  });

  it('builds nothing before an allowlist has been read', async () => {
    feedReplies.other = '';
    await saveFeeds(dependencies, [
      createFeed('main', 'phishing'),
      createFeed('other', 'allowlist'),
    ]);

    await expect(refreshAfter(0)).rejects.toThrow('the allowlist other is unread');
  });

  it('leaves popular domains out without an allowlist feed', async () => {
    feedReplies.main = 'github.com\nyahoo.com\ngoogletagmanager.com\nwix.com\nbad.test';

    expect((await refreshAfter(0)).list.recordCount).toBe(2);
  });

  it('deletes a file once nothing refers to it', async () => {
    const fileId = await writeFile(dependencies, Buffer.from('orphan'));

    await refreshAfter(DAY_MS);

    await expect(readFile(dependencies, fileId)).rejects.toThrow('missing or corrupt');
  });
});

it('stores a file larger than a Firestore document', async () => {
  const bytes = Buffer.alloc(2_000_000, 'porchlight!');

  const fileId = await writeFile(dependencies, bytes);

  expect((await readFile(dependencies, fileId)).equals(bytes)).toBe(true);
});

it('serves a delta from a previous list', async () => {
  const {list: base} = await refreshAfter(0);
  feedReplies.main += '\nfresh.test';
  const {list: target} = await refreshAfter(DAY_MS);

  const response = await fetch(`${baseUrl}/blocklist`, {
    headers: {Authorization: 'Bearer gateway_token', 'If-None-Match': `"${base.id}"`},
  });

  expect(applyDelta(base, new Uint8Array(await response.arrayBuffer())).id).toBe(target.id);
});

it('answers a warm cloud check without Firestore', async () => {
  await refreshAfter(0);
  const bucket = await readCloudBucket(dependencies, '0000');

  expect(await readCloudBucket({...dependencies, firestore: null}, '0000')).toEqual(bucket);
});

describe('the feed commands', () => {
  const runCommand = (name, ...args) =>
    BLOCKLIST_COMMANDS.find(command => command.name === name).run(dependencies, args);

  beforeEach(() => jest.spyOn(console, 'log').mockImplementation(() => {}));

  it('add and remove feeds', async () => {
    const feed = createFeed('added', 'adult');

    await runCommand(
      'set-feed',
      'added',
      '--url',
      feed.url,
      '--format=domains',
      '--category=adult',
    );
    await runCommand('remove-feed', 'other');

    expect(await getFeeds(dependencies)).toEqual([createFeed('main', 'phishing'), feed]);
  });

  it('refuse an unencrypted feed', async () => {
    const args = ['added', '--url=http://feed.test/list', '--format=hosts', '--category=scam'];

    await expect(runCommand('set-feed', ...args)).rejects.toThrow('Expected an https URL');
  });
});
