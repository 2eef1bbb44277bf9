import {coalesceTask, createSerialQueue, type SerialQueue} from '@porchlight/core/serialQueue';
import {MINUTE_MS} from '@porchlight/core/time';
import {createStore} from 'zustand';
import {logFailure} from '../../../services/log';
import {memoizeByObject} from '../../../services/memoize';
import type {Session} from '../../../services/session';
import type {ReadonlyStore} from '../../../services/store';
import {isMailError} from '../providers/mailError';
import {getCredentialStore} from '../credentials';
import {deleteLocalMailboxData, revokeCredential} from '../localState';
import {syncMessageMarks} from './markSync';
import {getMailboxesQuery, listMailboxes, listScannableMailboxes} from '../queries';
import {scanMailbox} from './scanMailbox';

export type ScanActivity = {type: 'idle'} | {type: 'scanning'} | {type: 'failed'; error: unknown};

export interface Scanner {
  /** By mailbox id. A mailbox is absent until its first pass of this session. */
  activities: ReadonlyStore<Record<string, ScanActivity>>;
  /** Scans every mailbox of this phone. A failure of one is reported through `activities`. */
  scanAll(): Promise<void>;
  /** Interrupts the passes over `mailboxId`, or over every mailbox, and waits until they end. */
  stop(mailboxId?: string): Promise<void>;
}

interface MailboxTask {
  run: () => Promise<void>;
  controller: AbortController;
  /** Outlives `controller`, so that a new pass starts only after an interrupted one has ended. */
  enqueue: SerialQueue;
}

/** Firestore answers a refresh from the query's listener, which can lag behind `addMailbox`. */
const LISTENER_LAG_ALLOWANCE_MS = 10 * MINUTE_MS;

/** Deletes the credential of a mailbox that another phone scans, and revokes that of a removed one. */
async function removeStaleCredentials(session: Session): Promise<void> {
  const credentialStore = getCredentialStore(session);
  const nowMs = session.services.getNowMs();
  const credentials = Object.entries(await credentialStore.read()).filter(
    ([, {grantedAt}]) => Math.abs(nowMs - grantedAt) >= LISTENER_LAG_ALLOWANCE_MS,
  );
  if (credentials.length === 0) {
    return;
  }
  await getMailboxesQuery(session).refresh();
  for (const [mailboxId, credential] of credentials) {
    const mailbox = listMailboxes(session).find(({id}) => id === mailboxId);
    const isUnchanged = (await credentialStore.read())[mailboxId] === credential;
    if (mailbox?.device_id !== session.device.id && isUnchanged) {
      // Google revokes a grant on every phone, so one that another phone uses must stay.
      if (!mailbox) {
        await revokeCredential(session, credential);
      }
      await getScanner(session).stop(mailboxId);
      await deleteLocalMailboxData(session, mailboxId);
    }
  }
}

export const getScanner = memoizeByObject((session: Session): Scanner => {
  const activities = createStore<Record<string, ScanActivity>>(() => ({}));
  const tasks = new Map<string, MailboxTask>();
  let isClosed = false;

  async function runPass(mailboxId: string, signal: AbortSignal): Promise<void> {
    const mailbox = listScannableMailboxes(session).find(({id}) => id === mailboxId);
    let activity: ScanActivity = {type: 'idle'};
    try {
      if (mailbox && !signal.aborted) {
        activities.setState({[mailboxId]: {type: 'scanning'}});
        await scanMailbox(session, mailbox, signal);
      }
    } catch (error) {
      if (!isMailError(error, 'aborted')) {
        logFailure('mailbox_scan_failed', error);
        activity = {type: 'failed', error};
      }
    }
    activities.setState({[mailboxId]: activity});
  }

  function startPass(mailboxId: string): Promise<void> {
    let task = tasks.get(mailboxId);
    if (!task || task.controller.signal.aborted) {
      const controller = new AbortController();
      const enqueue = task?.enqueue ?? createSerialQueue();
      const run = coalesceTask(enqueue, () => runPass(mailboxId, controller.signal));
      task = {run, controller, enqueue};
      tasks.set(mailboxId, task);
    }
    return task.run();
  }

  session.addCleanup(() => {
    isClosed = true;
    tasks.forEach(({controller}) => controller.abort());
  });

  return {
    activities,
    async scanAll() {
      if (isClosed || !session.services.connectivity.getState().isOnline) {
        return;
      }
      await Promise.all([
        ...listScannableMailboxes(session).map(({id}) => startPass(id)),
        syncMessageMarks(session),
        removeStaleCredentials(session),
      ]);
      await syncMessageMarks(session);
    },
    async stop(mailboxId) {
      const matches = [...tasks].filter(([id]) => mailboxId === undefined || id === mailboxId);
      matches.forEach(([, {controller}]) => controller.abort());
      await Promise.all(matches.map(([, {enqueue}]) => enqueue(() => Promise.resolve())));
    },
  };
});
