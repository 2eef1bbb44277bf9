import {retryClosedTransactions} from '../retryClosedTransactions';

function createFirestore(firstError: Error) {
  const firestore = {
    runTransaction: jest.fn().mockRejectedValueOnce(firstError).mockResolvedValue('done'),
  };
  retryClosedTransactions(firestore);
  return firestore;
}

it('runs a transaction again after the emulator closed it', async () => {
  const firestore = createFirestore(
    new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'),
  );

  await expect(firestore.runTransaction()).resolves.toBe('done');
});

it('passes any other failure on', async () => {
  const firestore = createFirestore(new Error('Limit reached'));

  await expect(firestore.runTransaction()).rejects.toThrow('Limit reached');
});
