import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {getTunnelManager} from '../../../services/tunnel/tunnelManager';
import type {SafeModeView} from '../../../services/tunnel/tunnelView';
import {Notice} from '../../../shared/components/Notice';
import {NotificationPermissionNotice} from '../../../shared/components/NotificationPermissionNotice';
import {TunnelSettingNotice} from '../../../shared/components/TunnelSettingNotice';
import {useSession} from '../../../shared/hooks/useSession';
import {isInternetBlocked} from '../protection';

const RETRYABLE_PROBLEMS = {
  denied: {
    title: 'Safe Mode needs permission to filter connections',
    message: 'Tap Retry, then choose OK or Allow when your phone asks.',
  },
  revoked: {
    title: 'Safe Mode was turned off in your phone’s settings',
    message: 'If someone told you to do that, hang up. It is a scam.',
  },
  replaced: {
    title: 'Another VPN app turned Safe Mode off',
    message: 'Only one can run at a time. Turning Safe Mode back on stops the other app.',
  },
  system_error: {
    title: 'Your phone stopped Safe Mode',
    message: 'Scam websites can open until it is back on.',
  },
};

function ProblemNotice({
  safeMode,
  onRetry,
}: {
  safeMode: SafeModeView;
  onRetry: () => void;
}): ReactElement | null {
  if (safeMode.state === 'bypassed') {
    return safeMode.cause === 'private_dns' ? (
      <TunnelSettingNotice problem="private_dns" />
    ) : (
      <Notice
        tone="warning"
        title="Safe Mode has a problem"
        message="Websites are not being checked. We’ll try again in a few minutes."
      />
    );
  }
  if (safeMode.state !== 'off' || safeMode.problem === null) {
    return null;
  }
  return safeMode.problem === 'other_app_always_on' ? (
    <TunnelSettingNotice problem={safeMode.problem} />
  ) : (
    <Notice
      tone="warning"
      {...RETRYABLE_PROBLEMS[safeMode.problem]}
      action={{
        label: safeMode.problem === 'denied' ? 'Retry' : 'Turn it back on',
        onPress: onRetry,
      }}
    />
  );
}

/** What keeps Safe Mode from working fully, each with the action that fixes it. */
export function SafeModeNotices({onRetry}: {onRetry: () => void}): ReactElement {
  const view = useStore(getTunnelManager(useSession()));
  return (
    <>
      <ProblemNotice safeMode={view.safeMode} onRetry={onRetry} />
      {isInternetBlocked(view) && <TunnelSettingNotice problem="lockdown" />}
      {view.safeMode.state === 'filtering' && (
        <NotificationPermissionNotice message="Without them, a blocked website just looks like broken internet." />
      )}
    </>
  );
}
