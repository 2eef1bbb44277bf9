import {getRemainingMs} from '@porchlight/core/otp/totp';
import {SECOND_MS} from '@porchlight/core/time';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Circle} from 'react-native-progress';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {Text} from '../../../shared/components/Text';
import {useServices} from '../../../shared/hooks/useRuntime';
import {useTheme} from '../../../shared/theme/theme';
import {getTicker} from '../ticker';

const RING_SIZE = 44;
const PULSE_SCALE = 1.12;
const PULSE_TIMING = {duration: 180};

function formatRemainingTime(seconds: number): string {
  if (seconds < 100) {
    return String(seconds);
  }
  return seconds < 3600 ? `${Math.ceil(seconds / 60)}m` : `${Math.ceil(seconds / 3600)}h`;
}

interface CountdownRingProps {
  period: number;
  isExpiring: boolean;
}

/** The only part of the list that renders each second. It pulses while the code expires. */
export function CountdownRing({period, isExpiring}: CountdownRingProps): ReactElement {
  const {colors} = useTheme();
  const seconds = useStore(getTicker(useServices()), nowMs =>
    Math.ceil(getRemainingMs(period, nowMs) / SECOND_MS),
  );
  const scale = useSharedValue(1);
  // A timing animation extrapolates without bound if its clock is set back.
  const pulse = useAnimatedStyle(() => ({
    transform: [{scale: clamp(scale.get(), 1, PULSE_SCALE)}],
  }));
  useEffect(() => {
    if (isExpiring) {
      scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    } else {
      scale.set(1);
    }
  }, [isExpiring, scale, seconds]);

  return (
    <Animated.View aria-hidden style={[styles.ring, pulse]}>
      <Circle
        animated={false}
        progress={seconds / period}
        size={RING_SIZE}
        thickness={4}
        borderWidth={0}
        strokeCap="round"
        color={colors.tones[isExpiring ? 'warning' : 'primary'].color}
        unfilledColor={colors.border}
        style={StyleSheet.absoluteFill}
      />
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {formatRemainingTime(seconds)}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: {width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center'},
});
