import {HOUR_MS} from '@porchlight/core/time';
import {Timestamp} from 'firebase-admin/firestore';
import type {Dependencies} from '../shared/dependencies';
import {getUserCollection} from '../shared/documents';
import {consumeRateLimit} from '../shared/rateLimit';
import type {Caller} from '../shared/sessions';
import {getActiveUser} from '../shared/users';
import {ACCOUNT_LIFECYCLES} from './lifecycles';

const EXPORT_LIMIT = {name: 'export_my_data', maxCount: 10, windowMs: HOUR_MS};

/** The collections that firestore.rules lets the owner read. */
const OWNER_COLLECTIONS = [
  'devices',
  'alerts',
  'mailboxes',
  'email_findings',
  'aliases',
  'monitored_emails',
  'breaches',
  'vpn_peers',
  'family_links',
];

/** TTL fields are Firestore Timestamps, whereas every other time is in epoch milliseconds. */
function convertTimestamps(data: Record<string, unknown>): Record<string, unknown> {
  return data.expires_at instanceof Timestamp
    ? {...data, expires_at: data.expires_at.toMillis()}
    : data;
}

export async function exportAccount(
  dependencies: Dependencies,
  {userId}: Caller,
): Promise<{format_version: 1; exported_at: number} & Record<string, unknown>> {
  await consumeRateLimit(dependencies, EXPORT_LIMIT, userId);
  const sections = await Promise.all([
    ...OWNER_COLLECTIONS.map(async name => {
      const {docs} = await getUserCollection(dependencies.firestore, userId, name).get();
      return {[name]: docs.map(snapshot => convertTimestamps(snapshot.data()))};
    }),
    ...ACCOUNT_LIFECYCLES.map(async feature => feature.onExport?.(dependencies, userId)),
  ]);
  return {
    format_version: 1,
    exported_at: dependencies.clock.now(),
    user: await getActiveUser(dependencies, userId),
    ...Object.fromEntries(sections.flatMap(section => Object.entries(section ?? {}))),
  };
}
