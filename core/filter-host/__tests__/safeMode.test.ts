import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../time';
import {MAX_STORED_EVENT_COUNT, readPendingEvents} from '../eventLog';
import {FILTER_SUSPENSION_MS, MAX_FILTER_START_COUNT} from '../tunnelController';
import {BLOCKLIST_FILE_NAME, CONFIG_FILE, STATE_FILE} from '../tunnelFiles';
import {advanceTime, buildList, createFakePhone} from './fakePhone';

let phone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = createFakePhone();
});
afterEach(() => jest.clearAllTimers());

async function restartRepeatedly(count) {
  for (let index = 0; index < count; index++) await phone.restart();
}

describe('starting', () => {
  it('filters once Safe Mode is on', async () => {
    await phone.apply();

    expect((await phone.readState()).safe_mode).toEqual({state: 'filtering'});
    expect(await phone.resolveName('bad.test')).toBe('blocked');
  });

  it('stops when both toggles are off', async () => {
    await phone.apply();

    await phone.apply({safe_mode_on: false});

    expect(phone.getMode()).toEqual({kind: 'stopped'});
  });

  it('restores filtering from its files after a reboot', async () => {
    await phone.apply();

    await phone.restart();

    expect(await phone.resolveName('bad.test')).toBe('blocked');
  });

  it('keeps its interface when only a setting changes', async () => {
    await phone.apply();

    await phone.apply({adult_filter_on: true});

    expect(phone.modes).toHaveLength(1);
  });

  it('keeps Android Auto outside the tunnel', async () => {
    await phone.apply();

    expect(phone.getMode().excludedApps).toEqual(['com.google.android.projection.gearhead']);
  });

  it('captures DNS again once a lost configuration is rewritten', async () => {
    await phone.apply();
    phone.contents.delete(CONFIG_FILE.name);
    await advanceTime(MINUTE_MS);

    await phone.apply();

    expect(phone.modes.map(({kind}) => kind)).toEqual(['filter', 'stopped', 'filter']);
  });

  it('stops if its configuration is corrupt', async () => {
    phone.contents.set(CONFIG_FILE.name, Buffer.from('{"version":1,"cont'));

    await phone.restart();

    expect(phone.getMode()).toEqual({kind: 'stopped'});
  });

  it.each([STATE_FILE.name, BLOCKLIST_FILE_NAME])('recovers from a corrupt %s', async name => {
    phone.contents.set(name, Uint8Array.of(0xff, 0, 1));
    phone.backend.download = buildList(['bad.test']);

    await phone.apply();

    expect(await phone.resolveName('bad.test')).toBe('blocked');
  });
});

describe('a block', () => {
  it('notifies with a link to its stored event', async () => {
    await phone.apply();

    await phone.resolveName('bad.test');

    const [event] = await readPendingEvents(phone);
    expect(phone.notifications).toEqual([
      expect.objectContaining({kind: 'block', url: `porchlight://block/${event.id}`}),
    ]);
  });

  it('is still explained when the disk is full', async () => {
    phone.isDiskFull = true;
    await phone.apply();

    expect(await phone.resolveName('bad.test')).toBe('blocked');
    expect(phone.getNotificationIds()).toEqual(['block:bad.test']);
  });

  it('is stored with the next one once the disk has space again', async () => {
    await phone.apply();
    phone.isDiskFull = true;
    await phone.resolveName('first.bad.test');
    phone.isDiskFull = false;

    await phone.resolveName('second.bad.test');

    const events = await readPendingEvents(phone);
    expect(events.map(({domain}) => domain)).toEqual(['first.bad.test', 'second.bad.test']);
  });

  it('replaces the oldest event once the log is full', async () => {
    await phone.apply();

    for (let index = 0; index <= MAX_STORED_EVENT_COUNT; index++) {
      await phone.resolveName(`h${index}.bad.test`);
    }

    const events = await readPendingEvents(phone);
    expect([events.length, events[0].domain]).toEqual([MAX_STORED_EVENT_COUNT, 'h1.bad.test']);
  });
});

describe('the backend', () => {
  it('supplies a new list a day later, without the app', async () => {
    await phone.apply();
    await advanceTime(DAY_MS - HOUR_MS);
    phone.backend.download = buildList(['new.test']);

    await advanceTime(HOUR_MS + MINUTE_MS);

    expect(await phone.resolveName('new.test')).toBe('blocked');
  });

  it('may be unreachable, which counts the lookup as unchecked', async () => {
    phone.backend.sendHttpRequest = () => Promise.reject(new Error('Unreachable'));
    await phone.apply();

    expect(await phone.resolveName('unknown.test')).toBe('allowed');
    await advanceTime(MINUTE_MS);
    expect((await phone.readState()).unchecked_count).toBe(1);
  });

  it('is asked again after a captive portal sign-in', async () => {
    const requests = jest.spyOn(phone.backend, 'sendHttpRequest');
    await phone.apply();
    await phone.resolveName('unknown.test');

    await phone.changeNetwork({id: 'wifi-signed-in'});
    await phone.resolveName('unknown.test');

    expect(requests.mock.calls.filter(([{url}]) => url.endsWith('/checkUrl'))).toHaveLength(2);
  });
});

describe('a system setting', () => {
  it('is disclosed once when Private DNS bypasses the filter', async () => {
    await phone.apply();

    await phone.changeNetwork({isPrivateDnsStrict: true});
    await advanceTime(HOUR_MS);

    expect((await phone.readState()).safe_mode).toEqual({state: 'bypassed', cause: 'private_dns'});
    expect(phone.getNotificationIds()).toEqual(['private_dns']);
  });

  it('is disclosed when lockdown cuts the connection', async () => {
    await phone.apply();

    await phone.changeNetwork({isLockdownEnabled: true});

    expect(phone.getNotificationIds()).toEqual(['lockdown']);
  });
});

describe('failing open', () => {
  it('releases DNS when the filter crashes at every start', async () => {
    await phone.apply();

    await restartRepeatedly(MAX_FILTER_START_COUNT);

    expect(phone.getMode().kind).toBe('idle');
    expect((await phone.readState()).safe_mode).toEqual({
      state: 'bypassed',
      cause: 'filter_failure',
    });
    expect(phone.getNotificationIds()).toEqual(['filter_failure']);
  });

  it('tries the filter again later', async () => {
    await phone.apply();
    await restartRepeatedly(MAX_FILTER_START_COUNT);

    await advanceTime(FILTER_SUSPENSION_MS + MINUTE_MS);

    expect(await phone.resolveName('bad.test')).toBe('blocked');
  });

  it('does not count restarts after a stable run', async () => {
    await phone.apply();

    for (let index = 0; index <= MAX_FILTER_START_COUNT; index++) {
      await advanceTime(2 * MINUTE_MS);
      await phone.restart();
    }

    expect(phone.getMode().kind).toBe('filter');
  });

  it('releases DNS when the list cannot be read', async () => {
    const {readFile} = phone;
    phone.readFile = name =>
      name === BLOCKLIST_FILE_NAME ? Promise.reject(new Error('I/O')) : readFile(name);

    await phone.apply();

    expect(phone.getMode().kind).toBe('idle');
  });

  it('reports a refused interface', async () => {
    phone.refusedModeKind = 'filter';

    await phone.apply();

    expect((await phone.readState()).safe_mode).toEqual({
      state: 'bypassed',
      cause: 'filter_failure',
    });
  });
});
