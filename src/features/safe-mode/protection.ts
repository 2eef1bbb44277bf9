import type {BlockEvent} from '@porchlight/core/schemas/blockEvent';
import {DAY_MS} from '@porchlight/core/time';
import {startOfDay} from 'date-fns/startOfDay';
import type {Concern, ProtectionModule, ProtectionSummary} from '../../services/feature';
import {getTunnelManager} from '../../services/tunnel/tunnelManager';
import type {TunnelView} from '../../services/tunnel/tunnelView';
import {formatCount} from '../../shared/format/count';
import {getBlockEvents} from './blockEvents';

export const MAX_LIST_AGE_MS = 7 * DAY_MS;

/** Lockdown blocks every connection that a tunnel for DNS alone does not carry. */
export function isInternetBlocked({status, vpn}: TunnelView): boolean {
  return Boolean(status?.is_lockdown_enabled) && (vpn.state === 'off' || vpn.state === 'paused');
}

function createWarning(
  label: string,
  reason: string,
  concern?: Partial<Concern>,
): ProtectionSummary {
  return {
    isOn: false,
    label,
    tone: 'warning',
    concerns: [
      {level: 'attention', reason, actionLabel: 'Fix this', route: {name: 'SafeMode'}, ...concern},
    ],
  };
}

function describeBlocksToday(events: readonly BlockEvent[], nowMs: number): string {
  const todayStartMs = +startOfDay(nowMs);
  const domains = new Set(
    events
      .filter(
        ({action, category, at}) =>
          action === 'blocked' && category !== 'adult' && at >= todayStartMs,
      )
      .map(({domain}) => domain),
  );
  return domains.size > 0
    ? `${formatCount(domains.size, 'dangerous website')} blocked today.`
    : 'Scam websites are blocked in every app.';
}

export function summarizeSafeMode(
  view: TunnelView,
  events: readonly BlockEvent[],
  nowMs: number,
): ProtectionSummary | null {
  switch (view.safeMode.state) {
    case 'unknown':
    case 'starting':
      return null;
    case 'off':
      return createWarning('Off', 'Safe Mode is off, so scam websites can still open.', {
        actionLabel: 'Turn on Safe Mode',
        route: {name: 'SafeMode', params: {shouldTurnOn: true}},
      });
    case 'bypassed':
      return createWarning('Not working', 'Safe Mode can’t block scam websites right now.');
    case 'filtering':
      if (isInternetBlocked(view)) {
        return {...createWarning('On', 'A phone setting is blocking your internet.'), isOn: true};
      }
      if (nowMs - (view.status?.list_built_at ?? 0) > MAX_LIST_AGE_MS) {
        return {
          ...createWarning('Needs an update', 'Safe Mode needs the latest list of scam websites.'),
          isOn: true,
        };
      }
      return {
        isOn: true,
        label: 'On',
        tone: 'success',
        concerns: [],
        highlight: describeBlocksToday(events, nowMs),
      };
  }
}

export const safeModeProtection: ProtectionModule = {
  title: 'Safe Mode',
  icon: 'shield-check',
  route: {name: 'SafeMode'},
  getStores: session => [getTunnelManager(session), getBlockEvents(session)],
  getSummary: session =>
    summarizeSafeMode(
      getTunnelManager(session).getState(),
      getBlockEvents(session).getState(),
      session.services.getNowMs(),
    ),
};
