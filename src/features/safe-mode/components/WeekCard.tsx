import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../../shared/components/Card';
import {Text} from '../../../shared/components/Text';
import {SPACING} from '../../../shared/theme/metrics';
import {createStylesHook} from '../../../shared/theme/theme';
import type {DailyCount} from '../blockHistory';

const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 4;

/** Today's count beside a bar for each of `days`, which end with today. */
export function WeekCard({days}: {days: DailyCount[]}): ReactElement {
  const styles = useStyles();
  const todayCount = days.at(-1)?.blockCount ?? 0;
  const maxCount = Math.max(1, ...days.map(({blockCount}) => blockCount));
  const chartLabel = days
    .map(({dayStartMs, blockCount}) => `${format(dayStartMs, 'EEEE')} ${blockCount}`)
    .join(', ');
  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="display">{todayCount}</Text>
        <Text variant="secondary">blocked today</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Blocked this week: ${chartLabel}`}
        style={styles.chart}>
        {days.map(({dayStartMs, blockCount}, index) => (
          <View key={dayStartMs} style={styles.day}>
            <View
              style={[
                styles.bar,
                index === days.length - 1 && styles.todayBar,
                {height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * blockCount) / maxCount)},
              ]}
            />
            <Text variant="secondary" maxFontSizeMultiplier={1.3}>
              {format(dayStartMs, 'EEEEE')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({colors, isStacked}) => ({
  card: isStacked ? {} : {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xl},
  chart: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: MAX_BAR_HEIGHT + SPACING.xxl,
  },
  day: {flex: 1, alignItems: 'center', gap: 2},
  bar: {width: SPACING.lg, borderRadius: SPACING.xs, backgroundColor: colors.chartBar},
  todayBar: {backgroundColor: colors.tones.primary.color},
}));
