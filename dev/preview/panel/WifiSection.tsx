import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {SAMPLE_NETWORKS} from '../../sample-data/sampleNetworks';
import type {PanelProps} from '../panelProps';
import {Choice, Section} from './controls';

const NETWORK_NAMES = Object.keys(SAMPLE_NETWORKS) as (keyof typeof SAMPLE_NETWORKS)[];

export function WifiSection({standIns}: PanelProps): ReactElement {
  const {controls} = standIns.wifi;
  const state = useStore(controls);
  return (
    <Section title="Wi-Fi">
      <Choice
        label="Network"
        value={state.networkName}
        options={Object.fromEntries(NETWORK_NAMES.map(name => [name, name]))}
        onChange={networkName => controls.setState({networkName})}
      />
      <Choice
        label="Location permission"
        value={state.locationAccess}
        options={
          {
            Allowed: 'granted',
            'Not asked': 'requestable',
            Denied: 'blocked',
            'Location is off': 'switched_off',
          } as const
        }
        onChange={locationAccess => controls.setState({locationAccess})}
      />
      <Choice
        label="Location prompt"
        value={state.promptResult}
        options={{Allow: 'granted', Deny: 'blocked'} as const}
        onChange={promptResult => controls.setState({promptResult})}
      />
      <Choice
        label="Reading the network"
        value={state.isFailing}
        options={{Works: false, Fails: true}}
        onChange={isFailing => controls.setState({isFailing})}
      />
    </Section>
  );
}
