import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {INSTALLABLE_APPS} from '../../sample-data/sampleApps';
import type {PanelProps} from '../panelProps';
import {Action, Choice, Section} from './controls';

export function AppsSection({standIns}: PanelProps): ReactElement | null {
  const {appInventory, deviceInfo} = standIns;
  const {listing, isUninstallConfirmed} = useStore(appInventory.controls);
  return useStore(deviceInfo.controls).platform === 'ios' ? null : (
    <Section title="Install an app">
      <div className="row" style={{flexWrap: 'wrap'}}>
        {Object.entries(INSTALLABLE_APPS).map(([label, app]) => (
          <Action key={label} label={label} onClick={() => appInventory.installApp(app)} />
        ))}
      </div>
      <Choice
        label="Uninstall dialog"
        value={isUninstallConfirmed}
        options={{Confirm: true, Cancel: false}}
        onChange={value => appInventory.controls.setState({isUninstallConfirmed: value})}
      />
      <Choice
        label="App list"
        value={listing}
        options={{Normal: 'normal', Paused: 'paused', Empty: 'empty'} as const}
        onChange={value => appInventory.controls.setState({listing: value})}
      />
    </Section>
  );
}
