import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {createInvitationUrl} from '../../../src/features/family/invitationUrl';
import {RELATIVE_ACTIONS} from '../../sample-data/family';
import type {PanelProps} from '../panelProps';
import {Action, Section, TextAction} from './controls';
import {requestDevServer} from './devServer';

export function FamilySection({runtime, standIns}: PanelProps): ReactElement | null {
  const userId = useStore(runtime.currentSession)?.userId;
  const [code, setCode] = useState<string | null>(null);

  async function showInvitation(): Promise<void> {
    const invitation = await requestDevServer<{code: string}>('/family/invite', {});
    setCode(invitation.code);
    standIns.camera.showQrCode(createInvitationUrl(invitation.code));
  }

  return userId === undefined ? null : (
    <Section title="Family">
      <TextAction
        label="Code on the phone’s screen"
        buttonLabel="A sample helper enters it"
        onSubmit={text => requestDevServer('/family/accept', {code: text})}
      />
      <div className="row">
        <Action label="A sample relative invites you" onClick={showInvitation} />
        <Action
          label="Relative confirms you"
          onClick={() => requestDevServer('/family/confirm', {user_id: userId})}
        />
      </div>
      {code && <p>Their code is {code}. It was also shown to the camera, if that was open.</p>}
      <div className="row">
        {Object.entries(RELATIVE_ACTIONS).map(([label, action]) => (
          <Action
            key={label}
            label={label}
            onClick={() => requestDevServer('/family/action', {user_id: userId, action})}
          />
        ))}
      </div>
    </Section>
  );
}
