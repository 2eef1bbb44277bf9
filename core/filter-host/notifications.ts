import type {BlockCategory, BlockEvent} from '../schemas/blockEvent';
import {HOUR_MS, MINUTE_MS} from '../time';
import type {TunnelNotification} from './hostProtocol';

const SAFE_MODE_URL = 'porchlight://safe-mode';
const VPN_URL = 'porchlight://vpn';

const MAX_BLOCK_NOTIFICATIONS_PER_MINUTE = 3;
/** Links that an app prefetches look like visits, and a page may retry a blocked host for hours. */
const MAX_SITE_NOTIFICATIONS_PER_HOUR = 3;

const BLOCK_TITLES: Record<BlockCategory, string> = {
  phishing: 'Porchlight blocked a phishing site',
  scam: 'Porchlight blocked a scam site',
  fake_bank: 'Porchlight blocked a fake bank site',
  malware: 'Porchlight blocked a harmful site',
  download: 'Porchlight blocked a dangerous download',
  adult: 'Porchlight blocked a site',
};

/** Others can read the lock screen, so an `adult` block shows neither its site nor its category. */
function createBlockNotification({id, domain, category}: BlockEvent): TunnelNotification {
  return {
    id: `block:${category === 'adult' ? category : domain}`,
    kind: 'block',
    title: BLOCK_TITLES[category],
    body: `${category === 'adult' ? 'The page' : domain} was not opened. Tap to see why.`,
    url: `porchlight://block/${id}`,
  };
}

/** Returns a function that gives an event's notification, or null if a rate limit withholds it. */
export function createBlockNotifier(
  getTime: () => number,
): (event: BlockEvent) => TunnelNotification | null {
  let recentNotifications: {id: string; domain: string; at: number}[] = [];
  return event => {
    const now = getTime();
    recentNotifications = recentNotifications.filter(({at}) => Math.abs(now - at) < HOUR_MS);
    // The gateway repeats an event until the phone has stored it.
    if (recentNotifications.some(({id}) => id === event.id)) return null;
    const lastMinuteCount = recentNotifications.filter(
      ({at}) => Math.abs(now - at) < MINUTE_MS,
    ).length;
    const siteCount = recentNotifications.filter(({domain}) => domain === event.domain).length;
    if (
      lastMinuteCount >= MAX_BLOCK_NOTIFICATIONS_PER_MINUTE ||
      siteCount >= MAX_SITE_NOTIFICATIONS_PER_HOUR
    ) {
      return null;
    }
    recentNotifications.push({id: event.id, domain: event.domain, at: now});
    return createBlockNotification(event);
  };
}

const PROBLEMS = {
  vpn_failed: {
    title: 'Your VPN is off',
    body: 'Porchlight could not reach the VPN server, so your phone is using its normal connection.',
    url: VPN_URL,
  },
  private_dns: {
    title: 'Safe Mode can’t protect you',
    body: 'A phone setting is going around Safe Mode. Tap to fix it.',
    url: SAFE_MODE_URL,
  },
  filter_failure: {
    title: 'Safe Mode has a problem',
    body: 'Your internet works, but dangerous sites may not be blocked. Tap to check.',
    url: SAFE_MODE_URL,
  },
  lockdown: {
    title: 'A phone setting is blocking your internet',
    body: 'Turn off “Block connections without VPN” to get back online. Tap for help.',
    url: SAFE_MODE_URL,
  },
};

export type TunnelProblem = keyof typeof PROBLEMS;

export function createProblemNotification(problem: TunnelProblem): TunnelNotification {
  return {id: problem, kind: 'problem', ...PROBLEMS[problem]};
}
