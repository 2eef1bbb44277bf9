import {randomUUID} from 'node:crypto';
import {initializeApp} from 'firebase-admin/app';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';
import type {SendMailOptions} from 'nodemailer';
import {getDependencies, type Dependencies} from '../../functions/src/shared/dependencies';
import {retryClosedTransactions} from './retryClosedTransactions';
import {serializeTransactions} from './serializeTransactions';

export interface TestDependencies extends Dependencies {
  clock: {now(): number; advance(durationMs: number): void};
  sentMail: SendMailOptions[];
  enqueuedTasks: {queueName: string; payload: unknown}[];
}

const adaptedInstances = new WeakSet<Firestore>();

/**
 * Gives the calling test file an empty database, in which no trigger runs and no other process takes
 * a lock. Clients and deployed functions cannot see it.
 */
export function isolateDatabase(): void {
  getDependencies().firestore = getFirestore(`test-${randomUUID()}`);
}

/**
 * Returns a client of the default database whose transactions really overlap. It suits handlers that
 * never write a document that another has read, since the emulator resolves that only by a timeout.
 */
export function createConcurrentFirestore(): Firestore {
  const firestore = getFirestore(initializeApp(undefined, randomUUID()));
  retryClosedTransactions(firestore);
  return firestore;
}

/**
 * For calling handlers in process: the emulators' Firestore and Auth, a clock that moves only when
 * told, and a mailer and task client that record what they are given. Transactions run one at a time.
 */
export function createTestDependencies(): TestDependencies {
  const {firestore} = getDependencies();
  if (!adaptedInstances.has(firestore)) {
    adaptedInstances.add(firestore);
    retryClosedTransactions(firestore);
    serializeTransactions(firestore);
  }
  let now = Date.now();
  const sentMail: TestDependencies['sentMail'] = [];
  const enqueuedTasks: TestDependencies['enqueuedTasks'] = [];
  return {
    ...getDependencies(),
    clock: {now: () => now, advance: durationMs => void (now += durationMs)},
    mailer: {send: message => Promise.resolve(void sentMail.push(message))},
    tasks: {
      enqueue: (queue, payload) =>
        Promise.resolve(void enqueuedTasks.push({queueName: queue.name, payload})),
    },
    sentMail,
    enqueuedTasks,
  };
}
