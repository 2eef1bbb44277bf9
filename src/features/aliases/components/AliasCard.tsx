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
import {createStylesHook} from '../../../shared/theme/theme';
import type {AliasControls} from '../hooks/useAliasControls';
import {formatContact, getAliasTitle, getSpokenName} from '../wording';

export function AliasStateChip({alias}: {alias: Alias}): ReactElement {
  return alias.state === 'active' ? (
    <Chip label="Active" tone="success" />
  ) : (
    <Chip label="Paused" tone="warning" />
  );
}

interface AliasButtonsProps {
  alias: Alias;
  controls: AliasControls;
  hasCopy?: boolean;
}

export function AliasButtons({alias, controls, hasCopy}: AliasButtonsProps): ReactElement {
  const styles = useStyles();
  const name = getSpokenName(alias);
  const isActive = alias.state === 'active';
  const toggleLabel = isActive ? 'Pause' : 'Resume';
  return (
    <View style={styles.buttonRow}>
      {hasCopy && (
        <Button
          isCompact
          style={styles.button}
          variant="tonal"
          icon="content-copy"
          label="Copy"
          accessibilityLabel={`Copy ${name}`}
          onPress={() => controls.copy(alias)}
        />
      )}
      <Button
        isCompact
        style={styles.button}
        variant="outlined"
        tone="neutral"
        icon={isActive ? 'pause' : 'play'}
        label={toggleLabel}
        accessibilityLabel={`${toggleLabel} ${name}`}
        onPress={() => controls.togglePause(alias)}
      />
      <Button
        isCompact
        style={styles.button}
        variant="outlined"
        tone="neutral"
        icon="trash-can-outline"
        label="Delete"
        accessibilityLabel={`Delete ${name}`}
        onPress={() => controls.confirmDeletion(alias)}
      />
    </View>
  );
}

interface AliasCardProps {
  alias: Alias;
  controls: AliasControls;
  nowMs: number;
}

export function AliasCard({alias, controls, nowMs}: AliasCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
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
          <AliasStateChip alias={alias} />
        </View>
        <Text>{formatContact(alias.type, alias.value)}</Text>
        <View style={styles.countsRow}>
          <Text variant="secondary" style={styles.counts}>
            {counts.join(' · ')}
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
        <AliasButtons alias={alias} controls={controls} hasCopy />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({isStacked}) => ({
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
  // Three equal columns are too narrow for "Resume" on a small phone.
  buttonRow: isStacked
    ? {gap: SPACING.sm}
    : {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1},
  buttons: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
}));
