import {name as nameCodec} from '@dnsquery/dns-packet';
import {classifyHost} from '../../links/classifyHost';
import {blockEventSchema} from '../../schemas/blockEvent';
import {DEDUPLICATION_WINDOW_MS} from '../filterReporter';
import {addOverride, OVERRIDE_DURATION_MS} from '../overrides';
import {createTestFilter} from './createTestFilter';
import {encodeAnswer} from './dnsMessages';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createOverride(domain) {
  return {domain, expires_at: Date.now() + OVERRIDE_DURATION_MS};
}

function answerWithTargets(...targets) {
  return async query => encodeAnswer(query, {targets});
}

describe('decision order', () => {
  it.each([
    ['bad.test', 'phishing', 'list'],
    ['popular.bad.test', 'phishing', 'list'],
    ['xn--bnk-qla.test', 'phishing', 'list'],
    ['lookalike.fresh.test', 'fake_bank', 'signals'],
    ['www.fresh.test', 'scam', 'cloud'],
  ])('blocks %s as %s from the %s', async (domain, category, origin) => {
    const {isBlocked, events} = createTestFilter();

    expect(await isBlocked(domain)).toBe(true);
    expect(events.map(event => blockEventSchema.parse(event))).toMatchObject([
      {domain, category, origin, action: 'blocked', device_id: 'phone-1', at: Date.now()},
    ]);
  });

  it.each([
    ['a well-known host', 'popular-lookalike.test'],
    ['an allowlisted host', 'www.good.test'],
    ['the backend', 'functions.test'],
    ['a local name', 'lookalike.lan'],
    ['a reverse lookup', '1.2.0.192.in-addr.arpa'],
  ])('passes %s without a cloud check', async (_name, host) => {
    const {isBlocked, fetchBucket} = createTestFilter();

    expect(await isBlocked(host)).toBe(false);
    expect(fetchBucket).not.toHaveBeenCalled();
  });

  it.each(['A', 'AAAA', 'UNKNOWN_65', 'MX', 'TXT', 'ANY'])(
    'answers a %s query for a listed name with NODATA and a short TTL',
    async type => {
      const {resolveName, queryUpstream} = createTestFilter();

      expect(await resolveName('BAD.Test', type)).toMatchObject({
        id: 7,
        rcode: 'NOERROR',
        questions: [{name: 'BAD.Test', type}],
        answers: [],
        authorities: [{type: 'SOA', ttl: 1, data: {minimum: 1}}],
      });
      expect(queryUpstream).not.toHaveBeenCalled();
    },
  );

  it.each(['adult.test', 'fresh-adult.test'])('follows the adult toggle for %s', async host => {
    const {isBlocked, settings} = createTestFilter();
    expect(await isBlocked(host)).toBe(false);

    settings.adult_filter_on = true;

    expect(await isBlocked(host)).toBe(true);
  });

  it.each([
    ['use-application-dns.net', 'NXDOMAIN'],
    ['mask.icloud.com', 'NXDOMAIN'],
    ['mask-h2.icloud.com', 'NXDOMAIN'],
    ['_dns.resolver.arpa', 'NOERROR'],
  ])('answers the canary %s with %s and no event', async (name, rcode) => {
    const {resolveName, events} = createTestFilter();

    expect(await resolveName(name)).toMatchObject({rcode, answers: []});
    expect(events).toEqual([]);
  });

  it.each(['bad.test', 'use-application-dns.net'])('resolves %s with Safe Mode off', async name => {
    const {resolveName} = createTestFilter({settings: {safe_mode_on: false}});

    expect((await resolveName(name)).answers).toHaveLength(1);
  });

  it.each(['lucus.com', 'paypay.com', 'chose.com'])(
    'does not block %s for its edit distance to a brand',
    async host => {
      const {isBlocked} = createTestFilter({findSignalCategory: classifyHost});

      expect(await isBlocked(host)).toBe(false);
    },
  );
});

