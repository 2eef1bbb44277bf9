import {SECOND_MS} from '@porchlight/core/time';
import {useEffect, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {runDetached} from '../../../services/log';
import {getTunnelManager} from '../../../services/tunnel/tunnelManager';
import {Button} from '../../../shared/components/Button';
import {Screen} from '../../../shared/components/Screen';
import {Skeleton} from '../../../shared/components/Skeleton';
import {StateView} from '../../../shared/components/StateView';
import {formatClockTime} from '../../../shared/format/time';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {getBlockEvents, importBlockEvents} from '../blockEvents';
import {BLOCK_CATEGORIES} from '../wording';
import {BlockedSite} from '../components/BlockedSite';
import {BlockLayout} from '../components/BlockLayout';
import {findOverride, removeOverrides} from '../overrides';

export function BlockScreen({navigation, route}: ScreenProps<'Block'>): ReactElement {
  const {eventId} = route.params;
  const session = useSession();
  const nowMs = useNow(10 * SECOND_MS);
  const event = useStore(getBlockEvents(session), events => events.find(({id}) => id === eventId));
  const {intent} = useStore(getTunnelManager(session));
  const blockAgain = useAsyncAction((domain: string) => removeOverrides(session, domain));
  const close = (): void => navigation.goBack();

  // A notification can open this screen before the app has taken the event from the tunnel.
  const [importedEventId, setImportedEventId] = useState<string | null>(null);
  useEffect(() => {
    const importing = importBlockEvents(session).finally(() => setImportedEventId(eventId));
    runDetached('block_event_import_failed', importing);
  }, [eventId, session]);

  if (!event) {
    return (
      <Screen title="Blocked website">
        {importedEventId === eventId ? (
          <StateView
            icon="history"
            title="This block is no longer here"
            message="Porchlight keeps blocked websites on your phone for 30 days."
            action={{label: 'Go back', onPress: close}}
          />
        ) : (
          <Skeleton rowCount={1} />
        )}
      </Screen>
    );
  }

  const override = findOverride(intent.overrides, event, nowMs);
  if (!override) {
    // The key ends a hold or confirmation when a newer block replaces the site on this screen.
    return <BlockedSite key={event.id} event={event} onClose={close} />;
  }
  const duration =
    override.expires_at === null ? 'from now on' : `until ${formatClockTime(override.expires_at)}`;
  return (
    <BlockLayout
      hero="attention"
      icon="lock-open-variant"
      categoryName={BLOCK_CATEGORIES[event.category].name}
      title={`You allowed this website ${duration}`}
      message="Go back to the page and reload it. Never type a password, card number or code there."
      domain={event.domain}>
      <Button
        hero="attention"
        label="Block it again"
        onPress={() => blockAgain.run(event.domain)}
      />
      <Button hero="attention" variant="outlined" label="Done" onPress={close} />
    </BlockLayout>
  );
}
