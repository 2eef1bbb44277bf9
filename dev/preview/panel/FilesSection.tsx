import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {SAMPLE_EXPORT_TEXT} from '../../sample-data/authAccounts';
import type {PanelProps} from '../panelProps';
import {Action, Choice, Section} from './controls';

export function FilesSection({standIns: {files}}: PanelProps): ReactElement {
  const {fileToPick, shareResult, isDiskFull, sharedFile, sharedText} = useStore(files.controls);

  async function setFileToPick(file: Blob | undefined): Promise<void> {
    files.controls.setState({fileToPick: file ? new Uint8Array(await file.arrayBuffer()) : null});
  }

  return (
    <Section title="Files and sharing">
      <label>
        File for the picker
        <input type="file" onChange={event => void setFileToPick(event.target.files?.[0])} />
      </label>
      <div className="row">
        <Action
          label="Use a sample export"
          onClick={() => setFileToPick(new Blob([SAMPLE_EXPORT_TEXT]))}
        />
        {sharedFile && (
          <Action
            label="Use the shared file"
            onClick={() => setFileToPick(new Blob([sharedFile.text]))}
          />
        )}
      </div>
      <p>
        {fileToPick ? `The picker returns ${fileToPick.length} bytes.` : 'The picker is cancelled.'}
      </p>
      <Choice
        label="Share sheet"
        value={shareResult}
        options={{Share: 'shared', Cancel: 'cancelled'} as const}
        onChange={value => files.controls.setState({shareResult: value})}
      />
      <Choice
        label="Disk"
        value={isDiskFull}
        options={{'Has space': false, Full: true}}
        onChange={value => files.controls.setState({isDiskFull: value})}
      />
      {sharedFile && (
        <p>
          Shared file:{' '}
          <a
            download={sharedFile.name}
            href={`data:${sharedFile.mimeType},${encodeURIComponent(sharedFile.text)}`}>
            {sharedFile.name}
          </a>
        </p>
      )}
      {sharedText && (
        <p>
          Shared text: <output aria-label="Shared text">{sharedText}</output>
        </p>
      )}
    </Section>
  );
}
