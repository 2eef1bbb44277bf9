import type {Alert} from '@porchlight/core/schemas/alert';
import {isSameDay} from 'date-fns/isSameDay';

export interface InboxEntry {
  alert: Alert;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Marks where each day starts and ends in `alerts`, which are sorted by time. */
export function createInboxEntries(alerts: readonly Alert[]): InboxEntry[] {
  const dayStarts = alerts.map(
    (alert, index) => !isSameDay(alert.at, alerts[index - 1]?.at ?? NaN),
  );
  return alerts.map((alert, index) => ({
    alert,
    isFirstOfDay: dayStarts[index] ?? true,
    isLastOfDay: dayStarts[index + 1] ?? true,
  }));
}
