import {findEventKind, type FamilyEventKind} from '@porchlight/core/family/events';
import type {Alert} from '@porchlight/core/schemas/alert';
import type {Device} from '@porchlight/core/schemas/device';
import {MINUTE_MS} from '@porchlight/core/time';
import type {Dependencies} from '../shared/dependencies';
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

/** The key makes a redelivery, and every further event of `kind` in the same window, a no-op. */
export function createWindowedEvent(kind: FamilyEventKind, timeMs: number): FamilyEvent {
  return {kind, key: String(Math.floor(timeMs / EVENT_WINDOW_MS))};
}

/**
 * Tells the helpers of `userId` and updates their summary. Without helpers it costs one query.
 * `canRetry` makes a refused mail an error, so that the platform delivers the event again.
 */
export async function publishChange(
  dependencies: Dependencies,
  userId: string,
  event: FamilyEvent | null,
  {canRetry = true} = {},
): Promise<void> {
  const links = await readHelperLinks(dependencies.firestore, userId);
  if (links.length === 0) {
    return;
  }
  const isMailed = !event || (await notifyLinkedUsers(dependencies, links, event));
  await refreshSummary(dependencies, userId);
  if (!isMailed && canRetry) {
    throw new Error(`The SMTP server refused a mail to a helper of userId ${userId}`);
  }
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
