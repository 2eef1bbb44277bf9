import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../navigation/routes';
import {MAIN_BUTTON_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING} from '../theme/metrics';
import {useTheme} from '../theme/theme';
import {Heading} from './Heading';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** The bar does not scroll away, so a title that wraps would take room from every screenful. */
const MAX_BAR_TITLE_SCALE = 1.3;

/** The bar of a pushed screen. It stays in view so that Back is always within reach. */
export function BackHeader({title, action}: {title: string; action?: ReactNode}): ReactElement {
  const navigation = useAppNavigation();
  const {colors} = useTheme();
  return (
    <View style={styles.bar}>
      <Touchable label="Back" onPress={() => navigation.goBack()} style={styles.backButton}>
        <Icon name="arrow-left" size={28} color={colors.text} />
      </Touchable>
      <Heading maxFontSizeMultiplier={MAX_BAR_TITLE_SCALE} style={styles.title}>
        {title}
      </Heading>
      {action}
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The large title of a tab. It scrolls with the content. */
export function TabHeader({title, subtitle, action}: TabHeaderProps): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <View style={styles.tabTitleRow}>
        <Heading variant="title">{title}</Heading>
        {action}
      </View>
      {subtitle && <Text variant="secondary">{subtitle}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MAIN_BUTTON_HEIGHT + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  backButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {flex: 1, paddingVertical: SPACING.sm},
  tabHeader: {paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs},
  tabTitleRow: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
