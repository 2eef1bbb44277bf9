import {HANDSHAKE_TIMEOUT_MS} from '@porchlight/core/filter-host/handshakeMonitor';
import {SECOND_MS} from '@porchlight/core/time';
import {createStore} from 'zustand';
import {runDetached} from '../log';
import type {Session} from '../session';
import type {ReadonlyStore} from '../store';
import {isStarting, type TunnelView} from './tunnelView';

/** Longer than a handshake may take, so that a tunnel which runs reports its own cause first. */
export const START_TIMEOUT_MS = HANDSHAKE_TIMEOUT_MS + 10 * SECOND_MS;

export interface StartWatchdog {
  /** True once a switch has been starting for `START_TIMEOUT_MS`, until either switch changes. */
  hasTimedOut: ReadonlyStore<boolean>;
  restart(): void;
}

/**
 * Detects a tunnel that starts but never reports. `readStatus` runs before the verdict, because a
 * suspended app misses the tunnel's reports and its timers fire as soon as it resumes.
 */
export function createStartWatchdog(
  session: Session,
  view: ReadonlyStore<TunnelView>,
  readStatus: () => Promise<void>,
): StartWatchdog {
  const hasTimedOut = createStore(() => false);
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function handleTimeout(): Promise<void> {
    const expiredTimer = timer;
    try {
      await readStatus();
    } finally {
      if (timer === expiredTimer) {
        hasTimedOut.setState(true, true);
      }
    }
  }

  function stopTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function restart(): void {
    stopTimer();
    const {safeMode, vpn} = view.getState();
    if (isStarting(safeMode) || isStarting(vpn)) {
      timer = setTimeout(
        () => runDetached('tunnel_status_failed', handleTimeout()),
        START_TIMEOUT_MS,
      );
    }
    hasTimedOut.setState(false, true);
  }

  session.addCleanup(
    view.subscribe(({safeMode, vpn}, previous) => {
      if (safeMode.state !== previous.safeMode.state || vpn.state !== previous.vpn.state) {
        restart();
      }
    }),
  );
  session.addCleanup(stopTimer);
  restart();
  return {hasTimedOut, restart};
}
