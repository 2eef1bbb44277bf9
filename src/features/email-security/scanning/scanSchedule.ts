import {MINUTE_MS, SECOND_MS} from '@porchlight/core/time';
import pTimeout from 'p-timeout';
import {getUnreadAlertsQuery} from '../../../services/alerts';
import {runDetached} from '../../../services/log';
import type {Session} from '../../../services/session';
import {syncMessageMarks} from './markSync';
import {getFindingsQuery, getMailboxesQuery, listScannableMailboxes} from '../queries';
import {getScanner} from './scanner';

const FOREGROUND_SCAN_INTERVAL_MS = 5 * MINUTE_MS;
/** iOS can end a background run after about 30 s, and the alerts must still be fetched. */
const BACKGROUND_SCAN_TIMEOUT_MS = 20 * SECOND_MS;
/** A first pass can take minutes and shows its own progress, so the spinner ends earlier. */
const REFRESH_TIMEOUT_MS = 5 * SECOND_MS;

/** Resolves when `task` does, or after `timeoutMs` with `task` still running. */
function waitWithTimeout(task: Promise<void>, timeoutMs: number): Promise<void> {
  return pTimeout(task, {milliseconds: timeoutMs, message: false});
}

export function startScan(session: Session): void {
  runDetached('mail_scan_failed', getScanner(session).scanAll());
}

/** Scans on open, on return to the foreground or the network, and periodically while in front. */
export function startScanSchedule(session: Session): void {
  const {appState, connectivity} = session.services;
  let connectionsKey = '';

  function scanIfInForeground(): void {
    if (appState.getState().isForeground) {
      startScan(session);
    }
  }

  function scanIfConnectionsChanged(): void {
    const previousKey = connectionsKey;
    connectionsKey = listScannableMailboxes(session)
      .map(mailbox => `${mailbox.id}/${mailbox.connected_at}`)
      .join();
    if (connectionsKey !== previousKey) {
      startScan(session);
    }
  }

  const timer = setInterval(scanIfInForeground, FOREGROUND_SCAN_INTERVAL_MS);
  session.addCleanup(() => clearInterval(timer));
  session.addCleanup(appState.subscribe(scanIfInForeground));
  session.addCleanup(connectivity.subscribe(scanIfInForeground));
  session.addCleanup(getMailboxesQuery(session).subscribe(scanIfConnectionsChanged));
  session.addCleanup(
    getFindingsQuery(session).subscribe(() =>
      runDetached('message_marking_failed', syncMessageMarks(session)),
    ),
  );
  scanIfConnectionsChanged();
}

export async function refreshEmailSecurity(session: Session): Promise<void> {
  await Promise.all([
    getMailboxesQuery(session).refresh(),
    getFindingsQuery(session).refresh(),
    waitWithTimeout(getScanner(session).scanAll(), REFRESH_TIMEOUT_MS),
  ]);
}

export async function runBackgroundScan(session: Session): Promise<void> {
  const {appState, connectivity} = session.services;
  const scanner = getScanner(session);
  await waitWithTimeout(scanner.scanAll(), BACKGROUND_SCAN_TIMEOUT_MS);
  if (!appState.getState().isForeground) {
    await scanner.stop();
  }
  if (connectivity.getState().isOnline && listScannableMailboxes(session).length > 0) {
    // The process may be suspended before the listener reports the alerts of this scan.
    await getUnreadAlertsQuery(session).refresh();
  }
}
