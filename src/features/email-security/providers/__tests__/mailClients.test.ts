import {DAY_MS, HOUR_MS} from '@porchlight/core/time';
import {expireCursors} from '../../../../../dev/mail-providers/mailStore';
import {PROVIDERS, setUpProviderServer} from '../../__tests__/providerServer';
import {createOutlookClient} from '../outlookClient';

const {requests, connectMailbox} = setUpProviderServer();

const getRefs = ({entries}) => entries.map(({ref}) => ref);

describe.each(PROVIDERS)('%s client', provider => {
  it('lists every page of the window, newest first', async () => {
    const {client, deliver} = await connectMailbox(provider);
    deliver('too old', 3 * DAY_MS);
    const ids = Array.from({length: 25}, (_, index) => deliver('text', (25 - index) * HOUR_MS).id);

    const listing = await client.listMessages(Date.now() - 2 * DAY_MS);

    expect(getRefs(listing)).toEqual(ids.reverse());
  });

  it('lists every page of the changes after a cursor, newest first', async () => {
    const {client, deliver} = await connectMailbox(provider);
    deliver('before the cursor');
    const {cursor} = await client.listMessages(0);
    const ids = Array.from({length: 25}, (_, index) => deliver('text', (25 - index) * HOUR_MS).id);

    const listing = await client.listChanges(cursor);

    expect(getRefs(listing)).toEqual(ids.reverse());
    expect(getRefs(await client.listChanges(listing.cursor))).toEqual([]);
  });

  it('does not list a message that left the inbox', async () => {
    const {client, deliver} = await connectMailbox(provider);
    const message = deliver('text');
    const {cursor} = await client.listMessages(0);

    await client.moveMessage(message.id, 'junk');

    expect(getRefs(await client.listChanges(cursor))).toEqual([]);
  });

  it('throws cursor_expired for an expired cursor', async () => {
    const {account, client} = await connectMailbox(provider);
    const {cursor} = await client.listMessages(0);
    expireCursors(account);

    await expect(client.listChanges(cursor)).rejects.toMatchObject({kind: 'cursor_expired'});
  });

  it('downloads every byte value unchanged', async () => {
    const {client, deliver} = await connectMailbox(provider);
    const bytes = Buffer.from(Array.from({length: 256}, (_, index) => index));
    deliver(bytes);
    const {entries} = await client.listMessages(0);

    const {rawMessage} = await client.downloadMessage(entries[0]);

    expect(Buffer.from(rawMessage)).toEqual(bytes);
  });

  it('forbids caching of its responses', async () => {
    const {client} = await connectMailbox(provider);

    await client.getAddress();

    expect(requests.at(-1).get('Cache-Control')).toBe('no-store');
  });

  it("adds and removes the label and keeps the user's own", async () => {
    const {client, deliver} = await connectMailbox(provider);
    const message = Object.assign(deliver('text'), {labels: ['Bills']});

    await client.setScamLabel(message.id, true);
    await client.setScamLabel(message.id, true);
    expect(message.labels).toEqual(['Bills', 'Likely scam']);

    await client.setScamLabel(message.id, false);
    expect(message.labels).toEqual(['Bills']);
  });

  it('moves a message to junk and back under the same ref', async () => {
    const {client, deliver} = await connectMailbox(provider);
    const message = deliver('text');
    const messageRef = message.id;

    await client.moveMessage(messageRef, 'junk');
    expect(message.location).toBe('junk');

    await client.moveMessage(messageRef, 'inbox');
    expect(message.location).toBe('inbox');
  });

  it('waits for a fractional Retry-After', async () => {
    const {account, client, delaysMs} = await connectMailbox(provider);
    account.fault = {type: 'rate_limit', requestCount: 1, retryAfterSeconds: 2.5};

    await expect(client.getAddress()).resolves.toBe(account.address);
    expect(delaysMs).toEqual([2500]);
  });

  it.each([
    ['rate_limit', 'rate_limited', [1, 2, 4, 8, 16, 32]],
    ['server_error', 'provider', [1, 2]],
    ['invalid_body', 'provider', []],
    ['connection_reset', 'network', []],
  ])('on a lasting %s throws %s after delays of %j s', async (type, kind, expectedSeconds) => {
    const {account, client, delaysMs} = await connectMailbox(provider);
    account.fault = {type};

    await expect(client.getAddress()).rejects.toMatchObject({kind});
    expect(delaysMs.map(delayMs => Math.floor(delayMs / 1000))).toEqual(expectedSeconds);
  });

  it('gives up at once when Retry-After is an hour', async () => {
    const {account, client, delaysMs} = await connectMailbox(provider);
    account.fault = {type: 'rate_limit', retryAfterSeconds: 3600};

    await expect(client.getAddress()).rejects.toMatchObject({kind: 'rate_limited'});
    expect(delaysMs).toEqual([]);
  });

  it('stops backing off when its signal aborts', async () => {
    const signal = AbortSignal.timeout(200);
    const {account, client} = await connectMailbox(provider, {signal, wait: undefined});
    account.fault = {type: 'rate_limit', retryAfterSeconds: 100};

    await expect(client.getAddress()).rejects.toMatchObject({kind: 'aborted'});
  });
});

it('does not follow a Graph link to another origin', async () => {
  const page = {value: [], '@odata.nextLink': 'https://other.example/delta'};
  const transport = jest.fn(async () => ({status: 200, body: Buffer.from(JSON.stringify(page))}));
  const client = createOutlookClient('https://graph.example/v1.0/me', transport);

  await expect(client.listMessages(0)).rejects.toMatchObject({kind: 'provider'});
  expect(transport).toHaveBeenCalledTimes(1);
});
