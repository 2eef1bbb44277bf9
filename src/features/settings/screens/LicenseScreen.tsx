import type {ReactElement} from 'react';
import {Heading} from '../../../shared/components/Heading';
import {Screen} from '../../../shared/components/Screen';
import {Text} from '../../../shared/components/Text';
import type {ScreenProps} from '../../../shared/navigation/routes';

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
