import type {Mailbox} from '@porchlight/core/schemas/mailbox';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {useStore} from 'zustand';
import {ListGroupItem} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Notice} from '../../../shared/components/Notice';
import {formatCount} from '../../../shared/format/count';
import {insertLineBreakPoints} from '../../../shared/format/lineBreaks';
import {useSession} from '../../../shared/hooks/useSession';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {useMailboxConnection} from '../hooks/useMailboxConnection';
import {useMailboxStatus} from '../hooks/useMailboxStatus';
import type {MailboxStatus} from '../mailboxStatus';
import {startScan} from '../scanning/scanSchedule';
import {
  describeMailError,
  listStatusLines,
  PROVIDER_TEXTS,
  STATUS_CHIPS,
} from '../wording/mailboxWording';

interface StatusDetailProps {
  mailbox: Mailbox;
  status: MailboxStatus;
  unreadableCount: number;
}

function StatusDetail({mailbox, status, unreadableCount}: StatusDetailProps): ReactElement | null {
  const session = useSession();
  const reconnection = useMailboxConnection(mailbox.provider, {addressHint: mailbox.address});
  const {isOnline} = useStore(session.services.connectivity);
  const retryAction = {label: 'Retry', onPress: () => startScan(session)};

  function renderDetail(): ReactElement | null {
    switch (status.type) {
      case 'initial_scan':
        return (
          <View style={styles.progressTrack}>
            <ProgressBar
              aria-label="Messages checked"
              progress={status.processedCount / Math.max(1, status.totalCount)}
              style={styles.progressBar}
            />
          </View>
        );
      case 'needs_consent':
        return (
          <Notice
            tone="warning"
            title="New mail is not being checked"
            message={`Sign in to ${PROVIDER_TEXTS[mailbox.provider].name} again, and we’ll catch up.`}
            action={{
              label: 'Reconnect',
              onPress: reconnection.run,
              isLoading: reconnection.isPending,
            }}
          />
        );
      case 'failed':
        return (
          <Notice
            tone="warning"
            message={describeMailError(status.error, mailbox.provider)}
            action={retryAction}
          />
        );
      case 'stale':
        return (
          <Notice
            tone="warning"
            message={`Newer mail has not been checked.${isOnline ? '' : ' We’ll catch up when you are online.'}`}
            action={isOnline ? {...retryAction, label: 'Check it now'} : undefined}
          />
        );
      case 'other_phone_stale':
        return (
          <Notice
            tone="warning"
            message="Newer mail has not been checked. Open Porchlight on that phone to catch up."
          />
        );
      default:
        return unreadableCount > 0 ? (
          <Notice
            tone="neutral"
            message={`${formatCount(unreadableCount, 'message')} could not be checked. We’ll keep trying.`}
          />
        ) : null;
    }
  }

  const detail = renderDetail();
  return detail && <View style={styles.detail}>{detail}</View>;
}

export function MailboxCard({
  mailbox,
  onPress,
}: {
  mailbox: Mailbox;
  onPress?: () => void;
}): ReactElement {
  const {status, unreadableCount, nowMs} = useMailboxStatus(mailbox);
  const chip = STATUS_CHIPS[status.type];
  const statusLines = listStatusLines(mailbox, status, nowMs);
  return (
    <ListGroupItem isFirst isLast>
      <ListRow
        icon={PROVIDER_TEXTS[mailbox.provider].icon}
        // The chip leaves less width than `Text` assumes, so even a short address can need to wrap.
        title={insertLineBreakPoints(mailbox.address, 0)}
        subtitle={statusLines}
        chip={chip}
        aria-label={[mailbox.address, chip.label, ...statusLines].join(', ')}
        onPress={onPress}
      />
      <StatusDetail mailbox={mailbox} status={status} unreadableCount={unreadableCount} />
    </ListGroupItem>
  );
}

const styles = StyleSheet.create({
  detail: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  progressTrack: {height: SPACING.sm},
  progressBar: {height: SPACING.sm, borderRadius: RADIUS.full},
});
