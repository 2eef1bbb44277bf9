import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Heading} from '../../../shared/components/Heading';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Logo} from '../../../shared/components/Logo';
import {Screen} from '../../../shared/components/Screen';
import {Text} from '../../../shared/components/Text';
import {useServices} from '../../../shared/hooks/useRuntime';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {SPACING} from '../../../shared/theme/metrics';

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  const {appVersion} = useServices().deviceInfo;
  return (
    <Screen title="About">
      <View style={styles.brand}>
        <Logo size={88} />
        <Heading isCentered>Porchlight</Heading>
        <Text isCentered>Scam protection for you and your family</Text>
        <Text variant="secondary" isCentered>
          Version {appVersion}
        </Text>
      </View>
      <ListGroup>
        <ListRow
          icon="text-box-outline"
          title="Licences"
          subtitle="The work of others that we use"
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg},
});
