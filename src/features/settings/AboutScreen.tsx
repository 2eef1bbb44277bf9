import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Heading} from '../../shared/components/Heading';
import {ListGroupItem} from '../../shared/components/ListGroup';
import {ListRow} from '../../shared/components/ListRow';
import {ListScreen} from '../../shared/components/ListScreen';
import {Logo} from '../../shared/components/Logo';
import {Screen} from '../../shared/components/Screen';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {Text} from '../../shared/components/Text';
import {useServices} from '../../shared/hooks/useRuntime';
import type {ScreenProps} from '../../shared/navigation/routes';
import {SPACING} from '../../shared/theme/metrics';
import {LICENSES} from './licenses';

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  const {appVersion} = useServices().deviceInfo;
  return (
    <ListScreen
      title="About"
      items={LICENSES}
      keyExtractor={({name}) => name}
      placeholder={null}
      listHeader={
        <>
          <View style={styles.brand}>
            <Logo size={88} />
            <Heading isCentered>Porchlight</Heading>
            <Text tone="neutral" isCentered>
              Version {appVersion}
            </Text>
          </View>
          <SectionLabel>Made with the work of others</SectionLabel>
        </>
      }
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

export function LicenseScreen({route}: ScreenProps<'License'>): ReactElement {
  const {name, text} = route.params;
  return (
    <Screen title="Licence">
      <Heading>{name}</Heading>
      <Text variant="secondary" selectable>
        {text}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg},
});
