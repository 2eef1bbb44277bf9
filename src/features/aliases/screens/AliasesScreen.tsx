import {ALIAS_LIMITS, aliasTypeSchema, type Alias} from '@porchlight/core/schemas/alias';
import {HOUR_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../../shared/components/Button';
import {ListScreen} from '../../../shared/components/ListScreen';
import {PillTabs} from '../../../shared/components/PillTabs';
import {QueryPlaceholder} from '../../../shared/components/QueryPlaceholder';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {AliasCard} from '../components/AliasCard';
import {countUsage, getAliasesQuery, isAtLimit} from '../queries';
import {useAliasControls} from '../hooks/useAliasControls';
import {TYPE_WORDING} from '../wording';

const TITLE = 'Aliases';

function describeTabs(aliases: Alias[]): {value: Alias['type']; label: string}[] {
  return aliasTypeSchema.options.map(type => ({
    value: type,
    label: `${TYPE_WORDING[type].name} · ${countUsage(aliases, type)} of ${ALIAS_LIMITS[type]}`,
  }));
}

export function AliasesScreen({route, navigation}: ScreenProps<'Aliases'>): ReactElement {
  const type = route.params?.type ?? 'email';
  const query = getAliasesQuery(useSession());
  const state = useStore(query);
  const controls = useAliasControls();
  const nowMs = useNow(HOUR_MS);

  if (state.status !== 'ready') {
    return (
      <Screen title={TITLE}>
        <QueryPlaceholder status={state.status} subject="your aliases" onRetry={query.refresh} />
      </Screen>
    );
  }

  const {icon, introduction, emptyMessage} = TYPE_WORDING[type];
  const aliases = state.items
    .filter(alias => alias.type === type)
    .sort((first, second) => second.created_at - first.created_at);
  const startNewAlias = (): void =>
    isAtLimit(state.items, type)
      ? controls.showLimit(type)
      : navigation.navigate('NewAlias', {type});
  const tabs = (
    <PillTabs
      tabs={describeTabs(state.items)}
      value={type}
      onChange={value => navigation.setParams({type: value})}
    />
  );
  return (
    <>
      {aliases.length === 0 ? (
        <Screen title={TITLE} onRefresh={query.refresh}>
          {tabs}
          <StateView
            icon={icon}
            title="No aliases yet"
            message={emptyMessage}
            action={{label: 'Create one', onPress: startNewAlias}}
          />
        </Screen>
      ) : (
        <ListScreen
          title={TITLE}
          onRefresh={query.refresh}
          items={aliases}
          keyExtractor={alias => alias.id}
          renderItem={({item}) => <AliasCard alias={item} controls={controls} nowMs={nowMs} />}
          hasItemGap
          placeholder={null}
          listHeader={
            <>
              {tabs}
              <Text variant="secondary">{introduction}</Text>
            </>
          }
          footer={<Button icon="plus" label={`New ${type} alias`} onPress={startNewAlias} />}
        />
      )}
      {controls.dialogs}
    </>
  );
}
