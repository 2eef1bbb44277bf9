import {getRecentFailureCount, type Alias} from '@porchlight/core/schemas/alias';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {Chip} from '../../../shared/components/Chip';
import {Icon} from '../../../shared/components/Icon';
import {Text} from '../../../shared/components/Text';
import {Touchable} from '../../../shared/components/Touchable';
import {formatCount} from '../../../shared/format/count';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {SPACING} from '../../../shared/theme/metrics';
import {createStylesHook, useTheme} from '../../../shared/theme/theme';
import type {AliasControls} from '../hooks/useAliasControls';
import {formatContact, getAliasTitle, STATE_CHIPS} from '../wording';
import {getAliasButtons} from '../aliasButtons';

interface AliasCardProps {
  alias: Alias;
  controls: AliasControls;
  nowMs: number;
}

export function AliasCard({alias, controls, nowMs}: AliasCardProps): ReactElement {
  const styles = useStyles();
  const {isStacked} = useTheme();
  const navigation = useAppNavigation();
  const {copy, toggle, remove} = getAliasButtons(alias, controls);
  const title = getAliasTitle(alias);
  const counts = [
    formatCount(alias.forwarded_count, 'forwarded', 'forwarded'),
    formatCount(alias.blocked_count, 'blocked', 'blocked'),
  ];
  const failureCount = getRecentFailureCount(alias, nowMs);
  const failures = failureCount > 0 ? formatCount(failureCount, 'delivery problem') : null;
  return (
    <Card style={styles.card}>
      <Touchable
        label={[title, alias.value, alias.state, ...counts, failures].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Alias', {aliasId: alias.id})}
        style={styles.summary}>
        <View style={styles.titleRow}>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          <Chip {...STATE_CHIPS[alias.state]} />
        </View>
        <Text>{formatContact(alias.type, alias.value)}</Text>
        <View style={styles.countsRow}>
          <Text variant="secondary" style={styles.counts}>
            {counts.join(isStacked ? '\n' : ' · ')}
          </Text>
          <Icon name="chevron-right" tone="neutral" />
        </View>
        {failures && (
          <Text variant="secondaryStrong" tone="warning">
            {failures}
          </Text>
        )}
      </Touchable>
      <View style={styles.buttons}>
        <Button {...copy} isCompact variant="tonal" tone="primary" style={styles.copyButton} />
        <Button {...toggle} isCompact style={styles.button} />
        <Button {...remove} isCompact style={styles.button} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({isStacked, isNarrow}) => ({
  card: {padding: 0, gap: 0, overflow: 'hidden'},
  summary: {padding: SPACING.lg, paddingBottom: SPACING.sm, gap: 2},
  titleRow: {
    flexDirection: isStacked ? 'column' : 'row',
    alignItems: isStacked ? 'flex-start' : 'center',
    gap: SPACING.sm,
  },
  title: isStacked ? {maxWidth: '100%'} : {flex: 1},
  countsRow: {flexDirection: 'row', alignItems: 'center'},
  counts: {flex: 1},
  buttons: {
    flexDirection: isStacked ? 'column' : 'row',
    flexWrap: isStacked ? 'nowrap' : 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  // Three buttons do not fit one row of a small phone, and Delete must not be the one with a row of its own.
  copyButton: isNarrow ? {width: '100%'} : {flexGrow: 1},
  button: {flexGrow: 1},
}));
