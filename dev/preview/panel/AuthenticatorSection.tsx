import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {addAccounts} from '../../../src/features/authenticator/accountChanges';
import {createManyAuthAccounts} from '../../sample-data/authAccounts';
import type {PanelProps} from '../panelProps';
import {Action, Choice, Section} from './controls';

export function AuthenticatorSection({standIns, runtime}: PanelProps): ReactElement {
  const {secureStore, screenPrivacy, serverClock} = standIns;
  const {hasScreenLock, promptResult} = useStore(secureStore.controls);
  return (
    <Section title="Authenticator">
      <Choice
        label="Screen lock"
        value={hasScreenLock}
        options={{Set: true, 'None (destroys the key)': false}}
        onChange={value => secureStore.controls.setState({hasScreenLock: value})}
      />
      <Choice
        label="Fingerprint prompt"
        value={promptResult}
        options={
          {Accept: 'authenticated', Cancel: 'cancelled', 'Locked out': 'locked_out'} as const
        }
        onChange={value => secureStore.controls.setState({promptResult: value})}
      />
      <Choice
        label="Clock check reports"
        value={useStore(serverClock).offsetMs}
        options={{Correct: 0, '2 minutes fast': 120_000, 'No answer': null}}
        onChange={offsetMs => serverClock.setState({offsetMs})}
      />
      <Action
        label="Add 200 accounts"
        onClick={() => addAccounts(runtime.services, createManyAuthAccounts(200))}
      />
      <p>Screenshots are {useStore(screenPrivacy.controls).isEnabled ? 'blocked' : 'allowed'}.</p>
    </Section>
  );
}
