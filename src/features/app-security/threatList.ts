import {getAppThreatListCallable} from '@porchlight/core/api/appSecurity';
import {appThreatListSchema, EMPTY_APP_THREAT_LIST} from '@porchlight/core/schemas/appThreatList';
import {timestampSchema} from '@porchlight/core/schemas/fields';
import {HOUR_MS} from '@porchlight/core/time';
import {z} from 'zod';
import type {Session} from '../../services/session';
import {defineStoredValue} from '../../services/storage';

const MAX_LIST_AGE_MS = 6 * HOUR_MS;

const storedListSchema = z.object({
  list: appThreatListSchema,
  checked_at: timestampSchema.nullable(),
});

export const getThreatList = defineStoredValue<z.infer<typeof storedListSchema>>({
  key: 'app_threat_list',
  version: 1,
  schema: storedListSchema,
  initialValue: {list: EMPTY_APP_THREAT_LIST, checked_at: null},
});

/** Downloads the operator's list if it is due and the phone is online. Returns whether it changed. */
export async function updateThreatList(session: Session): Promise<boolean> {
  const {connectivity, getNowMs} = session.services;
  const stored = getThreatList(session);
  const {list: knownList, checked_at: checkedAt} = stored.getState();
  const isFresh = checkedAt !== null && Math.abs(getNowMs() - checkedAt) < MAX_LIST_AGE_MS;
  if (isFresh || !connectivity.getState().isOnline) {
    return false;
  }
  const {list} = await session.call(getAppThreatListCallable, {known_version: knownList.version});
  await stored.write({list: list ?? knownList, checked_at: getNowMs()});
  return list !== null;
}
