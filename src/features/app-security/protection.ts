import type {AppFinding} from '@porchlight/core/schemas/appFinding';
import type {Concern, ProtectionModule, ProtectionSummary} from '../../services/feature';
import type {Session} from '../../services/session';
import {formatCount} from '../../shared/format/count';
import {getAppScanner} from './appScanner';
import {getScanResult, needsAttention} from './findingStore';

function createConcern({id, app_name: name, reasons}: AppFinding): Concern {
  return {
    level: 'attention',
    reason: reasons.includes('remote_control')
      ? `${name} lets someone else control this phone.`
      : `The app ${name} looks dangerous.`,
    actionLabel: 'See what to do',
    route: {name: 'AppFinding', params: {findingId: id}},
  };
}

export function getAppSecuritySummary(session: Session): ProtectionSummary | null {
  const result = getScanResult(session).getState();
  const riskyApps = result?.findings.filter(needsAttention) ?? [];
  if (riskyApps.length > 0) {
    const concerns = riskyApps.filter(({risk}) => risk === 'high').map(createConcern);
    const tone = concerns.length > 0 ? 'danger' : 'warning';
    return {isOn: true, label: formatCount(riskyApps.length, 'risky app'), tone, concerns};
  }
  if (getAppScanner(session).lastScan.getState().hasFailed) {
    return {isOn: false, label: 'Scan failed', tone: 'warning', concerns: []};
  }
  return result && {isOn: true, label: 'On', tone: 'success', concerns: []};
}

export const appSecurityProtection: ProtectionModule = {
  title: 'App Security',
  icon: 'apps',
  route: {name: 'AppSecurity'},
  getStores: session => [getScanResult(session), getAppScanner(session).lastScan],
  getSummary: getAppSecuritySummary,
};
