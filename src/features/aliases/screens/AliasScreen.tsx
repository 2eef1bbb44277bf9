import {getRecentFailureCount, type Alias} from '@porchlight/core/schemas/alias';
import {HOUR_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {getLoadedItems} from '../../../services/cachedQuery';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {Chip, ChipList} from '../../../shared/components/Chip';
import {Columns} from '../../../shared/components/Columns';
import {Heading} from '../../../shared/components/Heading';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Notice} from '../../../shared/components/Notice';
import {QueryPlaceholder} from '../../../shared/components/QueryPlaceholder';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {formatCount} from '../../../shared/format/count';
import {formatDayAndTime} from '../../../shared/format/time';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import {useAppNavigation, type ScreenProps} from '../../../shared/navigation/routes';
import {getAliasButtons} from '../aliasButtons';
import {getAliasesQuery} from '../queries';
import {useAliasControls, type AliasControls} from '../hooks/useAliasControls';
import {formatContact, getAliasTitle, STATE_CHIPS, TYPE_WORDING} from '../wording';

function Counter({label, count}: {label: string; count: number}): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${label}: ${count}`} style={styles.counter}>
      <Text variant="secondary">{label}</Text>
      <Text variant="title">{count.toLocaleString('en-US')}</Text>
    </Card>
  );
}

function FailureNotice({alias}: {alias: Alias}): ReactElement | null {
  const nowMs = useNow(HOUR_MS);
  const count = getRecentFailureCount(alias, nowMs);
  return count > 0 && alias.last_failed_at !== null ? (
    <Notice
      tone="warning"
      title={`We had trouble delivering ${formatCount(count, 'message')}`}
      message={`${TYPE_WORDING[alias.type].failureAdvice}\nLast time: ${formatDayAndTime(alias.last_failed_at, nowMs)}`}
    />
  ) : null;
}

function AliasDetails({alias, controls}: {alias: Alias; controls: AliasControls}): ReactElement {
  const navigation = useAppNavigation();
  const isPhone = alias.type === 'phone';
  const isPaused = alias.state === 'paused';
  const {copy, toggle, remove} = getAliasButtons(alias, controls);
  return (
    <>
      <Card>
        <ChipList>
          <Chip {...STATE_CHIPS[alias.state]} />
        </ChipList>
        <Heading>{formatContact(alias.type, alias.value)}</Heading>
        {isPaused ? (
          <>
            <Text variant="secondary">Its messages are blocked until you resume it.</Text>
            <Button {...toggle} variant="filled" tone="primary" />
          </>
        ) : (
          <Button
            icon={copy.icon}
            label={isPhone ? 'Copy number' : 'Copy address'}
            onPress={copy.onPress}
          />
        )}
        <Columns>
          <Button {...(isPaused ? copy : toggle)} isCompact />
          <Button {...remove} isCompact />
        </Columns>
      </Card>
      <FailureNotice alias={alias} />
      <Columns>
        <Counter label="Messages forwarded" count={alias.forwarded_count} />
        <Counter label="Messages blocked" count={alias.blocked_count} />
      </Columns>
      <ListGroup>
        <ListRow
          icon="tag-outline"
          title="Label"
          subtitle={alias.label ?? 'None'}
          onPress={() => navigation.navigate('AliasLabel', {alias})}
        />
        <ListRow
          icon={isPhone ? 'cellphone' : 'inbox-arrow-down'}
          title="Forwards to"
          subtitle={formatContact(alias.type, alias.forward_to)}
          onPress={
            isPhone
              ? () => navigation.navigate('ForwardingNumber', {pendingAlias: null})
              : undefined
          }
        />
      </ListGroup>
      <Notice
        icon="reply"
        message={
          isPhone
            ? 'If you text back, they will see your real number.'
            : 'Reply from your inbox as usual. They see only this alias.'
        }
      />
    </>
  );
}

export function AliasScreen({route, navigation}: ScreenProps<'Alias'>): ReactElement {
  const {aliasId, isNew} = route.params;
  const query = getAliasesQuery(useSession());
  const state = useStore(query);
  const controls = useAliasControls(() => navigation.goBack());
  const alias = getLoadedItems(state).find(({id}) => id === aliasId);
  return (
    <Screen title={alias ? getAliasTitle(alias) : 'Alias'} onRefresh={query.refresh}>
      {isNew && alias?.state === 'active' && alias.last_failed_at === null && (
        <Notice tone="success" title="Your alias is ready to use" />
      )}
      {alias && <AliasDetails alias={alias} controls={controls} />}
      {state.status !== 'ready' && (
        <QueryPlaceholder status={state.status} subject="this alias" onRetry={query.refresh} />
      )}
      {state.status === 'ready' && !alias && (
        <StateView
          icon="trash-can-outline"
          title="This alias was deleted"
          message="Messages to it no longer reach you."
          action={{label: 'Open Aliases', onPress: () => navigation.popTo('Aliases')}}
        />
      )}
      {controls.dialogs}
    </Screen>
  );
}

const styles = StyleSheet.create({counter: {flexGrow: 1, gap: 0, justifyContent: 'space-between'}});
