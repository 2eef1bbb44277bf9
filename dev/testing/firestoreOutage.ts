import {GrpcStatus, Query, WriteBatch, type Firestore} from 'firebase-admin/firestore';

type Operation = (...args: unknown[]) => Promise<unknown>;

/**
 * Runs `action` while every read, write and transaction after the first `successCount` fails. Returns
 * the outcome of `action`, and whether it reached the outage.
 */
export async function runDuringOutage(
  firestore: Firestore,
  successCount: number,
  action: () => Promise<unknown>,
): Promise<{isRejected: boolean; hasReachedOutage: boolean}> {
  let operationCount = 0;

  function interceptOperation(owner: object, name: string): () => void {
    const operation = Reflect.get(owner, name) as Operation;
    Reflect.set(owner, name, function (this: unknown, ...args: unknown[]) {
      return operationCount++ < successCount
        ? operation.apply(this, args)
        : Promise.reject(Object.assign(new Error('Outage'), {code: GrpcStatus.UNAVAILABLE}));
    });
    return () => Reflect.set(owner, name, operation);
  }

  // A document's own methods call `getAll` and `commit`.
  const restoreFunctions = [
    interceptOperation(firestore, 'getAll'),
    interceptOperation(firestore, 'runTransaction'),
    interceptOperation(Query.prototype, 'get'),
    interceptOperation(WriteBatch.prototype, 'commit'),
  ];
  const [{status}] = await Promise.allSettled([action()]);
  restoreFunctions.forEach(restore => restore());
  return {isRejected: status === 'rejected', hasReachedOutage: operationCount > successCount};
}
