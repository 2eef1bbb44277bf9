import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {SPACING} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {createStylesHook, useTheme} from '../theme/theme';
import {Button, type ButtonProps} from './Button';
import {Halo} from './Halo';
import {Heading} from './Heading';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface StateViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  /** A smaller version for one section of a screen. */
  isCompact?: boolean;
}

/** An empty, error, permission or success state: what is true, then the main action. */
export function StateView({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  isCompact,
  children,
}: PropsWithChildren<StateViewProps>): ReactElement {
  const styles = useStyles();
  const {colors, isShort} = useTheme();
  const regularHaloSize = isCompact ? 88 : 140;
  const haloSize = isShort ? 72 : regularHaloSize;
  return (
    <View style={[styles.state, !isCompact && styles.fullState]}>
      <Halo size={haloSize} color={colors.tones[tone].container}>
        <Icon name={icon} tone={tone} size={0.42 * haloSize} />
      </Halo>
      <View style={styles.text}>
        <Heading variant={isCompact ? 'button' : 'heading'} isCentered>
          {title}
        </Heading>
        <Text tone="neutral" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({isShort}) => ({
  state: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: isShort ? SPACING.md : SPACING.lg,
    padding: isShort ? SPACING.xs : SPACING.md,
  },
  fullState: {flexGrow: 1, paddingVertical: isShort ? SPACING.xs : SPACING.xxl},
  text: {alignSelf: 'stretch', gap: SPACING.sm},
  action: {minWidth: 220, maxWidth: '100%'},
}));
