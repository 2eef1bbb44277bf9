import {DAY_MS, HOUR_MS, MINUTE_MS} from '@porchlight/core/time';
import {expireCursors} from '../../../../../dev/mail-providers/mailStore';
import {PROVIDERS, setUpProviderServer} from '../../__tests__/providerServer';
import {runScanPass} from '../runScanPass';
import {INITIAL_SCAN_STATE, scanStateSchema} from '../scanState';

const {store, connectMailbox} = setUpProviderServer();

/** Each test message is one line. The verdict flags it if the line starts with "scam". */
async function createScanner(provider) {
  const mailbox = await connectMailbox(provider);
  const scanner = {
    ...mailbox,
    state: INITIAL_SCAN_STATE,
    clockOffsetMs: 0,
    analyzedTexts: [],
    reportedSubjects: [],
    beforeReport: () => {},
    scan: () =>
      runScanPass({
        client: mailbox.client,
        state: scanner.state,
        getNowMs: () => Date.now() + scanner.clockOffsetMs,
        async saveState(state) {
          scanner.state = scanStateSchema.parse(JSON.parse(JSON.stringify(state)));
        },
        async analyzeMessage(rawMessage) {
          const subject = Buffer.from(rawMessage).toString();
          if (subject === 'unparsable') {
            throw new SyntaxError('Invalid MIME structure');
          }
          scanner.analyzedTexts.push(subject);
          return {
            sender: {name: '', address: 'sender@mail.example'},
            subject,
            risk: subject.startsWith('scam') ? 'high' : 'none',
            reasons: ['phishing'],
            signals: ['credential_request'],
            isPartlyChecked: false,
          };
        },
        async reportFindings(findings) {
          scanner.beforeReport();
          scanner.reportedSubjects.push(...findings.map(({subject}) => subject));
        },
      }),
    /** Returns the texts, newest first. */
    deliverScams: messageCount =>
      Array.from({length: messageCount}, (_, index) => {
        mailbox.deliver(`scam ${index}`, (index + 1) * HOUR_MS);
        return `scam ${index}`;
      }),
  };
  return scanner;
}

describe.each(PROVIDERS)('a %s scan', provider => {
  let scanner;
  beforeEach(async () => {
    scanner = await createScanner(provider);
  });

  it('reports the risky mail of the last 14 days, newest first', async () => {
    const expectedSubjects = scanner.deliverScams(12);
    scanner.deliver('harmless', HOUR_MS);
    scanner.deliver('scam from last month', 15 * DAY_MS);

    await scanner.scan();

    expect(scanner.reportedSubjects).toEqual(expectedSubjects);
  });

  it('reads only new mail on the next pass, although labelling replays a message', async () => {
    const message = scanner.deliver('scam first');
    await scanner.scan();
    await scanner.client.setScamLabel(message.id, true);
    scanner.deliver('second');

    await scanner.scan();

    expect(scanner.analyzedTexts).toEqual(['scam first', 'second']);
  });

  it.each([
    ['the connection drops', ({account}) => (account.fault = {type: 'connection_reset'})],
    ['the rate limit lasts', ({account}) => (account.fault = {type: 'rate_limit'})],
    ['the provider fails', ({account}) => (account.fault = {type: 'server_error'})],
    [
      'the report fails',
      () => {
        throw new Error('Backend unreachable');
      },
    ],
  ])('resumes after %s, reporting each message once', async (_name, interrupt) => {
    const expectedSubjects = scanner.deliverScams(12);
    scanner.beforeReport = () => scanner.reportedSubjects.length > 0 && interrupt(scanner);
    await expect(scanner.scan()).rejects.toThrow();
    scanner.account.fault = null;
    scanner.beforeReport = () => {};

    await scanner.scan();

    expect(scanner.reportedSubjects.sort()).toEqual(expectedSubjects.sort());
    expect(scanner.state).toMatchObject({
      pendingEntries: [],
      failedEntries: [],
      processedCount: 12,
    });
  });

  it('keeps the backlog when the grant lapses during a pass', async () => {
    scanner.deliverScams(7);
    scanner.beforeReport = () => store.revokeGrants(scanner.account);

    await expect(scanner.scan()).rejects.toMatchObject({kind: 'access_expired'});
    expect(scanner.state.pendingEntries).toHaveLength(4);
  });

  it('covers the whole gap when the cursor expires after a month without a scan', async () => {
    scanner.clockOffsetMs = -30 * DAY_MS;
    scanner.deliver('scam before the gap', 30 * DAY_MS + HOUR_MS);
    await scanner.scan();
    scanner.deliver('scam during the gap', 25 * DAY_MS);
    expireCursors(scanner.account);
    scanner.clockOffsetMs = 0;

    await scanner.scan();

    expect(scanner.reportedSubjects).toEqual(['scam before the gap', 'scam during the gap']);
  });

  it('scans mail that arrives during a long pass before the backlog', async () => {
    scanner.deliverScams(9);
    scanner.beforeReport = () => {
      scanner.beforeReport = () => {};
      scanner.deliver('scam just arrived');
      scanner.clockOffsetMs = MINUTE_MS;
    };

    await scanner.scan();

    expect(scanner.reportedSubjects[3]).toBe('scam just arrived');
  });

  it('continues past a message that the analysis cannot read', async () => {
    const {id} = scanner.deliver('unparsable');
    const expectedSubjects = scanner.deliverScams(4);

    await scanner.scan();

    expect(scanner.reportedSubjects).toEqual(expectedSubjects);
    expect(scanner.state.failedEntries).toMatchObject([{ref: id}]);
  });

  it('retries on the next pass a message that the provider failed to return', async () => {
    const {id} = scanner.deliver('scam delayed');
    scanner.deliverScams(1);
    scanner.account.fault = {type: 'server_error', pathPart: id};
    await scanner.scan();
    scanner.account.fault = null;

    await scanner.scan();

    expect(scanner.reportedSubjects).toEqual(['scam 0', 'scam delayed']);
  });

  it('downloads an unreadable message at doubling intervals, not in every pass', async () => {
    scanner.deliver('unparsable');
    const downloadMessage = jest.spyOn(scanner.client, 'downloadMessage');

    for (const offsetMinutes of [0, 60, 75, 90, 105, 135]) {
      scanner.clockOffsetMs = offsetMinutes * MINUTE_MS;
      await scanner.scan();
    }

    expect(downloadMessage).toHaveBeenCalledTimes(3);
  });

  it('stops retrying an unreadable message after 14 days', async () => {
    scanner.deliver('unparsable');
    await scanner.scan();
    scanner.clockOffsetMs = 14 * DAY_MS;

    await scanner.scan();

    expect(scanner.state.failedEntries).toEqual([]);
  });

  it('passes over a message that was deleted after it was listed', async () => {
    const subjects = scanner.deliverScams(5);
    scanner.beforeReport = () => (scanner.account.messages.length = 4);

    await scanner.scan();

    expect(scanner.reportedSubjects).toEqual(subjects.slice(0, 4));
    expect(scanner.state.failedEntries).toEqual([]);
  });
});
