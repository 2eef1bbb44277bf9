import type {MailProvider} from '@porchlight/core/schemas/mailbox';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator} from 'react-native-paper';
import {useStore} from 'zustand';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {useServices} from '../../../shared/hooks/useRuntime';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {PrivacyCard} from '../components/PrivacyCard';
import {useMailboxConnection} from '../hooks/useMailboxConnection';
import {PROVIDER_TEXTS} from '../wording/mailboxWording';

const PROVIDER_SUBTITLES: Record<MailProvider, string> = {
  gmail: 'Sign in with Google',
  outlook: 'Also Hotmail, Live and MSN',
};

export function ConnectMailboxScreen({navigation}: ScreenProps<'ConnectMailbox'>): ReactElement {
  const {isOnline} = useStore(useServices().connectivity);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const options = {
    // Email Security and set-up both open this screen.
    onConnected: () => navigation.isFocused() && navigation.goBack(),
    onFailure: setFailureMessage,
  };
  const connections = {
    gmail: useMailboxConnection('gmail', options),
    outlook: useMailboxConnection('outlook', options),
  };
  const isBusy = connections.gmail.isPending || connections.outlook.isPending;

  function renderProviderRow(provider: MailProvider): ReactElement {
    const {run, isPending} = connections[provider];
    function startConnection(): void {
      if (!isOnline) {
        setFailureMessage('This phone is offline. Connect to the internet and try again.');
      } else if (!isBusy) {
        setFailureMessage(null);
        run();
      }
    }
    return (
      <ListRow
        icon={PROVIDER_TEXTS[provider].icon}
        title={PROVIDER_TEXTS[provider].name}
        subtitle={isPending ? 'Connecting…' : PROVIDER_SUBTITLES[provider]}
        trailing={isPending ? <ActivityIndicator aria-hidden /> : undefined}
        onPress={startConnection}
      />
    );
  }

  return (
    <Screen title="Connect mailbox">
      {failureMessage && <Notice tone="danger" title="Not connected" message={failureMessage} />}
      <SectionLabel>Which email do you use?</SectionLabel>
      <ListGroup>
        {renderProviderRow('gmail')}
        {renderProviderRow('outlook')}
        <ListRow
          icon="email-outline"
          tone="neutral"
          title="Another provider"
          subtitle="Yahoo, iCloud, AOL and others"
          onPress={() => navigation.navigate('OtherMailProvider')}
        />
      </ListGroup>
      <SectionLabel>Your mail stays private</SectionLabel>
      <PrivacyCard />
    </Screen>
  );
}
