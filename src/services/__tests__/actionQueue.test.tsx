import AsyncStorage from '@react-native-async-storage/async-storage';
import {updateAliasCallable} from '@porchlight/core/api/aliases';
import {waitFor} from '@testing-library/react-native';
import fc from 'fast-check';
import {z} from 'zod';
import {createTestServices, openTestSession} from '../../__tests__/support/createTestServices';
import {ActionRefusedError, getActionQueue} from '../actionQueue';
import {REQUEST_TIMEOUT_MS} from '../backend';
import {BACKEND_ACTION_HANDLERS, queueCall} from '../backendActions';

async function openQueue(apply = jest.fn(), services = createTestServices()) {
  const handler = {kind: 'test', payloadSchema: z.number(), apply};
  const session = await openTestSession(services, [{actions: [handler]}]);
  const queue = getActionQueue(session);
  return {
    apply,
    services,
    session,
    queue,
    enqueue: (payload: number, id = 'first', otherIds = []) =>
      queue.enqueue(handler, payload, {collection: 'items', id, other_ids: otherIds, fields: {}}),
    listAppliedPayloads: () => apply.mock.calls.map(([, payload]) => payload),
    async goOnline() {
      services.connectivity.setState({isOnline: true});
      await queue.flush();
    },
  };
}

afterEach(() => {
  jest.useRealTimers();
});

it('holds actions while offline', async () => {
  const {apply, queue, enqueue} = await openQueue();

  await enqueue(1);
  await queue.flush();

  expect(apply).not.toHaveBeenCalled();
});

it('applies actions in order after a restart', async () => {
  const first = await openQueue();
  await first.enqueue(1);
  await first.enqueue(2);
  first.session.close();

  const second = await openQueue(jest.fn(), first.services);
  await second.goOnline();

  expect(second.listAppliedPayloads()).toEqual([1, 2]);
});

it('does not let a failing action delay another document', async () => {
  const {apply, enqueue, goOnline, listAppliedPayloads} = await openQueue();
  apply.mockRejectedValueOnce({code: 'unavailable'});
  await enqueue(1, 'first');
  await enqueue(2, 'first');
  await enqueue(3, 'second');

  await goOnline();

  expect(listAppliedPayloads()).toEqual([1, 3]);
});

it('does not let an unanswered action delay another document', async () => {
  const {apply, services, enqueue, listAppliedPayloads} = await openQueue();
  apply.mockReturnValueOnce(new Promise(() => {}));
  await enqueue(1, 'first');
  await enqueue(2, 'first');
  await enqueue(3, 'second');

  services.connectivity.setState({isOnline: true});

  await waitFor(() => expect(listAppliedPayloads()).toEqual([1, 3]));
});

it('holds an action on several documents behind an earlier action on any of them', async () => {
  const {apply, enqueue, goOnline, listAppliedPayloads} = await openQueue();
  apply.mockRejectedValueOnce({code: 'unavailable'});
  await enqueue(1, 'second');
  await enqueue(2, 'first', ['second']);

  await goOnline();

  expect(listAppliedPayloads()).toEqual([1]);
});

it('holds a call behind an earlier call on the same collection', async () => {
  const services = createTestServices();
  const session = await openTestSession(services, [{actions: BACKEND_ACTION_HANDLERS}]);
  const call = jest.spyOn(session, 'call').mockRejectedValue({code: 'unavailable'});
  for (const [id, state] of Object.entries({first: 'paused', second: 'active'})) {
    const patch = {collection: 'aliases', id, fields: {state}};
    await queueCall(session, updateAliasCallable, {alias_id: id, state}, patch);
  }

  services.connectivity.setState({isOnline: true});
  await getActionQueue(session).flush();

  expect(call.mock.calls.map(([, request]) => request.alias_id)).toEqual(['first']);
});

it('retries a failed action by itself', async () => {
  const {apply, enqueue, goOnline, listAppliedPayloads} = await openQueue();
  apply.mockRejectedValueOnce({code: 'unavailable'});
  await enqueue(1);
  jest.useFakeTimers();
  await goOnline();

  await jest.advanceTimersByTimeAsync(2000);

  expect(listAppliedPayloads()).toEqual([1, 1]);
});

it('ends a flush whose action is never answered', async () => {
  const {apply, enqueue, goOnline} = await openQueue();
  apply.mockReturnValue(new Promise(() => {}));
  await enqueue(1);
  jest.useFakeTimers();

  const flushing = goOnline();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  await expect(flushing).resolves.toBeUndefined();
});

it.each([
  ['a handler refusal', new ActionRefusedError(), 0],
  ['a rules refusal', {code: 'permission-denied'}, 0],
  ['a write that Firestore rejects', {code: 'invalid-argument'}, 0],
  ['a limit', {code: 'functions/resource-exhausted', details: {reason: 'alias_limit'}}, 0],
  ['a 429 of the platform', {code: 'functions/resource-exhausted'}, 1],
  ['a network failure', {code: 'functions/internal'}, 1],
])('after %s (%j) keeps %i action', async (_name, error, expectedCount) => {
  const {apply, queue, enqueue, goOnline} = await openQueue();
  apply.mockRejectedValue(error);
  await enqueue(1);

  await goOnline();

  expect(queue.pendingActions.getState()).toHaveLength(expectedCount);
});

it('still sends an action that full storage could not save', async () => {
  const {enqueue, goOnline, listAppliedPayloads} = await openQueue();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  await expect(enqueue(1)).rejects.toThrow('Disk full');

  await goOnline();

  expect(listAppliedPayloads()).toEqual([1]);
});

it('reports no failure when an action that full storage could not save was sent', async () => {
  const {enqueue, goOnline} = await openQueue();
  await goOnline();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await expect(enqueue(1)).resolves.toBeUndefined();
});

it('applies 500 actions once each, in order, through failures, lost replies and restarts', async () => {
  const faults = fc.sample(fc.constantFrom('none', 'none', 'none', 'unreachable', 'lost_reply'), {
    seed: 11,
    numRuns: 5000,
  });
  const appliedByKey = new Map<string, number>();
  const apply = jest.fn(async (_session, payload, key) => {
    const fault = faults.pop();
    if (fault !== 'unreachable' && !appliedByKey.has(key)) appliedByKey.set(key, payload);
    if (fault !== 'none') throw {code: 'functions/internal'};
  });
  const payloads = Array.from({length: 500}, (_, index) => index);
  let current = await openQueue(apply);
  for (const payload of payloads) await current.enqueue(payload, `document-${payload % 10}`);

  while (current.queue.pendingActions.getState().length > 0) {
    await current.goOnline();
    current.session.close();
    current = await openQueue(apply, current.services);
  }

  const compareByDocument = (first: number, second: number) => (first % 10) - (second % 10);
  expect([...appliedByKey.values()].sort(compareByDocument)).toEqual(
    payloads.sort(compareByDocument),
  );
});
