import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {SAMPLE_QR_CODES} from '../../sample-data/authAccounts';
import type {PanelProps} from '../panelProps';
import {Action, Choice, Section, TextAction} from './controls';

export function CameraSection({standIns: {camera}}: PanelProps): ReactElement {
  const {promptResult, isBroken} = useStore(camera.controls);
  return (
    <Section title="Camera">
      <Choice
        label="Camera permission prompt"
        value={promptResult}
        options={{Allow: 'granted', Deny: 'denied', 'Deny for good': 'blocked'} as const}
        onChange={result => camera.controls.setState({promptResult: result, permission: 'denied'})}
      />
      <Choice
        label="Camera hardware"
        value={isBroken}
        options={{Working: false, 'In use by another app': true}}
        onChange={value => camera.controls.setState({isBroken: value})}
      />
      <TextAction
        label="Text of a QR code"
        buttonLabel="Show to the camera"
        onSubmit={text => camera.showQrCode(text)}
      />
      <div className="row">
        {Object.entries(SAMPLE_QR_CODES).map(([label, text]) => (
          <Action key={label} label={label} onClick={() => camera.showQrCode(text)} />
        ))}
      </div>
    </Section>
  );
}
