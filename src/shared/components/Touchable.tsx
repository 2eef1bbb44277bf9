import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const SPRING = {duration: 220, dampingRatio: 0.7};

interface TouchableProps extends AccessibilityProps {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** The pressed surface: colour, radius, padding and the layout of the children. */
  style?: StyleProp<ViewStyle>;
  /** The placement in the parent, such as `flex`. */
  containerStyle?: StyleProp<ViewStyle>;
}

/** A surface that ripples and springs when pressed. Reanimated honours reduced motion itself. */
export function Touchable({
  label,
  onPress,
  isDisabled,
  style,
  containerStyle,
  children,
  ...accessibilityProps
}: PropsWithChildren<TouchableProps>): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  return (
    <Animated.View style={[containerStyle, animatedStyle]}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={label}
        {...accessibilityProps}
        disabled={isDisabled}
        onPress={() => onPress()}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        style={[styles.surface, style]}>
        <>{children}</>
      </TouchableRipple>
    </Animated.View>
  );
}

const styles = StyleSheet.create({surface: {flexGrow: 1}});
