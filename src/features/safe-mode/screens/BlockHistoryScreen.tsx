import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {ListGroupItem} from '../../../shared/components/ListGroup';
import {ListScreen} from '../../../shared/components/ListScreen';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {getBlockEvents} from '../blockEvents';
import {BlockRow} from '../components/BlockRow';

export function BlockHistoryScreen({navigation}: ScreenProps<'BlockHistory'>): ReactElement {
  const events = useStore(getBlockEvents(useSession()));
  const nowMs = useNow(MINUTE_MS);
  return (
    <ListScreen
      title="Blocked websites"
      listHeader={
        <Text variant="secondary">The last 30 days. This list never leaves your phone.</Text>
      }
      items={events}
      keyExtractor={({id}) => id}
      renderItem={({item, index}) => (
        <ListGroupItem isFirst={index === 0} isLast={index === events.length - 1}>
          <BlockRow event={item} nowMs={nowMs} />
        </ListGroupItem>
      )}
      placeholder={
        <StateView
          icon="shield-check-outline"
          title="Nothing blocked"
          message="Websites that Safe Mode stops appear here."
          action={{label: 'Back to Safe Mode', onPress: () => navigation.goBack()}}
        />
      }
    />
  );
}
