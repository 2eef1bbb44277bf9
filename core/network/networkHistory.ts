import {z} from 'zod';
import {
  networkBaselineSchema,
  networkCheckSchema,
  networkFindingSchema,
  type CheckOutcomes,
  type NetworkBaseline,
  type NetworkCheck,
  type NetworkFinding,
} from '../schemas/networkCheck';
import {DAY_MS, MINUTE_MS} from '../time';
import {compareGateway, compareGateways, compareSecurity, extendBaseline} from './baseline';
import type {NetworkFacts, WifiFacts} from './networkFacts';

const RETENTION_MS = 30 * DAY_MS;
const MAX_ENTRY_COUNT = 200;
/** Twice the interval of the background task, which refreshes `at` during a visit. */
const RECONNECT_WINDOW_MS = 30 * MINUTE_MS;

export const networkHistorySchema = z.object({
  /** The visit in progress, or null when the phone is not on Wi-Fi. */
  current: networkCheckSchema.nullable(),
  /** Earlier visits that raised an alert, newest first. */
  past: z.array(networkCheckSchema),
  baselines: z.array(networkBaselineSchema),
});
export type NetworkHistory = z.infer<typeof networkHistorySchema>;

export const EMPTY_NETWORK_HISTORY: NetworkHistory = {current: null, past: [], baselines: []};

export interface CheckContext {
  deviceId: string;
  nowMs: number;
  createId: () => string;
  hasLocationAccess: boolean;
}

function hasSameGateway({gateway}: NetworkCheck, facts: WifiFacts): boolean {
  return (
    facts.gateway.ip_address === gateway.ip_address &&
    compareGateways(facts.gateway, gateway) !== 'changed'
  );
}

function isSameVisit(check: NetworkCheck, facts: WifiFacts): boolean {
  if (facts.connectionId !== null) {
    return facts.connectionId === check.connection_id;
  }
  if (facts.ssid !== null && check.ssid !== null) {
    return facts.ssid === check.ssid;
  }
  return hasSameGateway(check, facts);
}

/** A weak signal drops and restores the connection many times; that must not repeat the alert. */
function findInterruptedVisit(
  {current, past}: NetworkHistory,
  facts: WifiFacts,
  nowMs: number,
): NetworkCheck | undefined {
  return [...(current ? [current] : []), ...past].find(
    check =>
      check.is_alert_raised &&
      nowMs - check.at <= RECONNECT_WINDOW_MS &&
      (facts.ssid === null || check.ssid === null || facts.ssid === check.ssid) &&
      facts.security === check.security &&
      hasSameGateway(check, facts),
  );
}

/** Phones withhold the name and security type in the background; the visit's values still hold. */
function completeFacts(facts: WifiFacts, check: NetworkCheck): WifiFacts {
  const security = facts.security === 'unknown' ? check.security : facts.security;
  return {...facts, ssid: facts.ssid ?? check.ssid, security};
}

function getOutcomes(
  {ssid, security, gateway, captivePortal}: WifiFacts,
  baseline: NetworkBaseline | undefined,
): CheckOutcomes {
  const withoutBaseline = ssid === null ? 'unknown' : 'first_visit';
  return {
    encryption:
      security === 'open' || security === 'wep' || security === 'unknown' ? security : 'encrypted',
    captive_portal: captivePortal,
    gateway: baseline ? compareGateway(gateway, baseline) : withoutBaseline,
    downgrade: baseline ? compareSecurity(security, baseline) : withoutBaseline,
  };
}

function listFindings(outcomes: CheckOutcomes): NetworkFinding[] {
  const isFound: Record<NetworkFinding, boolean> = {
    security_downgrade: outcomes.downgrade === 'weaker',
    gateway_changed: outcomes.gateway === 'changed',
    open: outcomes.encryption === 'open',
    wep: outcomes.encryption === 'wep',
    captive_portal: outcomes.captive_portal === 'present',
  };
  return networkFindingSchema.options.filter(finding => isFound[finding]);
}

export function differsFromBaseline({findings}: NetworkCheck): boolean {
  return findings.includes('security_downgrade') || findings.includes('gateway_changed');
}

