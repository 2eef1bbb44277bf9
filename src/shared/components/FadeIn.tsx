import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {SPACING} from '../theme/metrics';

const STAGGER_MS = 40;

interface FadeInProps {
  /** The position among siblings, which delays the start. */
  index?: number;
  style?: StyleProp<ViewStyle>;
}

export function FadeIn({index = 0, style, children}: PropsWithChildren<FadeInProps>): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withTiming(1)));
  }, [index, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * SPACING.md}],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
