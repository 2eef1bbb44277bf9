import {SECOND_MS} from '@porchlight/core/time';
import {useEffect, useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useServices} from '../hooks/useRuntime';
import {MAIN_BUTTON_HEIGHT, RADIUS, SPACING} from '../theme/metrics';
import {HERO_COLORS, type HeroKind} from '../theme/palette';
import {Dialog} from './Dialog';
import {Text} from './Text';

export const HOLD_DURATION_MS = 3 * SECOND_MS;
/** Generous, because an unsteady finger drifts. */
const MAX_DRIFT_DISTANCE = 80;
/** The fill tells how long is left, so it runs under reduced motion too. */
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface HoldButtonProps {
  label: string;
  hero: HeroKind;
  /** Shown to users of a screen reader or switch control, who confirm instead of holding. */
  warning: string;
  onComplete: () => void;
}

/** Asks for confirmation after the same delay as the hold. */
function DelayedConfirmation({
  label,
  warning,
  onComplete,
  onDismiss,
}: Omit<HoldButtonProps, 'hero'> & {onDismiss: () => void}): ReactElement {
  const [isWaiting, setIsWaiting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsWaiting(false), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  function confirm(): void {
    onDismiss();
    onComplete();
  }

  return (
    <Dialog
      isVisible
      icon="hand-back-right"
      tone="danger"
      title="Are you sure?"
      message={`${warning} You can confirm in 3 seconds.`}
      actions={[
        {label: 'Keep it blocked', onPress: onDismiss},
        {
          label: `Yes, ${label.toLowerCase()}`,
          variant: 'outlined',
          tone: 'danger',
          isDisabled: isWaiting,
          onPress: confirm,
        },
      ]}
      dismissLabel={null}
      onDismiss={onDismiss}
    />
  );
}

/** A button for a risky choice, which acts only after it has been held for 3 seconds. */
export function HoldButton({hero, ...props}: HoldButtonProps): ReactElement {
  const {haptics} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const {text: color} = HERO_COLORS[hero];
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({width: `${100 * progress.get()}%`}));

  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_DRIFT_DISTANCE)
    .onBegin(() => {
      progress.set(0);
      progress.set(withTiming(1, FILL_TIMING));
    })
    .onStart(() => {
      haptics.play('warning');
      props.onComplete();
    })
    .onFinalize(() => progress.set(withTiming(0)));

  return (
    <>
      <GestureDetector gesture={hold}>
        <View
          accessible
          role="button"
          aria-label={props.label}
          accessibilityActions={[{name: 'activate'}]}
          onAccessibilityAction={() => setIsConfirming(true)}
          // iOS reports a VoiceOver double tap only through this event.
          onAccessibilityTap={Platform.select({ios: () => setIsConfirming(true)})}
          style={[styles.button, {borderColor: color}]}>
          <Animated.View style={[styles.fill, {backgroundColor: color}, fillStyle]} />
          <Text variant="strong" color={color} isCentered>
            {props.label}
          </Text>
        </View>
      </GestureDetector>
      {isConfirming && <DelayedConfirmation {...props} onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MAIN_BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  fill: {position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.28},
});
