import {MAX_MONITORED_EMAILS} from '@porchlight/core/schemas/breach';
import {type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Text} from '../../../shared/components/Text';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {LIMIT_MESSAGE} from '../wording';

export function AddEmailButton({emailCount}: {emailCount: number}): ReactElement {
  const navigation = useAppNavigation();
  return emailCount < MAX_MONITORED_EMAILS ? (
    <Button
      variant="tonal"
      icon="plus"
      label="Add email"
      onPress={() => navigation.navigate('AddMonitoredEmail')}
    />
  ) : (
    <Text variant="secondary" isCentered>
      {LIMIT_MESSAGE}
    </Text>
  );
}
