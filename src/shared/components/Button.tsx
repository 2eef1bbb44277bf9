import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {MAIN_BUTTON_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING} from '../theme/metrics';
import {HERO_COLORS, type HeroKind, type Palette, type Tone} from '../theme/palette';
import {useTheme} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: Tone;
  /** The hero that the button stands on, which then sets its colours. */
  hero?: HeroKind;
  icon?: IconName;
  /** A secondary action inside a card or a row. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Names the item when several buttons share a label, such as "Copy Shopping". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  text: string;
  background?: string;
  border?: string;
}

function getButtonColors(colors: Palette, tone: Tone): Record<ButtonVariant, ButtonColors> {
  const {color, container} = colors.tones[tone];
  return {
    filled: {text: colors.onPrimary, background: color},
    tonal: {text: color, background: container},
    outlined: {text: color, border: colors.border},
    text: {text: color},
  };
}

function getHeroButtonColors(hero: HeroKind): Record<ButtonVariant, ButtonColors> {
  const {text, buttonText, highlight} = HERO_COLORS[hero];
  return {
    filled: {text: buttonText, background: text},
    tonal: {text, background: highlight},
    outlined: {text, border: text},
    text: {text},
  };
}

/** Paper's own Button cuts its label to one line, which fails at large text sizes. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  hero,
  icon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const {colors, isStacked, isNarrow} = useTheme();
  const colorsByVariant = hero ? getHeroButtonColors(hero) : getButtonColors(colors, tone);
  const {text, background, border} = colorsByVariant[variant];
  const iconSize = isCompact ? 20 : 22;
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      containerStyle={[style, isDisabled && styles.disabled]}
      style={[
        styles.button,
        isNarrow && styles.narrow,
        isCompact && styles.compact,
        {backgroundColor: background, borderColor: border, borderWidth: border ? 1 : 0},
      ]}>
      {isLoading && <ActivityIndicator aria-hidden size={iconSize} color={text} />}
      {/* Large text needs the icon's room. */}
      {icon && !isLoading && !isStacked && <Icon name={icon} size={iconSize} color={text} />}
      <Text variant={isCompact ? 'secondaryStrong' : 'button'} color={text} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MAIN_BUTTON_HEIGHT,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compact: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    borderRadius: RADIUS.input,
    paddingHorizontal: SPACING.sm,
    gap: SPACING.xs + 2,
  },
  narrow: {paddingHorizontal: SPACING.md},
  disabled: {opacity: 0.45},
});