describe('alias chains', () => {
  it('blocks a name whose CNAME chain reaches a listed name in any case', async () => {
    const queryUpstream = answerWithTargets('hop.test', 'BAD.Test', 'cdn.test');
    const {isBlocked, events} = createTestFilter({queryUpstream});

    expect(await isBlocked('site.test')).toBe(true);
    expect(events).toMatchObject([{domain: 'site.test', category: 'phishing'}]);
  });

  it('blocks an HTTPS record whose target is listed', async () => {
    const data = Uint8Array.of(0, 0, ...nameCodec.encode('bad.test'));
    const answers = [{type: 'UNKNOWN_65', name: 'site.test', data}];
    const {resolveName} = createTestFilter({
      queryUpstream: async query => encodeAnswer(query, {answers}),
    });

    expect((await resolveName('site.test', 'UNKNOWN_65')).answers).toEqual([]);
  });

  it('does not apply the signals to a target', async () => {
    const {isBlocked} = createTestFilter({queryUpstream: answerWithTargets('lookalike.test')});

    expect(await isBlocked('site.test')).toBe(false);
  });

  it('does not block an allowlisted host for its target', async () => {
    const {isBlocked} = createTestFilter({queryUpstream: answerWithTargets('bad.test')});

    expect(await isBlocked('good.test')).toBe(false);
  });
});

describe('overrides', () => {
  it.each(['bad.test', 'lookalike.test', 'fresh.test'])(
    'unblock %s at once, until they expire',
    async host => {
      const {isBlocked, settings} = createTestFilter();
      expect(await isBlocked(host)).toBe(true);

      settings.overrides = [createOverride(host)];
      expect(await isBlocked(host)).toBe(false);

      jest.advanceTimersByTime(OVERRIDE_DURATION_MS);
      expect(await isBlocked(host)).toBe(true);
    },
  );

  it.each([
    ['www.bad.test', 'bad.test', false],
    ['bad.test', 'static.bad.test', false],
    ['one.bad.test', 'two.bad.test', true],
    ['ad.test', 'bad.test', true],
  ])('of %s leave %s blocked: %s', async (domain, host, expected) => {
    const {isBlocked} = createTestFilter({settings: {overrides: [createOverride(domain)]}});

    expect(await isBlocked(host)).toBe(expected);
  });

  it('cover the CNAME chain, also when its target is queried alone', async () => {
    const {isBlocked} = createTestFilter({
      settings: {overrides: [createOverride('site.test')]},
      queryUpstream: answerWithTargets('bad.test'),
    });

    expect(await isBlocked('site.test')).toBe(false);
    expect(await isBlocked('bad.test')).toBe(false);
    jest.advanceTimersByTime(OVERRIDE_DURATION_MS);
    expect(await isBlocked('bad.test')).toBe(true);
  });

  it.each([
    ['lookalike.test', false],
    ['lookalike.bad.test', true],
    ['lookalike.fresh.test', true],
  ])('that are permanent waive only the signals for %s', async (domain, expected) => {
    const {isBlocked} = createTestFilter({settings: {overrides: [{domain, expires_at: null}]}});

    expect(await isBlocked(domain)).toBe(expected);
  });
});

describe('addOverride', () => {
  const added = {domain: 'a.test', expires_at: 900};

  it.each([
    ['replaces a temporary override of the domain', {domain: 'a.test', expires_at: 200}],
    ['removes an expired override', {domain: 'b.test', expires_at: 50}],
  ])('%s', (_name, existing) => {
    expect(addOverride([existing], added, 100)).toEqual([added]);
  });

  it('keeps a permanent override of the domain', () => {
    const permanent = {domain: 'a.test', expires_at: null};

    expect(addOverride([permanent], added, 100)).toEqual([permanent, added]);
  });
});

describe('events', () => {
  it('are one for the queries of one visit', async () => {
    const {resolveName, events} = createTestFilter();

    await Promise.all([
      resolveName('bad.test'),
      resolveName('www.bad.test', 'AAAA'),
      resolveName('_8443._https.bad.test', 'UNKNOWN_65'),
    ]);

    expect(events).toHaveLength(1);
  });

  it('repeat for a later visit', async () => {
    const {resolveName, events} = createTestFilter();
    await resolveName('bad.test');

    jest.advanceTimersByTime(DEDUPLICATION_WINDOW_MS);
    await resolveName('bad.test');

    expect(new Set(events.map(event => event.id)).size).toBe(2);
  });
});

describe('faults', () => {
  const throwFault = () => {
    throw new Error('fault');
  };

  it('resolve the name and are reported', async () => {
    const {resolveName, onError} = createTestFilter({findSignalCategory: throwFault});

    expect((await resolveName('site.test')).answers).toHaveLength(1);
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('in recording an event do not lift the block', async () => {
    const {isBlocked} = createTestFilter({onBlockEvent: throwFault});

    expect(await isBlocked('bad.test')).toBe(true);
  });

  it('such as a missing list leave the other stages working', async () => {
    const {isBlocked} = createTestFilter({getBlocklist: () => null});

    expect(await isBlocked('site.test')).toBe(false);
    expect(await isBlocked('lookalike.test')).toBe(true);
  });
});
