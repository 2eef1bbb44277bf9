import {useEffect, type ReactElement, type Ref} from 'react';
import {
  AccessibilityInfo,
  Platform,
  View,
  type TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import {TextInput} from 'react-native-paper';
import {MAIN_BUTTON_HEIGHT, RADIUS, SPACING, TEXT_VARIANTS} from '../theme/metrics';
import {createStylesHook, useTheme} from '../theme/theme';
import {Text} from './Text';

/** Six spaced digits must fit on a 320 pt screen. */
const MAX_CODE_MULTIPLIER = 1.4;

export interface TextFieldProps extends Omit<
  TextInputProps,
  'selectionColor' | 'cursorColor' | 'style'
> {
  label: string;
  /** Shows the label inside the empty field, where the screen makes the purpose obvious. */
  isLabelInside?: boolean;
  /** Sets the text large and spaced, for a code. */
  isCode?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  isLabelInside,
  isCode,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const {colors, isStacked} = useTheme();
  // A one-line field would cut off a label in large text.
  const isPlaceholder = isLabelInside && (inputProps.multiline === true || !isStacked);
  useEffect(() => {
    // iOS has no live regions.
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);
  return (
    <View style={styles.field}>
      {!isPlaceholder && (
        <Text aria-hidden variant="secondaryStrong" style={styles.caption}>
          {label}
        </Text>
      )}
      <TextInput
        mode="outlined"
        aria-label={label}
        placeholder={isPlaceholder ? label : undefined}
        placeholderTextColor={colors.secondaryText}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        style={[styles.input, isCode && styles.codeInput]}
        contentStyle={[inputProps.multiline && styles.multiline, isCode && styles.codeContent]}
        {...inputProps}
      />
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="secondaryStrong"
          tone="danger"
          style={styles.caption}>
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="secondary" style={styles.caption}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors, fontMultiplier}) => ({
  field: {gap: SPACING.xs + 2},
  caption: {marginHorizontal: SPACING.xs},
  outline: {borderRadius: RADIUS.input},
  input: {
    minHeight: MAIN_BUTTON_HEIGHT,
    fontSize: TEXT_VARIANTS.body.fontSize * fontMultiplier,
    backgroundColor: colors.surface,
  },
  multiline: {paddingTop: SPACING.md, paddingBottom: SPACING.md, minHeight: 96},
  codeInput: {
    fontSize: TEXT_VARIANTS.title.fontSize * Math.min(fontMultiplier, MAX_CODE_MULTIPLIER),
    fontWeight: '800',
    textAlign: 'center',
  },
  codeContent: {letterSpacing: 6},
}));
