import {getRecentFailureCount, type Alias} from '@porchlight/core/schemas/alias';
import {HOUR_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {getLoadedItems} from '../../../services/cachedQuery';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {ChipList} from '../../../shared/components/Chip';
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
import {AliasButtons, AliasStateChip} from '../components/AliasCard';
import {getAliasesQuery} from '../queries';
import {useAliasControls, type AliasControls} from '../hooks/useAliasControls';
import {formatContact, getAliasTitle, TYPE_WORDING} from '../wording';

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
      message={`Most recent: ${formatDayAndTime(alias.last_failed_at, nowMs)}. ${TYPE_WORDING[alias.type].failureAdvice}`}
    />
  ) : null;
}

function AliasDetails({alias, controls}: {alias: Alias; controls: AliasControls}): ReactElement {
  const navigation = useAppNavigation();
  const isPhone = alias.type === 'phone';
  return (
    <>
      <Card>
        <ChipList>
          <AliasStateChip alias={alias} />
        </ChipList>
        <Heading>{formatContact(alias.type, alias.value)}</Heading>
        {alias.state === 'paused' && (
          <Text variant="secondary">Messages to this alias are blocked until you resume it.</Text>
        )}
        <Button
          icon="content-copy"
          label={isPhone ? 'Copy number' : 'Copy address'}
          onPress={() => controls.copy(alias)}
        />
        <AliasButtons alias={alias} controls={controls} />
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
            ? 'This number only receives texts. If you text a sender back, they see your real number.'
            : 'You can reply from your inbox as usual. The other person sees this alias, not your real address.'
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
