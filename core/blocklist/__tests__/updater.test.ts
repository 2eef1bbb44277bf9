import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../time';
import {createBlocklistBackend} from '../backendClient';
import {createDelta} from '../delta';
import {createBlocklistUpdater, createMemoryBlocklistStore} from '../updater';
import {BUILT_AT, createTestList} from './createTestList';

const oldList = createTestList({scam: ['old.test']});
const newList = createTestList({scam: ['new.test']}, {builtAt: BUILT_AT + DAY_MS});

async function createUpdater({storedBytes = oldList.bytes, replies = []}) {
  const requests = [];
  const store = createMemoryBlocklistStore();
  await store.write(storedBytes);
  const clock = {now: jest.fn(() => BUILT_AT)};
  const backend = createBlocklistBackend({
    functionsUrl: 'https://functions.test',
    getAuthHeaders: async () => ({Authorization: 'Bearer token'}),
    async sendHttpRequest(request) {
      requests.push(request);
      return {status: 200, body: new Uint8Array(), ...(replies.shift() ?? {status: 304})};
    },
  });
  const updater = createBlocklistUpdater({backend, store, clock});
  await updater.load();
  return {updater, store, clock, requests};
}

describe('createBlocklistUpdater', () => {
  it('sends the id of its list as the entity tag', async () => {
    const {updater, requests} = await createUpdater({});

    await updater.update();

    expect(requests[0].headers['If-None-Match']).toBe(`"${oldList.id}"`);
  });

  it('keeps the list on 304', async () => {
    const {updater} = await createUpdater({replies: [{status: 304}]});

    await updater.update();

    expect(updater.getBlocklist().id).toBe(oldList.id);
  });

  it.each([
    ['a whole list', newList.bytes],
    ['a delta', createDelta(oldList, newList)],
  ])('stores the result of %s', async (_name, body) => {
    const {updater, store} = await createUpdater({replies: [{body}]});

    await updater.update();

    expect(updater.getBlocklist().id).toBe(newList.id);
    expect(await store.read()).toEqual(newList.bytes);
  });

  it('downloads the whole list when a delta does not apply', async () => {
    const replies = [{body: createDelta(newList, oldList)}, {body: newList.bytes}];
    const {updater, requests} = await createUpdater({replies});

    await updater.update();

    expect(requests[1].headers).not.toHaveProperty('If-None-Match');
    expect(updater.getBlocklist().id).toBe(newList.id);
  });

  it.each([
    ['an HTML page', {body: new TextEncoder().encode('<html>Sign in to this network</html>')}],
    ['an empty body', {}],
    ['a truncated list', {body: newList.bytes.subarray(0, -1)}],
    ['a server error', {status: 503}],
  ])('keeps the last good list after %s', async (_name, reply) => {
    const {updater, store} = await createUpdater({replies: [reply]});

    await expect(updater.update()).rejects.toThrow();

    expect(updater.getBlocklist().builtAt).toBe(BUILT_AT);
    expect(await store.read()).toEqual(oldList.bytes);
  });

  it('replaces a corrupt stored list', async () => {
    const storedBytes = oldList.bytes.subarray(1);
    const {updater} = await createUpdater({storedBytes, replies: [{body: newList.bytes}]});

    await updater.updateIfDue();

    expect(updater.getBlocklist().id).toBe(newList.id);
  });

  it('uses a list that it cannot store', async () => {
    const replies = [{body: newList.bytes}];
    const {updater, store} = await createUpdater({storedBytes: null, replies});
    jest.spyOn(store, 'write').mockRejectedValue(new Error('ENOSPC'));

    await expect(updater.update()).rejects.toThrow('ENOSPC');

    expect(updater.getBlocklist().id).toBe(newList.id);
  });

  it.each([
    ['a minute', 'a server error', {status: 503}, MINUTE_MS],
    ['an hour', 'a corrupt download', {body: newList.bytes.subarray(1)}, HOUR_MS],
  ])('retries a missing list %s after %s', async (_delay, _name, reply, delayMs) => {
    const replies = [reply, {body: newList.bytes}];
    const {updater, clock, requests} = await createUpdater({storedBytes: null, replies});
    await expect(updater.updateIfDue()).rejects.toThrow();
    const requestCounts = [];

    for (const elapsedMs of [delayMs - 1, delayMs]) {
      clock.now.mockReturnValue(BUILT_AT + elapsedMs);
      await updater.updateIfDue();
      requestCounts.push(requests.length);
    }

    expect(requestCounts).toEqual([1, 2]);
  });

  it('asks for a new list after a day, and then hourly', async () => {
    const {updater, clock, requests} = await createUpdater({});
    const requestCounts = [];

    for (const ageMs of [DAY_MS - 1, DAY_MS, DAY_MS + 1, DAY_MS + HOUR_MS]) {
      clock.now.mockReturnValue(BUILT_AT + ageMs);
      await updater.updateIfDue();
      requestCounts.push(requests.length);
    }

    expect(requestCounts).toEqual([0, 1, 1, 2]);
  });

  it('shares one download between concurrent updates', async () => {
    const {updater, requests} = await createUpdater({});

    await Promise.all([updater.update(), updater.update()]);

    expect(requests).toHaveLength(1);
  });
});
