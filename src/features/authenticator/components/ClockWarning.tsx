import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {isClockWrong} from '../../../native/serverClock';
import {Notice} from '../../../shared/components/Notice';
import {useServices} from '../../../shared/hooks/useRuntime';

/** Shows nothing while the offset is unknown, as when the phone is offline. */
export function ClockWarning(): ReactElement | null {
  const {offsetMs} = useStore(useServices().serverClock);
  if (offsetMs === null || !isClockWrong(offsetMs)) {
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
