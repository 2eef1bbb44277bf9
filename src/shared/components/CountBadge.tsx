import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import {createStylesHook, useTheme} from '../theme/theme';
import {Text} from './Text';

const MAX_SHOWN_COUNT = 99;

/** The parent's accessibility label states the count. */
export function CountBadge({count}: {count: number}): ReactElement | null {
  const styles = useStyles();
  const {colors} = useTheme();
  return count === 0 ? null : (
    <View aria-hidden style={styles.badge}>
      <Text variant="label" color={colors.onBadge} maxFontSizeMultiplier={1.2} isCentered>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  badge: {
    minWidth: 22,
    paddingHorizontal: SPACING.xs + 2,
    paddingVertical: 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.badge,
  },
}));
