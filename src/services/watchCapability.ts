import {runDetached} from './log';
import type {Session} from './session';
import type {Unsubscribe} from './store';

/** Runs `refresh` now, whenever `capability` reports a change, and on each return to the foreground. */
export function watchCapability(
  session: Session,
  capability: {subscribeToChanges(listener: () => void): Unsubscribe},
  {refresh, failureEventName}: {refresh: () => Promise<void>; failureEventName: string},
): void {
  const startRefresh = (): void => runDetached(failureEventName, refresh());
  session.addCleanup(capability.subscribeToChanges(startRefresh));
  session.addCleanup(
    session.services.appState.subscribe(({isForeground}) => isForeground && startRefresh()),
  );
  startRefresh();
}
