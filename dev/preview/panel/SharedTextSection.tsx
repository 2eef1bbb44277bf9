import type {ReactElement} from 'react';
import {SAMPLE_MESSAGES} from '../../sample-data/scamMessages';
import type {PanelProps} from '../panelProps';
import {Action, Section, TextAction} from './controls';

export function SharedTextSection({standIns: {sharedText}}: PanelProps): ReactElement {
  return (
    <Section title="Share from another app">
      <TextAction
        label="Message or link to share"
        buttonLabel="Share with Porchlight"
        onSubmit={text => sharedText.share(text)}
      />
      <div className="row">
        {Object.entries(SAMPLE_MESSAGES).map(([label, text]) => (
          <Action key={label} label={label} onClick={() => sharedText.share(text)} />
        ))}
      </div>
    </Section>
  );
}
