import type {ReactElement} from 'react';
import {Hero} from '../../../shared/components/Hero';
import {Notice} from '../../../shared/components/Notice';
import {formatCount} from '../../../shared/format/count';
import {formatTimeAgo} from '../../../shared/format/time';
import type {MonitorStatus} from '../monitorStatus';

interface CheckSummaryProps {
  status: MonitorStatus;
  /** Why the latest "Check now" failed. It replaces an earlier clear result. */
  failureMessage: string | null;
  nowMs: number;
}

export function CheckSummary({
  status,
  failureMessage,
  nowMs,
}: CheckSummaryProps): ReactElement | null {
  if (failureMessage) {
    return <Notice tone="danger" title="We couldn’t check" message={failureMessage} />;
  }
  switch (status.state) {
    case 'unchecked':
      return (
        <Notice
          tone="warning"
          title="No recent check"
          message="We can’t yet say whether your email was in a leak. Tap “Check now”."
        />
      );
    case 'clear':
      return (
        <Hero
          kind="protected"
          icon="shield-check"
          title={status.resolvedCount > 0 ? 'No new leaks' : 'No leaks found'}
          message={`Checked ${formatTimeAgo(status.checkedAt, nowMs)} against ${formatCount(status.corpusBreachCount, 'known leak')}. We check every day.`}
        />
      );
    default:
      return null;
  }
}
