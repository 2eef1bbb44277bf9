import type {Alert} from '@porchlight/core/schemas/alert';
import type {Concern, ProtectionSummary} from '../../services/feature';

export type ProtectionStatus =
  | {level: 'unknown'; hasFailed: boolean}
  | {level: 'protected'; highlight: string | undefined}
  | Concern;

function toConcern(alert: Alert): Concern {
  return {
    level: alert.severity === 'critical' ? 'at_risk' : 'attention',
    reason: `${alert.title}.`,
    actionLabel: 'See what to do',
    route: {name: 'Alerts', params: {alertId: alert.id}},
  };
}

/**
 * Returns the worst concern, or Protected when there is none. A null summary or null alerts are
 * still loading, and keep the status from being Protected, as does a query that `hasFailed`.
 */
export function getProtectionStatus(
  summaries: readonly (ProtectionSummary | null)[],
  unreadAlerts: readonly Alert[] | null,
  hasFailed = false,
): ProtectionStatus {
  // A family alert is about a relative's phone.
  const warnings = (unreadAlerts ?? []).filter(
    ({severity, source}) => severity !== 'info' && source !== 'family',
  );
  const concerns = [
    ...summaries.flatMap(summary => summary?.concerns ?? []),
    ...warnings.map(toConcern),
  ];
  const worstConcern = concerns.find(({level}) => level === 'at_risk') ?? concerns[0];
  if (worstConcern) {
    return worstConcern;
  }
  if (hasFailed || !unreadAlerts || summaries.includes(null)) {
    return {level: 'unknown', hasFailed};
  }
  return {level: 'protected', highlight: summaries.find(summary => summary?.highlight)?.highlight};
}
