import type {Mailbox} from '@porchlight/core/schemas/mailbox';
import {useState, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Dialog} from '../../../shared/components/Dialog';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {StateView} from '../../../shared/components/StateView';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {useAppNavigation, type ScreenProps} from '../../../shared/navigation/routes';
import {MailboxCard} from '../components/MailboxCard';
import {PrivacyCard} from '../components/PrivacyCard';
import {useMailboxConnection} from '../hooks/useMailboxConnection';
import {useMailboxes} from '../hooks/useMailboxes';
import {disconnectMailbox} from '../actions';
import {refreshEmailSecurity} from '../scanning/scanSchedule';

const DISCONNECTION_TEXT =
  'Porchlight stops checking it and forgets its flagged messages. Your mail stays as it is.';
/** Microsoft offers no way for an app to withdraw its own permission. */
const MICROSOFT_CONSENT_TEXT =
  'To remove Porchlight from your Microsoft account too, visit microsoft.com/consent.';

function MailboxActions({mailbox}: {mailbox: Mailbox}): ReactElement | null {
  const session = useSession();
  const reconnection = useMailboxConnection(mailbox.provider, {addressHint: mailbox.address});
  const scan = useAsyncAction(() => refreshEmailSecurity(session));
  if (mailbox.status !== 'connected') {
    return null;
  }
  return mailbox.device_id === session.device.id ? (
    <Button label="Check now" icon="refresh" onPress={scan.run} isLoading={scan.isPending} />
  ) : (
    <Notice
      icon="cellphone"
      title="Another phone checks this mailbox"
      message="You see its warnings here too."
      action={{
        label: 'Check on this phone instead',
        onPress: reconnection.run,
        isLoading: reconnection.isPending,
      }}
    />
  );
}

function DisconnectButton({mailbox}: {mailbox: Mailbox}): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const disconnection = useAsyncAction(async () => {
    setIsConfirming(false);
    navigation.goBack();
    await disconnectMailbox(session, mailbox.id);
  });
  return (
    <>
      <Button
        label="Disconnect mailbox"
        variant="outlined"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon="email-off"
        tone="danger"
        title="Disconnect this mailbox?"
        message={
          mailbox.provider === 'outlook'
            ? `${DISCONNECTION_TEXT}\n\n${MICROSOFT_CONSENT_TEXT}`
            : DISCONNECTION_TEXT
        }
        actions={[{label: 'Disconnect', tone: 'danger', onPress: disconnection.run}]}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

export function MailboxScreen({route, navigation}: ScreenProps<'Mailbox'>): ReactElement {
  const mailbox = useMailboxes().find(({id}) => id === route.params.mailboxId);
  return (
    <Screen title="Mailbox">
      {mailbox ? (
        <>
          <MailboxCard mailbox={mailbox} />
          <MailboxActions mailbox={mailbox} />
          <SectionLabel>How it works</SectionLabel>
          <PrivacyCard />
          <DisconnectButton mailbox={mailbox} />
        </>
      ) : (
        <StateView
          icon="email-off"
          title="This mailbox is disconnected"
          message="Porchlight no longer checks it."
          action={{label: 'Go back', onPress: () => navigation.goBack()}}
        />
      )}
    </Screen>
  );
}
