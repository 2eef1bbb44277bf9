import {createHash} from 'node:crypto';
import {parseUrl} from '../../links/url';
import {CLOUD_TIMEOUT_MS} from '../cloudChecker';
import {createTestFilter, readBucket} from './createTestFilter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function delayBucket(delayMs) {
  return prefix => new Promise(resolve => setTimeout(() => resolve(readBucket(prefix)), delayMs));
}

async function createFilterWithOpenCircuit() {
  const testFilter = createTestFilter();
  testFilter.fetchBucket.mockRejectedValue(new Error('unreachable'));
  for (const host of ['a.test', 'b.test', 'c.test']) await testFilter.resolveName(host);
  testFilter.fetchBucket.mockReset().mockImplementation(readBucket);
  return testFilter;
}

describe('the cloud check', () => {
  it('sends only 2 bytes of the hash of the registrable domain', async () => {
    const {resolveName, fetchBucket} = createTestFilter();

    await resolveName('private.name.site.test');

    const prefix = createHash('sha256').update('site.test').digest('hex').slice(0, 4);
    expect(fetchBucket.mock.calls).toEqual([[prefix]]);
  });

  it('treats a matching prefix alone as no verdict', async () => {
    const {isBlocked, fetchBucket} = createTestFilter();
    fetchBucket.mockResolvedValue({entries: [{hash: '0'.repeat(64), value: 1}], cache_seconds: 1});

    expect(await isBlocked('site.test')).toBe(false);
  });

  it('spares an allowlisted name below a listed one', async () => {
    expect(await createTestFilter().isBlocked('cdn.good.fresh.test')).toBe(false);
  });

  it.each([
    ['https://hacked.test/kit/login', {state: 'listed', category: 'scam'}],
    ['https://hacked.test/shop', {state: 'unlisted'}],
  ])('judges the link %s by its path', async (url, expected) => {
    expect(await createTestFilter().cloudChecker.checkUrl(parseUrl(url), false)).toEqual(expected);
  });

  it('shares one request between concurrent queries', async () => {
    const {resolveName, fetchBucket} = createTestFilter();

    await Promise.all([resolveName('site.test'), resolveName('site.test', 'AAAA')]);

    expect(fetchBucket).toHaveBeenCalledTimes(1);
  });

  it.each([
    [599_999, 1],
    [600_000, 2],
  ])(
    'caches a bucket for 600 s: a query at %i ms makes the request count %i',
    async (elapsedMs, expected) => {
      const {resolveName, fetchBucket} = createTestFilter();
      await resolveName('site.test');

      jest.advanceTimersByTime(elapsedMs);
      await resolveName('www.site.test');

      expect(fetchBucket).toHaveBeenCalledTimes(expected);
    },
  );

  it('runs in parallel with the upstream query', async () => {
    const {isBlocked, fetchBucket, queryUpstream} = createTestFilter();
    fetchBucket.mockImplementation(delayBucket(CLOUD_TIMEOUT_MS - 1));

    const verdict = isBlocked('fresh.test');
    await jest.advanceTimersByTimeAsync(0);
    expect(queryUpstream).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(CLOUD_TIMEOUT_MS);
    expect(await verdict).toBe(true);
  });

  it('allows the name after 1.5 s', async () => {
    const {isBlocked, fetchBucket} = createTestFilter();
    fetchBucket.mockImplementation(delayBucket(2000));

    const verdict = isBlocked('fresh.test');
    await jest.advanceTimersByTimeAsync(1500);

    expect(await verdict).toBe(false);
  });

  it('counts a site that timed out once, without its domain', async () => {
    const {resolveName, fetchBucket, onUnchecked} = createTestFilter();
    fetchBucket.mockImplementation(delayBucket(2000));

    await Promise.all([
      resolveName('fresh.test'),
      resolveName('www.fresh.test'),
      jest.advanceTimersByTimeAsync(1500),
    ]);

    expect(onUnchecked.mock.calls).toEqual([[]]);
  });

  it('uses a late reply for the next query', async () => {
    const {isBlocked, fetchBucket} = createTestFilter();
    fetchBucket.mockImplementation(delayBucket(2000));

    await Promise.all([isBlocked('fresh.test'), jest.advanceTimersByTimeAsync(2000)]);

    expect(await isBlocked('fresh.test')).toBe(true);
  });

  it('stops asking after three failures', async () => {
    const {isBlocked, fetchBucket, onUnchecked} = await createFilterWithOpenCircuit();

    expect(await isBlocked('fresh.test')).toBe(false);
    expect(fetchBucket).not.toHaveBeenCalled();
    expect(onUnchecked).toHaveBeenCalledTimes(4);
  });

  it.each([
    ['30 seconds', () => jest.advanceTimersByTime(30_000)],
    ['a change of network', filter => filter.handleNetworkChange()],
  ])('asks again after %s', async (_name, recover) => {
    const {filter, isBlocked} = await createFilterWithOpenCircuit();

    recover(filter);

    expect(await isBlocked('fresh.test')).toBe(true);
  });
});
