import {DEVICE_ALERTS} from '@porchlight/core/schemas/alert';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {PanelProps} from '../panelProps';
import {Action, Choice, Section} from './controls';

export function NotificationsSection({standIns, pushGateway, runtime}: PanelProps): ReactElement {
  const {notifications, appState} = standIns;
  const {promptResult, shown} = useStore(notifications.controls);
  const session = useStore(runtime.currentSession);

  function pushAlert(userId: string): void {
    const id = crypto.randomUUID();
    const fields = {id, ref_id: id, user_id: userId, device_id: null, read: false, at: Date.now()};
    pushGateway.deliver({alerts: [{...DEVICE_ALERTS.openNetwork, ...fields}]});
  }

  return (
    <Section title="Notifications">
      <Choice
        label="Notification permission"
        value={promptResult}
        options={{Allow: 'granted', Deny: 'blocked'} as const}
        onChange={result =>
          notifications.controls.setState(({permission}) => ({
            promptResult: result,
            permission: permission === 'requestable' ? permission : result,
          }))
        }
      />
      {session && <Action label="Push a test alert" onClick={() => pushAlert(session.userId)} />}
      {shown.map(notification => (
        <Action
          key={notification.id}
          label={`🔔 ${notification.title}: ${notification.body}`}
          onClick={() => {
            appState.setState({isForeground: true});
            notifications.tap(notification);
          }}
        />
      ))}
    </Section>
  );
}
