import type {AppFinding} from '@porchlight/core/schemas/appFinding';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {logFailure} from '../../../services/log';
import {Button} from '../../../shared/components/Button';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Notice} from '../../../shared/components/Notice';
import {NotificationPermissionNotice} from '../../../shared/components/NotificationPermissionNotice';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {useAppNavigation, type ScreenProps} from '../../../shared/navigation/routes';
import {AppIcon} from '../components/AppIcon';
import {FindingCard} from '../components/FindingCard';
import {RemoveButton} from '../components/RemoveButton';
import {ScanHero} from '../components/ScanHero';
import {getAppScanner} from '../appScanner';
import {getScanResult, needsAttention} from '../findingStore';
import {describeReasons, REMOTE_CONTROL_QUESTION} from '../wording';
import {getThreatList} from '../threatList';

function FindingRows({
  label,
  findings,
}: {
  label: string;
  findings: AppFinding[];
}): ReactElement | null {
  const navigation = useAppNavigation();
  return findings.length === 0 ? null : (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ListGroup>
        {findings.map(finding => (
          <ListRow
            key={finding.id}
            title={finding.app_name}
            subtitle={describeReasons(finding)[0]?.text}
            leading={<AppIcon packageName={finding.package} />}
            onPress={() => navigation.navigate('AppFinding', {findingId: finding.id})}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function AppSecurityScreen({navigation}: ScreenProps<'AppSecurity'>): ReactElement {
  const session = useSession();
  const scanner = getAppScanner(session);
  const findings = useStore(getScanResult(session))?.findings ?? [];
  const hasThreatList = useStore(getThreatList(session)).checked_at !== null;
  // The hero reports a failed scan.
  const scan = useAsyncAction(scanner.scan, error => logFailure('app_scan_failed', error));

  return (
    <Screen title="App Security" onRefresh={scanner.scan}>
      <ScanHero isScanRequested={scan.isPending} onScan={scan.run} />
      {findings.filter(needsAttention).map(finding => (
        <FindingCard key={finding.id} finding={finding}>
          {finding.reasons.includes('remote_control') && (
            <Notice tone="warning" icon="phone-alert" title={REMOTE_CONTROL_QUESTION} />
          )}
          <RemoveButton finding={finding} />
          <Button
            label="What should I do?"
            accessibilityLabel={`What should I do about ${finding.app_name}?`}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('AppFinding', {findingId: finding.id})}
          />
        </FindingCard>
      ))}
      <FindingRows
        label="Low risk"
        findings={findings.filter(({risk, trust}) => risk === 'low' && !trust)}
      />
      <FindingRows label="Apps you trust" findings={findings.filter(({trust}) => trust)} />
      {!hasThreatList && (
        <Notice message="Our list of harmful apps hasn’t downloaded yet. The other checks still work." />
      )}
      <SectionLabel>Always watching</SectionLabel>
      <ListGroup>
        <ListRow icon="update" title="New and updated apps" subtitle="Checked automatically" />
        <ListRow
          icon="apps"
          title="All checked apps"
          subtitle="This list never leaves your phone"
          onPress={() => navigation.navigate('CheckedApps')}
        />
      </ListGroup>
      <NotificationPermissionNotice message="Without them, we can’t warn you about a risky new app." />
    </Screen>
  );
}
