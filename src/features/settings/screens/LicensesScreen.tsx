import type {ReactElement} from 'react';
import {ListGroupItem} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {ListScreen} from '../../../shared/components/ListScreen';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {LICENSES} from '../licenses';

export function LicensesScreen({navigation}: ScreenProps<'Licenses'>): ReactElement {
  return (
    <ListScreen
      title="Licences"
      items={LICENSES}
      keyExtractor={({name}) => name}
      placeholder={null}
      renderItem={({item, index}) => (
        <ListGroupItem isFirst={index === 0} isLast={index === LICENSES.length - 1}>
          <ListRow
            title={item.name}
            subtitle={item.license}
            onPress={() => navigation.navigate('License', item)}
          />
        </ListGroupItem>
      )}
    />
  );
}
