import type {z} from 'zod';

/** The contract of one task queue. `name` is the name under which index.ts exports its function. */
export interface TaskQueue<Payload extends z.ZodType> {
  name: string;
  payloadSchema: Payload;
}

export interface TaskClient {
  /** Cloud Tasks delivers at least once, so the queue's handler must be idempotent. */
  enqueue<Payload extends z.ZodType>(
    queue: TaskQueue<Payload>,
    payload: z.input<Payload> & object,
  ): Promise<void>;
}

export const cloudTaskClient: TaskClient = {
  async enqueue(queue, payload) {
    const {getFunctions} = await import('firebase-admin/functions');
    await getFunctions()
      .taskQueue(queue.name)
      .enqueue(payload as Record<string, unknown>);
  },
};
