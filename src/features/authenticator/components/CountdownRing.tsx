import {getRemainingMs} from '@porchlight/core/otp/totp';
import {SECOND_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-progress';
import {useStore} from 'zustand';
import {Text} from '../../../shared/components/Text';
import {useServices} from '../../../shared/hooks/useRuntime';
import type {Tone} from '../../../shared/theme/palette';
import {useTheme} from '../../../shared/theme/theme';
import {getTicker} from '../ticker';

const RING_SIZE = 44;

function formatRemainingTime(seconds: number): string {
  if (seconds < 100) {
    return String(seconds);
  }
  return seconds < 3600 ? `${Math.ceil(seconds / 60)}m` : `${Math.ceil(seconds / 3600)}h`;
}

/** The only part of the list that renders each second. */
export function CountdownRing({period, tone}: {period: number; tone: Tone}): ReactElement {
  const {colors} = useTheme();
  const seconds = useStore(getTicker(useServices()), nowMs =>
    Math.ceil(getRemainingMs(period, nowMs) / SECOND_MS),
  );
  return (
    <View aria-hidden style={styles.ring}>
      <Circle
        animated={false}
        progress={seconds / period}
        size={RING_SIZE}
        thickness={4}
        borderWidth={0}
        strokeCap="round"
        color={colors.tones[tone].color}
        unfilledColor={colors.border}
        style={StyleSheet.absoluteFill}
      />
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {formatRemainingTime(seconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center'},
});
