import {findEventKind, type FamilyEventKind} from '@porchlight/core/family/events';
import type {Alert} from '@porchlight/core/schemas/alert';
import type {Device} from '@porchlight/core/schemas/device';
import {MINUTE_MS} from '@porchlight/core/time';
import type {Dependencies} from '../shared/dependencies';
import {waitForAll} from '../shared/waitForAll';
import {readHelperLinks} from './documents';
import {notifyLinkedUsers, type FamilyEvent} from './notifications';
import {refreshSummary} from './summaries';

export const EVENT_WINDOW_MS = 10 * MINUTE_MS;

export interface DocumentChange<Data> {
  before: Data | null;
  after: Data | null;
  /** The server's time of the write, which is the same in every delivery of the event. */
  timeMs: number;
}

/** A redelivery is a no-op, as is a further event of `kind` in the window while its alert is unread. */
export function createWindowedEvent(kind: FamilyEventKind, timeMs: number): FamilyEvent {
  return {kind, key: String(Math.floor(timeMs / EVENT_WINDOW_MS)), timeMs};
}

/** Tells the helpers of `userId` and updates their summary. Without helpers it costs one query. */
export async function publishChange(
  dependencies: Dependencies,
  userId: string,
  event: FamilyEvent | null,
): Promise<void> {
  const links = await readHelperLinks(dependencies.firestore, userId);
  if (links.length === 0) {
    return;
  }
  // Concurrent, so that a slow SMTP server cannot leave an alert beside an outdated summary.
  await waitForAll([
    event ? notifyLinkedUsers(dependencies, links, event) : Promise.resolve(),
    refreshSummary(dependencies, userId),
  ]);
}

export async function handleAlertChange(
  dependencies: Dependencies,
  {before, after, timeMs}: DocumentChange<Alert>,
): Promise<void> {
  const alert = after ?? before;
  if (!alert || alert.source === 'family' || alert.severity === 'info') {
    return;
  }
  // The server raises an alert again by replacing it with a later one.
  const kind = after && after.at !== before?.at ? findEventKind(after) : null;
  await publishChange(dependencies, alert.user_id, kind && createWindowedEvent(kind, timeMs));
}

export async function handleDeviceChange(
  dependencies: Dependencies,
  {before, after, timeMs}: DocumentChange<Device>,
): Promise<void> {
  const isUnchanged =
    before?.safe_mode_on === after?.safe_mode_on &&
    before?.last_contact_at === after?.last_contact_at;
  if (!before || !after || isUnchanged) {
    return;
  }
  const hasStopped = before.safe_mode_on && !after.safe_mode_on;
  const event = hasStopped ? createWindowedEvent('safeModeStopped', timeMs) : null;
  await publishChange(dependencies, after.user_id, event);
}
