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
  const {colors} = useTheme();
  useEffect(() => {
    // iOS has no live regions.
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);
  return (
    <View style={styles.field}>
      {!isLabelInside && (
        <Text aria-hidden variant="secondaryStrong" style={styles.caption}>
          {label}
        </Text>
      )}
      <TextInput
        mode="outlined"
        aria-label={label}
        placeholder={isLabelInside ? label : undefined}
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
  codeInput: {fontSize: TEXT_VARIANTS.title.fontSize, fontWeight: '800', textAlign: 'center'},
  codeContent: {letterSpacing: 6},
}));
