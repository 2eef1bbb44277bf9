import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {PanelProps} from '../panelProps';
import {Action, Choice, Section} from './controls';

const ON_OFF = {Off: false, On: true};

export function TunnelSection({standIns: {tunnel}}: PanelProps): ReactElement {
  const {controls} = tunnel;
  const {consentResult, isPrivateDnsStrict, isLockdownEnabled, isVpnServerUp} = useStore(controls);
  return (
    <Section title="Safe Mode and VPN">
      <Choice
        label="VPN permission"
        value={consentResult}
        options={
          {
            Allow: 'granted',
            Deny: 'denied',
            'Another app is always on': 'other_app_always_on',
          } as const
        }
        onChange={value => controls.setState({consentResult: value})}
      />
      <Choice
        label="Strict Private DNS"
        value={isPrivateDnsStrict}
        options={ON_OFF}
        onChange={value => controls.setState({isPrivateDnsStrict: value})}
      />
      <Choice
        label="Block connections without VPN"
        value={isLockdownEnabled}
        options={ON_OFF}
        onChange={value => controls.setState({isLockdownEnabled: value})}
      />
      <Choice
        label="VPN server"
        value={isVpnServerUp}
        options={{Up: true, Down: false}}
        onChange={value => controls.setState({isVpnServerUp: value})}
      />
      <div className="row">
        <Action label="Revoke permission" onClick={() => tunnel.endProcess('revoked')} />
        <Action label="Start another VPN app" onClick={() => tunnel.endProcess('replaced')} />
      </div>
    </Section>
  );
}
