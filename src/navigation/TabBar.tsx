import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStore, useStore} from 'zustand';
import type {TabDefinition} from '../services/feature';
import {CountBadge} from '../shared/components/CountBadge';
import {Icon} from '../shared/components/Icon';
import {Text} from '../shared/components/Text';
import {Touchable} from '../shared/components/Touchable';
import {useSession} from '../shared/hooks/useSession';
import {RADIUS, SPACING} from '../shared/theme/metrics';
import {createStylesHook} from '../shared/theme/theme';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

/** Five labels share the width, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.15;
const NO_BADGE_COUNT = createStore(() => 0);

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({tab, isSelected, onPress}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const badgeCount = useStore(tab.getBadgeCount?.(session) ?? NO_BADGE_COUNT);
  const tone = isSelected ? 'primary' : 'neutral';
  return (
    <Touchable
      role="tab"
      label={badgeCount > 0 ? `${tab.label}, ${badgeCount} unread` : tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      containerStyle={styles.tab}
      style={styles.tabSurface}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={isSelected ? tab.activeIcon : tab.icon} tone={tone} size={26} />
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text variant="tab" tone={tone} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {tab.label}
      </Text>
    </Touchable>
  );
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & {tabs: TabDefinition[]}): ReactElement | null {
  const styles = useStyles();
  if (useIsKeyboardVisible()) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const tab = tabs[index];
        function selectTab(): void {
          // The tab's stack listens for this event, and returns to its first screen when selected.
          navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
          navigation.navigate(route.name);
        }
        return (
          tab && (
            <TabButton
              key={route.key}
              tab={tab}
              isSelected={index === state.index}
              onPress={selectTab}
            />
          )
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: {flex: 1},
  tabSurface: {alignItems: 'center', gap: 2, paddingVertical: SPACING.sm},
  pill: {
    width: 56,
    height: 32,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
    // Android drops the radius of a view that gains its first background later.
    backgroundColor: colors.surface,
  },
  selectedPill: {backgroundColor: colors.tones.primary.container},
  badge: {position: 'absolute', top: -SPACING.xs, right: -2},
}));
