import type {ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {useAppNavigation} from '../../../shared/navigation/routes';

/**
 * The mailbox that receives the sign-in code may itself ask for one of these codes. The button
 * shows even without a vault, because after a reinstall that code is in a backup.
 */
export function OpenCodesButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="text"
      isCompact
      icon="key-outline"
      label="Open my saved codes"
      onPress={() => navigation.navigate('Codes')}
    />
  );
}
