import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {MIN_TARGET_SIZE, RADIUS, SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {ListGroup} from './ListGroup';

/** Pulsing rows in the place of content that is loading. */
export function Skeleton({rowCount = 3}: {rowCount?: number}): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: 800}), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      <ListGroup>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.shape, styles.well]} />
            <View style={styles.lines}>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </View>
          </View>
        ))}
      </ListGroup>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg},
  shape: {backgroundColor: colors.border, borderRadius: RADIUS.input},
  well: {width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE},
  lines: {flex: 1, gap: SPACING.sm},
  title: {width: '70%', height: 16},
  subtitle: {width: '45%', height: 12},
}));
