import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {Card} from '../../../shared/components/Card';
import {Heading} from '../../../shared/components/Heading';
import {IconWell} from '../../../shared/components/IconWell';
import {IconLines} from '../../../shared/components/Steps';
import {Text} from '../../../shared/components/Text';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {createStylesHook} from '../../../shared/theme/theme';
import type {CheckResult} from '../checkResult';
import {presentVerdict} from '../wording/presentVerdict';

export function VerdictCard({result}: {result: CheckResult}): ReactElement {
  const styles = useStyles();
  const {tone, icon, title, subtitle, lines, advice, caveat} = presentVerdict(result);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${subtitle}`);
  }, [title, subtitle]);
  return (
    <Card tone={tone}>
      <View style={styles.header}>
        <IconWell icon={icon} tone={tone} />
        <View style={styles.titles}>
          <Heading tone={tone}>{title}</Heading>
          <Text variant="secondary">{subtitle}</Text>
        </View>
      </View>
      {lines.length > 0 && <IconLines lines={lines} tone={tone} />}
      <View style={styles.advice}>
        <Text>
          <Text variant="strong">What to do:</Text> {advice}
        </Text>
      </View>
      {caveat && <Text variant="secondary">{caveat}</Text>}
    </Card>
  );
}

const useStyles = createStylesHook(({colors, isStacked}) => ({
  header: isStacked
    ? {gap: SPACING.sm}
    : {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  titles: isStacked ? {} : {flex: 1},
  advice: {backgroundColor: colors.background, borderRadius: RADIUS.input, padding: SPACING.md},
}));
