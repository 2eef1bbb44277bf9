export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in order. A failed task does not block the next. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

/** Returns a function that queues `task`, unless a run that has not begun is already queued. */
export function coalesceTask(enqueue: SerialQueue, task: () => Promise<void>): () => Promise<void> {
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= enqueue(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
