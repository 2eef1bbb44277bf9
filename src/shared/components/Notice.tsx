import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {useTheme} from '../theme/theme';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonProps;
}

/** A tinted remark inside a screen. A danger notice is announced when it appears. */
export function Notice({
  tone = 'primary',
  icon,
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const {colors, isStacked} = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? 'polite' : undefined}
      style={[styles.notice, {backgroundColor: colors.tones[tone].container}]}>
      <View style={isStacked ? styles.stack : styles.row}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={tone} />
        <View style={isStacked ? undefined : styles.text}>
          {title && (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          )}
          {message && (
            <Text variant="secondary" color={colors.text}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <Button tone={tone} isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md},
  row: {flexDirection: 'row', gap: SPACING.md},
  stack: {gap: SPACING.sm},
  text: {flex: 1, justifyContent: 'center', gap: 2},
});
