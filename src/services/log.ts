import {z} from 'zod';

const codedErrorSchema = z.object({code: z.string()});

export function getErrorCode(error: unknown): string | undefined {
  return codedErrorSchema.safeParse(error).data?.code;
}

/** Logs the error's code or class only, because a message can quote an address, URL or secret. */
export function logFailure(eventName: string, error: unknown): void {
  console.warn(eventName, getErrorCode(error) ?? (error instanceof Error ? error.name : 'unknown'));
}

/** Lets `task` run without a caller that awaits it, and logs its failure as `eventName`. */
export function runDetached(eventName: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logFailure(eventName, error));
}

/** Runs one of several independent steps, and logs its failure as `eventName`. */
export function runIsolated(eventName: string, step: () => void): void {
  try {
    step();
  } catch (error) {
    logFailure(eventName, error);
  }
}
