/** Time as a parameter, because bare JavaScript engines have no timers. */
export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  now(): number;
  /** Returns the function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

/** For hosts that have timers: Node, browsers and React Native. */
export const systemClock: Clock = {
  now: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Settles as `operation` does, or rejects after `timeoutMs`. It does not cancel `operation`. */
export function withTimeout<T>(operation: Promise<T>, timeoutMs: number, clock: Clock): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new Error(`The operation timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    operation.finally(cancelTimer).then(resolve, reject);
  });
}
