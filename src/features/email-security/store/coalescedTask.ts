/**
 * Returns a function that runs `task`, never twice at once. Calls during a run share one further
 * run, so every caller's promise covers a run that started after its call.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> | null = null;
  let nextRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    nextRun = null;
    currentRun = task().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  return () =>
    nextRun ?? (currentRun ? (nextRun = currentRun.then(startRun, startRun)) : startRun());
}
