import {SECOND_MS} from '@porchlight/core/time';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Notice} from '../../../shared/components/Notice';
import {useServices} from '../../../shared/hooks/useRuntime';

/** Services accept about 30 s of difference, and typing the code uses some of that. */
const MAX_OFFSET_MS = 20 * SECOND_MS;

/** Shows nothing while the offset is unknown, as when the phone is offline. */
export function ClockWarning(): ReactElement | null {
  const {offsetMs} = useStore(useServices().serverClock);
  if (offsetMs === null || Math.abs(offsetMs) < MAX_OFFSET_MS) {
    return null;
  }
  const direction = offsetMs > 0 ? 'fast' : 'slow';
  return (
    <Notice
      tone="danger"
      icon="clock-alert-outline"
      title={`Your phone’s clock is ${formatDistanceStrict(offsetMs, 0)} ${direction}`}
      message="These codes may not work. In your phone’s settings, open “Date and time” and turn on “Set automatically”."
    />
  );
}