function acceptCheck(baselines: NetworkBaseline[], check: NetworkCheck): NetworkBaseline[] {
  const {id, ssid, security, at} = check;
  if (ssid === null) {
    return baselines;
  }
  const baseline = baselines.find(candidate => candidate.ssid === ssid) ?? {
    ssid,
    first_check_id: id,
    security,
    gateways: [],
    is_multi_site: false,
    last_seen_at: at,
  };
  return [extendBaseline(baseline, check), ...baselines.filter(other => other !== baseline)];
}

function checkWifi(history: NetworkHistory, wifi: WifiFacts, context: CheckContext): NetworkCheck {
  const ongoing = history.current && isSameVisit(history.current, wifi) ? history.current : null;
  const facts = ongoing && context.hasLocationAccess ? completeFacts(wifi, ongoing) : wifi;
  const visit = ongoing ?? findInterruptedVisit(history, wifi, context.nowMs);
  const id = visit?.id ?? context.createId();
  const baseline = history.baselines.find(({ssid}) => ssid === facts.ssid);
  let outcomes = getOutcomes(facts, baseline);
  // Matching a baseline that this visit created proves nothing, but departing from it still counts.
  if (baseline?.first_check_id === id) {
    const isOtherGateway = outcomes.gateway === 'changed' || outcomes.gateway === 'multi_site';
    outcomes = {
      ...outcomes,
      gateway: isOtherGateway ? outcomes.gateway : 'first_visit',
      downgrade: outcomes.downgrade === 'weaker' ? 'weaker' : 'first_visit',
    };
  }
  return {
    id,
    device_id: context.deviceId,
    connection_id: facts.connectionId,
    ssid: facts.ssid,
    security: facts.security,
    gateway: facts.gateway,
    findings: listFindings(outcomes),
    outcomes,
    is_alert_raised: visit?.is_alert_raised ?? false,
    at: context.nowMs,
  };
}

/** Returns `history` after observing `facts`. A suspicious network never becomes the baseline. */
export function recordNetwork(
  history: NetworkHistory,
  facts: NetworkFacts,
  context: CheckContext,
): NetworkHistory {
  const previous = history.current;
  const current = facts.type === 'wifi' ? checkWifi(history, facts, context) : null;
  const hasAlertedVisitEnded = previous?.is_alert_raised && previous.id !== current?.id;
  const past = hasAlertedVisitEnded ? [previous, ...history.past] : history.past;
  const baselines =
    current && !differsFromBaseline(current)
      ? acceptCheck(history.baselines, current)
      : history.baselines;
  const oldestTime = context.nowMs - RETENTION_MS;
  return {
    current,
    past: past
      .filter(check => check.at >= oldestTime && check.id !== current?.id)
      .slice(0, MAX_ENTRY_COUNT),
    baselines: baselines
      .filter(baseline => baseline.last_seen_at >= oldestTime || baseline.ssid === current?.ssid)
      .slice(0, MAX_ENTRY_COUNT),
  };
}

/** Makes the current network the baseline of its SSID, after the user confirmed the change. */
export function acceptCurrentNetwork(history: NetworkHistory): NetworkHistory {
  return history.current
    ? {...history, baselines: acceptCheck(history.baselines, history.current)}
    : history;
}

export function isCurrentNetworkMultiSite({current, baselines}: NetworkHistory): boolean {
  return baselines.some(baseline => baseline.ssid === current?.ssid && baseline.is_multi_site);
}

/** While `isMultiSite`, other routers on the current SSID raise no warning. Weaker security does. */
export function setCurrentNetworkMultiSite(
  history: NetworkHistory,
  isMultiSite: boolean,
): NetworkHistory {
  const baselines = history.baselines.map(baseline =>
    baseline.ssid === history.current?.ssid ? {...baseline, is_multi_site: isMultiSite} : baseline,
  );
  return {...history, baselines};
}

/** Returns the most serious finding that the VPN does not remove. A sign-in page is outside the VPN. */
export function getActiveFinding(
  {findings}: NetworkCheck,
  isVpnConnected: boolean,
): NetworkFinding | null {
  return findings.find(finding => !isVpnConnected || finding === 'captive_portal') ?? null;
}
