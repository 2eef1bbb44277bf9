import {AsyncLocalStorage} from 'node:async_hooks';
import {createSerialQueue} from '@porchlight/core/serialQueue';
import {DocumentReference, Query, type Firestore} from 'firebase-admin/firestore';

const transactionScope = new AsyncLocalStorage<true>();

function forbidInTransaction(prototype: {get(): Promise<unknown>}): void {
  // eslint-disable-next-line @typescript-eslint/unbound-method -- It is called with its receiver.
  const read = prototype.get;
  prototype.get = function () {
    if (transactionScope.getStore()) {
      throw new Error('A read inside a transaction must use transaction.get, or it takes no lock');
    }
    return read.call(this);
  };
}

forbidInTransaction(DocumentReference.prototype);
forbidInTransaction(Query.prototype);

/**
 * Runs this process's transactions one at a time, which is the outcome that Firestore guarantees. The
 * emulator resolves a conflict only by a lock timeout of seconds, and can abort both sides. A race
 * still shows a check made before its transaction, and a read that bypasses one throws.
 */
export function serializeTransactions(firestore: Firestore): void {
  const enqueue = createSerialQueue();
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (update, options) =>
    enqueue(() =>
      runTransaction(transaction => transactionScope.run(true, update, transaction), options),
    );
}
