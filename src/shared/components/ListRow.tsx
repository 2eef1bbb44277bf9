import type {ReactElement, ReactNode} from 'react';
import {View, type AccessibilityProps} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {MAIN_BUTTON_HEIGHT, SPACING} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {createStylesHook, useTheme} from '../theme/theme';
import {Chip, type ChipProps} from './Chip';
import {Icon, type IconName} from './Icon';
import {IconWell} from './IconWell';
import {Text} from './Text';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** One line, or several. */
  subtitle?: string | string[];
  /** Sets the subtitle in a colour and a heavier weight. */
  subtitleTone?: Tone;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row has. */
  trailing?: ReactNode;
  /** A status. It stands in for the chevron, or below the text on a narrow screen. */
  chip?: ChipProps;
  /** Sets the title in regular weight, as on an alert that was read. */
  isMuted?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle = [],
  subtitleTone,
  icon,
  tone,
  leading = icon && <IconWell icon={icon} tone={tone} />,
  trailing,
  chip,
  isMuted,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const {isStacked, isNarrow} = useTheme();
  const subtitleLines = [subtitle].flat();
  const text = (
    <View style={styles.text}>
      <Text variant={isMuted ? 'body' : 'strong'}>{title}</Text>
      {subtitleLines.map(line => (
        <Text
          key={line}
          variant={subtitleTone ? 'secondaryStrong' : 'secondary'}
          tone={subtitleTone}>
          {line}
        </Text>
      ))}
      {chip && isNarrow && (
        <View style={styles.chip}>
          <Chip {...chip} />
        </View>
      )}
    </View>
  );
  const trailingChip = chip && !isNarrow ? <Chip {...chip} /> : undefined;
  const accessory = trailing ?? trailingChip ?? (onPress && <Icon name="chevron-right" />);
  const content =
    isStacked && leading ? (
      <View style={styles.stack}>
        <View style={styles.stackHeader}>
          {leading}
          {accessory}
        </View>
        {text}
      </View>
    ) : (
      <View style={styles.row}>
        {leading}
        <View style={styles.fill}>{text}</View>
        {accessory}
      </View>
    );

  return onPress ? (
    <TouchableRipple
      role="button"
      aria-label={[title, ...subtitleLines].concat(chip?.label ?? []).join(', ')}
      {...accessibilityProps}
      onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  ) : (
    content
  );
}

const PADDING = {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md};

const useStyles = createStylesHook(() => ({
  row: {
    ...PADDING,
    minHeight: MAIN_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  stack: {...PADDING, gap: SPACING.sm},
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  fill: {flex: 1},
  chip: {alignItems: 'flex-start', marginTop: SPACING.xs},
  text: {alignSelf: 'stretch'},
}));
