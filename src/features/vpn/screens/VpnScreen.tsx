import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {TunnelEvent} from '../../../services/tunnel/tunnelIntent';
import {getTunnelManager} from '../../../services/tunnel/tunnelManager';
import {Button} from '../../../shared/components/Button';
import {Dialog} from '../../../shared/components/Dialog';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {IconLines} from '../../../shared/components/Steps';
import {SwitchRow} from '../../../shared/components/SwitchRow';
import {Text} from '../../../shared/components/Text';
import {runUserAction} from '../../../shared/hooks/useAsyncAction';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {ConnectHero} from '../components/ConnectHero';
import {SessionDetails} from '../components/SessionDetails';
import {VpnProblemNotice} from '../components/VpnProblemNotice';
import {connectVpn} from '../regions';

const PAUSE_MINUTES = 5;

const DISCLOSURE_LINES = [
  {
    icon: 'lock',
    text: 'Your internet goes through our server, so others on the Wi-Fi can’t read it.',
  },
  {
    icon: 'eye-outline',
    text: 'Our server sees your IP address and which websites you visit, but not what you do on secure ones. It keeps no history.',
  },
  {icon: 'gesture-tap', text: 'If your phone asks for permission, choose OK or Allow.'},
] as const;

export function VpnScreen({navigation, route}: ScreenProps<'Vpn'>): ReactElement {
  const session = useSession();
  const manager = getTunnelManager(session);
  const {vpn, safeMode, intent} = useStore(manager);
  const dispatch = (event: TunnelEvent): void => runUserAction(() => manager.dispatch(event));
  const disclosure = useDisclosure({
    name: 'vpn',
    // Not awaited, because Connect must work while a cancelled attempt still waits for the server.
    action: () => runUserAction(() => connectVpn(session)),
    shouldRequest: route.params?.shouldConnect,
    onRequested: () => navigation.setParams({shouldConnect: false}),
  });

  function pause(): void {
    const until = session.services.getNowMs() + PAUSE_MINUTES * MINUTE_MS;
    dispatch({type: 'vpn_pause_changed', until});
  }

  return (
    <Screen title="VPN">
      <ConnectHero
        vpn={vpn}
        onConnect={disclosure.request}
        onDisconnect={() => runUserAction(manager.disconnectVpn)}
      />
      {vpn.state === 'off' && vpn.problem && (
        <VpnProblemNotice problem={vpn.problem} onRetry={disclosure.request} />
      )}
      {vpn.state === 'paused' && (
        <Button
          icon="play"
          label="Resume now"
          onPress={() => dispatch({type: 'vpn_pause_changed', until: null})}
        />
      )}
      <ListGroup>
        <ListRow
          title={intent.region?.name ?? 'Automatic'}
          subtitle="Location"
          icon="map-marker"
          trailing={
            <Text variant="strong" tone="primary">
              Change
            </Text>
          }
          aria-label={`Change location, ${intent.region?.name ?? 'Automatic'}`}
          onPress={() => navigation.navigate('VpnRegion')}
        />
      </ListGroup>
      <SessionDetails vpn={vpn} />
      {vpn.state === 'connected' && safeMode.state === 'filtering' && (
        <Notice tone="success" icon="shield-check" title="Safe Mode is working inside the VPN" />
      )}
      <ListGroup>
        {intent.vpn.state === 'on' && vpn.state !== 'paused' && vpn.state !== 'off' && (
          <ListRow
            title={`Pause for ${PAUSE_MINUTES} minutes`}
            subtitle="To open a Wi-Fi sign-in page"
            icon="pause"
            onPress={pause}
          />
        )}
        {session.device.platform === 'android' && (
          <SwitchRow
            title="Allow Android Auto"
            subtitle="Your car skips the VPN"
            icon="car"
            isOn={intent.is_android_auto_excluded}
            onChange={isExcluded => dispatch({type: 'android_auto_changed', isExcluded})}
          />
        )}
      </ListGroup>
      <Dialog
        isVisible={disclosure.isVisible}
        icon="earth"
        title="Before you connect"
        actions={[{label: 'Continue', onPress: disclosure.accept}]}
        dismissLabel="Not now"
        onDismiss={disclosure.dismiss}>
        <IconLines lines={DISCLOSURE_LINES} />
      </Dialog>
    </Screen>
  );
}
