import {signInWithCustomToken} from 'firebase/auth';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {runBackgroundTasks, signOutDevice, type Runtime} from '../../../src/services/runtime';
import type {Session} from '../../../src/services/session';
import type {PanelProps} from '../panelProps';
import {PHONE_SEEDERS} from '../phoneSeeders';
import {Action, Section} from './controls';
import {requestDevServer} from './devServer';

function waitForSession({currentSession}: Runtime): Promise<Session> {
  return new Promise(resolve => {
    const unsubscribe = currentSession.subscribe(session => {
      if (session) {
        unsubscribe();
        resolve(session);
      }
    });
  });
}

async function openSampleAccount({runtime, standIns}: PanelProps): Promise<void> {
  const previousSession = runtime.currentSession.getState();
  if (previousSession) {
    await signOutDevice(previousSession);
  }
  const device = await standIns.deviceInfo.getIdentity();
  const {custom_token} = await requestDevServer<{custom_token: string}>('/sample-account', {
    device,
  });
  const [session] = await Promise.all([
    waitForSession(runtime),
    signInWithCustomToken(runtime.services.backend.auth, custom_token),
  ]);
  for (const seedPhone of PHONE_SEEDERS) {
    await seedPhone(session, standIns);
  }
}

function reinstallApp(): void {
  localStorage.clear();
  location.reload();
}

export function AccountSection(props: PanelProps): ReactElement {
  const isSignedIn = useStore(props.runtime.currentSession) !== null;
  return (
    <Section title="Account">
      <p>Sign in with any address: its code appears under Mail. Or skip ahead:</p>
      <div className="row">
        <Action label="Open the sample account" onClick={() => openSampleAccount(props)} />
        <Action label="Restart app" onClick={() => location.reload()} />
        <Action label="Reinstall app" onClick={reinstallApp} />
        {isSignedIn && (
          <Action label="Run background task" onClick={() => runBackgroundTasks(props.runtime)} />
        )}
      </div>
    </Section>
  );
}
