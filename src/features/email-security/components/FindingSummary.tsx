import {listReasons, type EmailFinding} from '@porchlight/core/schemas/emailFinding';
import type {Mailbox} from '@porchlight/core/schemas/mailbox';
import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../../shared/components/Card';
import {Heading} from '../../../shared/components/Heading';
import {Icon} from '../../../shared/components/Icon';
import {IconWell} from '../../../shared/components/IconWell';
import {Text} from '../../../shared/components/Text';
import {formatDayAndTime} from '../../../shared/format/time';
import {useNow} from '../../../shared/hooks/useNow';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {createStylesHook} from '../../../shared/theme/theme';
import {explainReason, getHeaderTexts, REASON_TEXTS, RISK_TEXTS} from '../wording/findingWording';

/** The sender's own words are plain text, so nothing in them can be tapped. */
export function FindingSummary({
  finding,
  mailbox,
}: {
  finding: EmailFinding;
  mailbox: Mailbox;
}): ReactElement {
  const styles = useStyles();
  const nowMs = useNow(MINUTE_MS);
  const {label, headline, instruction, tone, icon} = RISK_TEXTS[finding.risk];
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
      <Text variant="strong">{instruction}</Text>
      <View style={styles.message}>
        <View>
          <Text variant="strong">{name}</Text>
          {address && <Text variant="secondary">{address}</Text>}
        </View>
        <Text>{subject}</Text>
        <Text variant="secondary">{`${formatDayAndTime(finding.at, nowMs)} · to ${mailbox.address}`}</Text>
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
