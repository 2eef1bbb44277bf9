import {getDocsFromServer, onSnapshot} from 'firebase/firestore';
import {z} from 'zod';
import {
  createTestServices,
  openTestSession,
  seedCachedQuery,
} from '../../__tests__/support/createTestServices';
import {getActionQueue} from '../actionQueue';
import {defineCachedQuery} from '../cachedQuery';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: jest.fn(),
  getDocsFromServer: jest.fn(),
}));

const getItemsQuery = defineCachedQuery({
  key: 'items',
  collection: 'items',
  schema: z.object({id: z.string(), at: z.number()}),
  newestFirstBy: 'at',
  pageSize: 2,
});
const [FIRST, SECOND, THIRD] = [3, 2, 1].map(at => ({id: `item-${at}`, at}));
const HANDLER = {kind: 'test', payloadSchema: z.null(), apply: async () => {}};

function createSnapshot(items: object[], fromCache = false) {
  const docs = items.map(item => ({data: () => item}));
  return {docs, size: docs.length, empty: docs.length === 0, metadata: {fromCache}};
}

async function openQuery() {
  const services = createTestServices();
  services.connectivity.setState({isOnline: true});
  const session = await openTestSession(services, [{actions: [HANDLER]}]);
  jest.useFakeTimers();
  const listeners = [];
  jest.mocked(onSnapshot).mockImplementation((_query, _options, onNext, onError) => {
    listeners.push({onNext, onError});
    return () => {};
  });
  return {
    session,
    listeners,
    query: getItemsQuery(session),
    sendSnapshot: (items, fromCache = false) =>
      listeners.at(-1).onNext(createSnapshot(items, fromCache)),
  };
}

afterEach(() => {
  jest.useRealTimers();
});

it('shows the stored result before the server answers', async () => {
  await seedCachedQuery('items', [FIRST]);

  const {query} = await openQuery();

  expect(query.getState()).toMatchObject({status: 'ready', items: [FIRST]});
});

it('keeps the stored result when the SDK answers from its empty cache', async () => {
  await seedCachedQuery('items', [FIRST]);
  const {query, sendSnapshot} = await openQuery();

  sendSnapshot([], true);

  expect(query.getState()).toMatchObject({status: 'ready', items: [FIRST]});
});

it('stops loading when only a partial result arrives', async () => {
  const {query, sendSnapshot} = await openQuery();
  sendSnapshot([FIRST], true);

  jest.advanceTimersByTime(20_000);

  expect(query.getState()).toEqual({status: 'error'});
});

it('listens again after the listener failed', async () => {
  const {listeners} = await openQuery();
  listeners[0].onError({code: 'resource-exhausted'});

  jest.advanceTimersByTime(30_000);

  expect(listeners).toHaveLength(2);
});

it('does not listen again after the session has ended', async () => {
  const {listeners, session} = await openQuery();
  listeners[0].onError({code: 'permission-denied'});

  session.close();
  jest.advanceTimersByTime(30_000);

  expect(listeners).toHaveLength(1);
});

it('pages past an invalid document', async () => {
  const {query, listeners, sendSnapshot} = await openQuery();
  sendSnapshot([FIRST, {id: 'invalid'}]);

  query.loadMore();

  expect(listeners).toHaveLength(2);
});

it('keeps a later page when an earlier refresh answers last', async () => {
  const {query, sendSnapshot} = await openQuery();
  sendSnapshot([FIRST, SECOND]);
  jest.mocked(getDocsFromServer).mockResolvedValue(createSnapshot([FIRST, SECOND]));

  const refreshing = query.refresh();
  query.loadMore();
  sendSnapshot([FIRST, SECOND, THIRD]);
  await refreshing;

  expect(query.getState()).toMatchObject({items: [FIRST, SECOND, THIRD]});
});

it('rejects a refresh that is never answered', async () => {
  const {query} = await openQuery();
  jest.mocked(getDocsFromServer).mockReturnValue(new Promise(() => {}));

  const refreshing = query.refresh();
  jest.advanceTimersByTime(20_000);

  await expect(refreshing).rejects.toMatchObject({code: 'deadline-exceeded'});
});

it('publishes no state for an action on another collection', async () => {
  const {query, session, sendSnapshot} = await openQuery();
  sendSnapshot([FIRST]);
  const state = query.getState();

  await getActionQueue(session).enqueue(HANDLER, null, {collection: 'other', id: 'a', fields: {}});

  expect(query.getState()).toBe(state);
});

describe('after an action was applied', () => {
  async function applyCreation() {
    const result = await openQuery();
    result.sendSnapshot([]);
    const queue = getActionQueue(result.session);
    await queue.enqueue(HANDLER, null, {collection: 'items', id: FIRST.id, fields: FIRST});
    await queue.flush();
    return result;
  }

  it('shows its effect before the listener reports it', async () => {
    const {query} = await applyCreation();

    expect(query.getState()).toMatchObject({items: [FIRST]});
  });

  it('reads the server again if the listener never reports it', async () => {
    const {listeners} = await applyCreation();

    jest.advanceTimersByTime(5000);

    expect(listeners).toHaveLength(2);
  });

  it('keeps its listener once that has reported it', async () => {
    const {listeners, sendSnapshot} = await applyCreation();

    sendSnapshot([FIRST]);
    jest.advanceTimersByTime(60_000);

    expect(listeners).toHaveLength(1);
  });
});
