import type {ReactElement} from 'react';
import {Card} from '../../../shared/components/Card';
import {Notice} from '../../../shared/components/Notice';
import {StateView} from '../../../shared/components/StateView';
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
        <Card>
          <StateView
            isCompact
            icon="shield-check"
            tone="success"
            title={status.resolvedCount > 0 ? 'No new leaks' : 'No leaks found'}
            message={`Checked ${formatTimeAgo(status.checkedAt, nowMs)} against ${formatCount(status.corpusBreachCount, 'known leak')}. We check again every day.`}
          />
        </Card>
      );
    default:
      return null;
  }
}
