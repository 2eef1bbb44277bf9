import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getCardSurface} from '../../../shared/components/Card';
import {CountBadge} from '../../../shared/components/CountBadge';
import {FadeIn} from '../../../shared/components/FadeIn';
import {IconWell} from '../../../shared/components/IconWell';
import {Text} from '../../../shared/components/Text';
import {Touchable} from '../../../shared/components/Touchable';
import {openRoute} from '../../../shared/navigation/openRoute';
import {SPACING} from '../../../shared/theme/metrics';
import {createStylesHook} from '../../../shared/theme/theme';
import type {ModuleState} from '../protectionStore';

function ModuleTile({module, summary, hasFailed, unreadCount}: ModuleState): ReactElement {
  const styles = useStyles();
  const stateLabel = summary?.label ?? (hasFailed ? 'Couldn’t check' : 'Checking');
  const unreadLabel = unreadCount > 0 ? `, ${unreadCount} unread` : '';
  return (
    <Touchable
      label={`${module.title}, ${stateLabel}${unreadLabel}`}
      onPress={() => openRoute(module.route)}
      containerStyle={styles.fill}
      style={styles.tile}>
      <View style={styles.tileHeader}>
        <IconWell icon={module.icon} />
        <CountBadge count={unreadCount} />
      </View>
      <Text variant="strong">{module.title}</Text>
      <Text variant="secondaryStrong" tone={summary?.tone ?? 'neutral'}>
        {`● ${stateLabel}`}
      </Text>
    </Touchable>
  );
}

export function ModuleGrid({modules}: {modules: ModuleState[]}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {modules.map((state, index) => (
        <FadeIn key={state.module.title} index={index} style={styles.cell}>
          <ModuleTile {...state} />
        </FadeIn>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors, isStacked, isNarrow}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  cell: {flexGrow: 1, flexBasis: isStacked ? '100%' : '40%'},
  fill: {flexGrow: 1},
  tile: {...getCardSurface(colors), padding: isNarrow ? SPACING.md : SPACING.md + 2},
  tileHeader: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: SPACING.sm,
  },
}));
