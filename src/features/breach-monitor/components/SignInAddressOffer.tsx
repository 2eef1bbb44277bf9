import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {getLoadedItems} from '../../../services/cachedQuery';
import {getUser} from '../../../services/user';
import {showBanner} from '../../../shared/components/Banner';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {getMonitoredEmailsQuery} from '../queries';
import {useStartMonitoring} from '../hooks/useStartMonitoring';
import {describeBreachError} from '../wording';

/** Shown until the address that the user signs in with is monitored. */
export function SignInAddressOffer(): ReactElement | null {
  const session = useSession();
  const address = useStore(getUser(session))?.email;
  const emails = getLoadedItems(useStore(getMonitoredEmailsQuery(session)));
  const start = useAsyncAction(useStartMonitoring(), error =>
    showBanner({title: describeBreachError(error), tone: 'danger'}),
  );
  if (!address || emails.some(email => email.address === address)) {
    return null;
  }
  return (
    <Card>
      <View>
        <Text isCentered>Start with</Text>
        <Text variant="strong" isCentered>
          {address}
        </Text>
      </View>
      <Button
        icon="email-search"
        label="Check this address"
        isLoading={start.isPending}
        onPress={() => start.run(address)}
      />
    </Card>
  );
}
