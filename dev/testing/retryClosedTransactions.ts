import type {Firestore} from 'firebase-admin/firestore';

const EMULATOR_MESSAGE = 'Transaction is invalid or closed';
const MAX_ATTEMPT_COUNT = 5;

/**
 * When a read times out on a lock, Firestore answers "transaction has expired", which the SDK
 * retries. The emulator words it differently, so this restores the retry for conflicts with a trigger.
 */
export function retryClosedTransactions(firestore: Firestore): void {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = async (update, options) => {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await runTransaction(update, options);
      } catch (error) {
        if (!String(error).includes(EMULATOR_MESSAGE) || attemptCount === MAX_ATTEMPT_COUNT) {
          throw error;
        }
      }
    }
  };
}
