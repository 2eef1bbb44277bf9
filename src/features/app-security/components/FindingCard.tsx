import type {AppFinding} from '@porchlight/core/schemas/appFinding';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../../shared/components/Card';
import {Chip, ChipList} from '../../../shared/components/Chip';
import {Heading} from '../../../shared/components/Heading';
import {IconLines} from '../../../shared/components/Steps';
import {SPACING} from '../../../shared/theme/metrics';
import {createStylesHook} from '../../../shared/theme/theme';
import {AppIcon} from './AppIcon';
import {needsAttention} from '../findingStore';
import {describeReasons, RISK_STYLES} from '../wording';

/** An app with its risk and reasons. The children are its actions. */
export function FindingCard({
  finding,
  children,
}: PropsWithChildren<{finding: AppFinding}>): ReactElement {
  const styles = useStyles();
  const {label, tone} = RISK_STYLES[finding.risk];
  return (
    <Card tone={needsAttention(finding) ? tone : undefined}>
      <View style={styles.header}>
        <AppIcon packageName={finding.package} />
        <View style={styles.title}>
          <Heading variant="button">{finding.app_name}</Heading>
          <ChipList>
            <Chip label={label} tone={tone} />
            {finding.trust && <Chip label="Trusted" tone="primary" />}
          </ChipList>
        </View>
      </View>
      <IconLines lines={describeReasons(finding)} tone={tone} />
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({isStacked}) => ({
  header: {flexDirection: isStacked ? 'column' : 'row', gap: SPACING.md},
  title: isStacked ? {gap: SPACING.xs} : {flex: 1, gap: SPACING.xs},
}));
