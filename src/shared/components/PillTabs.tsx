import type {ReactElement} from 'react';
import {View} from 'react-native';
import {MIN_TARGET_SIZE, RADIUS, SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {getCardSurface} from './Card';
import {Columns} from './Columns';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface PillTabsProps<Value> {
  tabs: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PillTabs<Value extends string>({
  tabs,
  value: selectedValue,
  onChange,
}: PillTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      <Columns gap={0}>
        {tabs.map(({value, label}) => (
          <Touchable
            key={value}
            role="tab"
            label={label}
            aria-selected={value === selectedValue}
            onPress={() => onChange(value)}
            style={[styles.tab, value === selectedValue && styles.selectedTab]}>
            <Text
              variant="strong"
              tone={value === selectedValue ? 'primary' : 'neutral'}
              isCentered>
              {label}
            </Text>
          </Touchable>
        ))}
      </Columns>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  tabs: {...getCardSurface(colors), borderRadius: MIN_TARGET_SIZE / 2 + SPACING.xs, padding: 3},
  tab: {
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.full,
    paddingHorizontal: SPACING.sm,
    justifyContent: 'center',
  },
  selectedTab: {backgroundColor: colors.tones.primary.container},
}));
