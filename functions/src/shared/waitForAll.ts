/** Like `Promise.all`, but rejects only once every operation has ended, so that none is cut short. */
export async function waitForAll(operations: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(operations);
  await Promise.all(operations);
}
