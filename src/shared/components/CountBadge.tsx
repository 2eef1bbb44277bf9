import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import {createStylesHook, useTheme} from '../theme/theme';
import {Text} from './Text';

const MAX_SHOWN_COUNT = 99;
const MAX_SCALE = 1.2;

/** The parent's accessibility label states the count. */
export function CountBadge({count}: {count: number}): ReactElement | null {
  const styles = useStyles();
  const {colors} = useTheme();
  return count === 0 ? null : (
    <View aria-hidden style={styles.badge}>
      <Text variant="label" color={colors.onBadge} maxFontSizeMultiplier={MAX_SCALE} isCentered>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({colors, textScale}) => ({
  badge: {
    minWidth: 22 * Math.min(textScale, MAX_SCALE),
    paddingHorizontal: SPACING.xs + 2,
    paddingVertical: 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.badge,
  },
}));
