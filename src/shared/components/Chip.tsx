import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {createStylesHook, useTheme} from '../theme/theme';
import {Text} from './Text';

export interface ChipProps {
  label: string;
  tone?: Tone;
}

export function Chip({label, tone = 'neutral'}: ChipProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {container} = colors.tones[tone];
  const borderColor = tone === 'neutral' ? colors.border : container;
  return (
    <View style={[styles.chip, {backgroundColor: container, borderColor}]}>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function ChipList({children}: PropsWithChildren): ReactElement {
  return <View style={useStyles().list}>{children}</View>;
}

const useStyles = createStylesHook(() => ({
  chip: {
    maxWidth: '100%',
    // Not `full`, whose corners would cut into a label that wraps.
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: SPACING.xs - 1,
  },
  list: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
}));
