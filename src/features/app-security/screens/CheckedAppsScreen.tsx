import {getDisplayName} from '@porchlight/core/apps/findings';
import type {InstalledApp} from '@porchlight/core/apps/installedApp';
import type {AppFinding} from '@porchlight/core/schemas/appFinding';
import {useMemo, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {ListGroupItem} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {ListScreen} from '../../../shared/components/ListScreen';
import {QueryPlaceholder} from '../../../shared/components/QueryPlaceholder';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import type {Tone} from '../../../shared/theme/palette';
import {AppIcon} from '../components/AppIcon';
import {getAppScanner} from '../appScanner';
import {getScanResult, needsAttention} from '../findingStore';
import {RISK_STYLES} from '../wording';

function compareApps(first: InstalledApp, second: InstalledApp): number {
  return Number(first.isSystem) - Number(second.isSystem) || first.name.localeCompare(second.name);
}

function describeFinding({risk, trust}: AppFinding): string {
  return trust ? 'You trust this app' : RISK_STYLES[risk].label;
}

function getFindingTone(finding: AppFinding | undefined): Tone | undefined {
  return finding && needsAttention(finding) ? RISK_STYLES[finding.risk].tone : undefined;
}

function describeUnflaggedApp({isEnabled, isSystem}: InstalledApp): string {
  if (!isEnabled) {
    return 'Turned off';
  }
  return isSystem ? 'Came with your phone' : 'No known danger';
}

export function CheckedAppsScreen({navigation}: ScreenProps<'CheckedApps'>): ReactElement {
  const session = useSession();
  const scanner = getAppScanner(session);
  const {apps, hasFailed} = useStore(scanner.lastScan);
  const result = useStore(getScanResult(session));
  const sortedApps = useMemo(() => [...apps].sort(compareApps), [apps]);
  return (
    <ListScreen
      title="All checked apps"
      items={sortedApps}
      extraData={result}
      keyExtractor={app => app.packageName}
      onRefresh={scanner.scan}
      placeholder={
        <QueryPlaceholder
          status={hasFailed ? 'error' : 'loading'}
          subject="your apps"
          onRetry={scanner.scan}
        />
      }
      renderItem={({item: app, index}) => {
        const finding = result?.findings.find(candidate => candidate.package === app.packageName);
        return (
          <ListGroupItem isFirst={index === 0} isLast={index === sortedApps.length - 1}>
            <ListRow
              title={getDisplayName(app)}
              subtitle={finding ? describeFinding(finding) : describeUnflaggedApp(app)}
              subtitleTone={getFindingTone(finding)}
              leading={<AppIcon packageName={app.packageName} />}
              onPress={
                finding && (() => navigation.navigate('AppFinding', {findingId: finding.id}))
              }
            />
          </ListGroupItem>
        );
      }}
    />
  );
}
