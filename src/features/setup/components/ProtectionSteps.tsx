import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {getNotificationPermission} from '../../../services/notificationPermission';
import {getTunnelManager} from '../../../services/tunnel/tunnelManager';
import {isSwitchedOn} from '../../../services/tunnel/tunnelView';
import {getUser} from '../../../services/user';
import {showBanner} from '../../../shared/components/Banner';
import {Card} from '../../../shared/components/Card';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Notice} from '../../../shared/components/Notice';
import {IconLines} from '../../../shared/components/Steps';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useSession} from '../../../shared/hooks/useSession';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {startMonitoring} from '../../breach-monitor/actions';
import {breachProtection} from '../../breach-monitor/protection';
import {describeBreachError} from '../../breach-monitor/wording';
import {getProtectionStore} from '../../home/protectionStore';
import {SafeModeNotices} from '../../safe-mode/components/SafeModeNotices';
import {DISCLOSURE_LINES} from '../../safe-mode/wording';
import {StepLayout} from './StepLayout';
import {useSetup} from '../hooks/useSetup';

/** The step shows the disclosure itself, so its button accepts it. */
export function SafeModeStep(): ReactElement {
  const manager = getTunnelManager(useSession());
  const {safeMode} = useStore(manager);
  const disclosure = useDisclosure({name: 'safe_mode', action: () => manager.enableSafeMode()});
  const hasProblem = safeMode.state === 'off' && safeMode.problem !== null;
  const isDisclosing = !isSwitchedOn(safeMode) && !hasProblem;
  const action = {
    label: 'Turn it on',
    onPress: disclosure.accept,
    isLoading: safeMode.state === 'starting',
  };
  return (
    <StepLayout
      step="safe_mode"
      isCompact={isDisclosing}
      action={hasProblem || safeMode.state === 'bypassed' ? undefined : action}>
      {isDisclosing && (
        <Card>
          <IconLines lines={DISCLOSURE_LINES} />
        </Card>
      )}
      {safeMode.state !== 'filtering' && <SafeModeNotices onRetry={disclosure.accept} />}
    </StepLayout>
  );
}

export function NotificationsStep(): ReactElement {
  const permissionStore = getNotificationPermission(useSession());
  const isBlocked = useStore(permissionStore) === 'blocked';
  const request = useAsyncAction(permissionStore.request);
  const label = isBlocked ? 'Open phone settings' : 'Allow notifications';
  return (
    <StepLayout step="notifications" action={{label, onPress: request.run}}>
      {isBlocked && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          title="Notifications are off"
          message="Allow them for Porchlight in your phone’s settings, then come back here."
        />
      )}
    </StepLayout>
  );
}

export function MailboxStep(): ReactElement {
  const navigation = useAppNavigation();
  const action = {
    label: 'Connect my mailbox',
    onPress: () => navigation.navigate('ConnectMailbox'),
  };
  return <StepLayout step="mailbox" action={action} />;
}

export function BreachCheckStep(): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const address = useStore(getUser(session))?.email;
  const {modules} = useStore(getProtectionStore(session));
  const summary = modules.find(({module}) => module === breachProtection)?.summary;
  const isDone = useSetup().isStepDone.breach_check;
  const check = useAsyncAction(
    async () => address && startMonitoring(session, address),
    error => showBanner({title: describeBreachError(error), tone: 'danger'}),
  );
  const action = {
    label: 'Check my address',
    onPress: check.run,
    isLoading: check.isPending,
    isDisabled: !address,
  };
  return (
    <StepLayout step="breach_check" action={action}>
      <ListGroup>
        {isDone && summary ? (
          <ListRow
            title={summary.tone === 'success' ? 'No leaks to fix' : summary.label}
            subtitle="See the details"
            icon={breachProtection.icon}
            tone={summary.tone}
            onPress={() => navigation.navigate('BreachMonitor')}
          />
        ) : (
          address && <ListRow title={address} icon="email-outline" />
        )}
      </ListGroup>
    </StepLayout>
  );
}
