import {DAY_MS, MINUTE_MS} from '@porchlight/core/time';
import {getBlockEvents, recordBlockEvents} from '../../src/features/safe-mode/blockEvents';
import {getNotificationPermission} from '../../src/services/notificationPermission';
import {getTunnelManager} from '../../src/services/tunnel/tunnelManager';
import {LISTED_EXAMPLE_DOMAINS} from '../sample-data/exampleDomains';
import type {PhoneSeeder} from './phoneSeeders';

/** Today first. */
const DAILY_BLOCK_COUNTS = [3, 0, 2, 5, 1, 3, 1];
const BLOCK_INTERVAL_MS = 23 * MINUTE_MS;

export const seedSafeMode: PhoneSeeder = async session => {
  const threats = LISTED_EXAMPLE_DOMAINS.filter(({category}) => category !== 'adult');
  const [todayEvents = [], ...earlierEvents] = DAILY_BLOCK_COUNTS.map((blockCount, dayIndex) =>
    threats.slice(0, blockCount).map((threat, index) => ({
      ...threat,
      id: crypto.randomUUID(),
      device_id: session.device.id,
      action: 'blocked' as const,
      origin: 'list' as const,
      at: Date.now() - dayIndex * DAY_MS - (index + 1) * BLOCK_INTERVAL_MS,
    })),
  );
  await getBlockEvents(session).write(earlierEvents.flat());
  await recordBlockEvents(session, todayEvents);
  await getTunnelManager(session).enableSafeMode();
  await getNotificationPermission(session).request();
};
