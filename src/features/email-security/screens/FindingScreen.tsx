import {listReasons, type EmailFinding} from '@porchlight/core/schemas/emailFinding';
import type {Mailbox} from '@porchlight/core/schemas/mailbox';
import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {getLoadedItems} from '../../../services/cachedQuery';
import {AskSomeone} from '../../../shared/components/AskSomeone';
import {Card} from '../../../shared/components/Card';
import {Heading} from '../../../shared/components/Heading';
import {Icon} from '../../../shared/components/Icon';
import {IconWell} from '../../../shared/components/IconWell';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {StateView} from '../../../shared/components/StateView';
import {Steps} from '../../../shared/components/Steps';
import {Text} from '../../../shared/components/Text';
import {formatDayAndTime} from '../../../shared/format/time';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {createStylesHook, useTheme} from '../../../shared/theme/theme';
import {VerdictActions} from '../components/VerdictActions';
import {useMailboxes, useMarkWarningsRead} from '../hooks';
import {getFindingsQuery} from '../store/queries';
import {
  explainReason,
  getHeaderTexts,
  listAdvice,
  REASON_TEXTS,
  RISK_TEXTS,
} from '../wording/findingText';

const TITLE = 'Flagged message';

/** The sender's own words are plain text, so nothing in them can be tapped. */
function FindingSummary({
  finding,
  mailbox,
}: {
  finding: EmailFinding;
  mailbox: Mailbox;
}): ReactElement {
  const styles = useStyles();
  const nowMs = useNow(MINUTE_MS);
  const {label, headline, tone, icon} = RISK_TEXTS[finding.risk];
  const {name, address, subject} = getHeaderTexts(finding);
  return (
    <Card tone={tone}>
      <View style={styles.header}>
        <IconWell icon={icon} tone={tone} />
        <View style={styles.headerText}>
          <Heading tone={tone}>{headline}</Heading>
          <Text variant="secondary">{label}</Text>
        </View>
      </View>
      <View style={styles.message}>
        <View>
          <Text variant="strong">{name}</Text>
          {address && <Text variant="secondary">{address}</Text>}
        </View>
        <Text>{subject}</Text>
        <Text variant="secondary">
          {formatDayAndTime(finding.at, nowMs)} · to {mailbox.address}
        </Text>
      </View>
      {listReasons(finding).map(reason => (
        <View key={reason} style={styles.reason}>
          <Icon name={REASON_TEXTS[reason].icon} tone={tone} />
          <View style={styles.reasonText}>
            <Text variant="strong">{REASON_TEXTS[reason].label}</Text>
            <Text>{explainReason(finding, reason)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

export function FindingScreen({route, navigation}: ScreenProps<'EmailFinding'>): ReactElement {
  const {findingId} = route.params;
  const {isStacked} = useTheme();
  const findings = getLoadedItems(useStore(getFindingsQuery(useSession())));
  const finding = findings.find(({id}) => id === findingId);
  const mailbox = useMailboxes().find(({id}) => id === finding?.mailbox_id);
  useMarkWarningsRead([findingId]);

  if (!finding || !mailbox) {
    return (
      <Screen title={TITLE}>
        <StateView
          icon="email-remove"
          title="This message is no longer listed"
          message="Its mailbox was disconnected, or the warning is too old to keep."
          action={{label: 'Go back', onPress: () => navigation.goBack()}}
        />
      </Screen>
    );
  }

  const {name, address, subject} = getHeaderTexts(finding);
  // At large text sizes a fixed footer would leave no room to read the warning.
  const actions = <VerdictActions finding={finding} mailbox={mailbox} />;
  return (
    <Screen title={TITLE} footer={isStacked ? undefined : actions}>
      <FindingSummary finding={finding} mailbox={mailbox} />
      {finding.partly_checked && (
        <Notice
          tone="warning"
          title="Only partly checked"
          message="This email is too large or complex to check in full. It may hold other dangers."
        />
      )}
      <SectionLabel>What to do</SectionLabel>
      <Card>
        <Steps steps={listAdvice(finding)} />
      </Card>
      <AskSomeone
        variant="tonal"
        question="I got this email. Do you think it is a scam?"
        quotedText={`From: ${address ?? name}\nSubject: ${subject}`}
      />
      {isStacked && actions}
    </Screen>
  );
}

const useStyles = createStylesHook(({colors, isStacked}) => ({
  header: isStacked
    ? {gap: SPACING.sm}
    : {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  headerText: isStacked ? {} : {flex: 1},
  message: {
    backgroundColor: colors.background,
    borderRadius: RADIUS.input,
    padding: SPACING.md,
    gap: SPACING.xs,
  },
  reason: {flexDirection: isStacked ? 'column' : 'row', columnGap: SPACING.md},
  reasonText: isStacked ? {} : {flex: 1},
}));
