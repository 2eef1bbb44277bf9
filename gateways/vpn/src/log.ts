/** For faults that arise from no peer's traffic, so that their message can hold no queried name. */
export function logFailure(eventName: string, error: unknown): void {
  console.error(`${eventName}: ${String(error)}`);
}

/** Omits the message, which may hold a queried name. */
export function logTrafficFailure(eventName: string, error: unknown): void {
  console.error(`${eventName}: ${error instanceof Error ? error.name : 'unknown'}`);
}
