import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Heading} from '../../../shared/components/Heading';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Logo} from '../../../shared/components/Logo';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {Slot} from '../../../shared/components/Slot';
import {useSession} from '../../../shared/hooks/useSession';
import {openRoute} from '../../../shared/navigation/openRoute';
import {MAIN_BUTTON_HEIGHT, SPACING} from '../../../shared/theme/metrics';
import {ModuleGrid} from '../components/ModuleGrid';
import {getProtectionStore, refreshProtection} from '../protectionStore';
import {StatusHero} from '../components/StatusHero';

export function HomeScreen(): ReactElement {
  const session = useSession();
  const {status, modules} = useStore(getProtectionStore(session));
  return (
    <Screen onRefresh={() => refreshProtection(session)}>
      <View style={styles.header}>
        <View style={styles.brand}>
          <Logo size={38} />
          <Heading>Porchlight</Heading>
        </View>
        <Slot name="homeHeader" />
      </View>
      <StatusHero status={status} />
      {status.level === 'protected' && (
        <ListGroup>
          <ListRow
            title="Is this a scam?"
            subtitle="Check a link, message or QR code"
            icon="magnify-scan"
            onPress={() => openRoute({name: 'Check'})}
          />
        </ListGroup>
      )}
      <Slot name="homeCard" />
      <SectionLabel>Your protection</SectionLabel>
      <ModuleGrid modules={modules} />
      <Slot name="homeFooter" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  brand: {
    minHeight: MAIN_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
