import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useServices} from '../hooks/useRuntime';
import {RADIUS, SPACING} from '../theme/metrics';
import {useTheme} from '../theme/theme';
import {ListRow, type ListRowProps} from './ListRow';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * SPACING.xs;

/** Paper's Switch is the small platform control, with a touch target of its own inside the row. */
function SwitchTrack({isOn}: {isOn: boolean}): ReactElement {
  const {colors} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 160})}],
  }));
  const trackColor = isOn ? colors.tones.primary.color : colors.outline;
  return (
    <View style={[styles.track, {backgroundColor: trackColor}]}>
      <Animated.View style={[styles.thumb, {backgroundColor: colors.onPrimary}, thumbStyle]} />
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  /** The name of the setting, when `title` changes with its state. */
  label?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({label, isOn, onChange, ...rowProps}: SwitchRowProps): ReactElement {
  const {haptics} = useServices();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={label ?? rowProps.title}
      aria-checked={isOn}
      accessibilityHint={[rowProps.subtitle ?? []].flat().join(', ')}
      trailing={<SwitchTrack isOn={isOn} />}
      onPress={() => {
        haptics.play('selection');
        onChange(!isOn);
      }}
    />
  );
}

const styles = StyleSheet.create({
  track: {width: TRACK_WIDTH, padding: SPACING.xs, borderRadius: RADIUS.full},
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.full},
});
