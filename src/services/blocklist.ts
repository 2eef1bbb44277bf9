import {createBlocklistBackend} from '@porchlight/core/blocklist/backendClient';
import {openBlocklist} from '@porchlight/core/blocklist/blocklist';
import {sendFetchRequest} from '@porchlight/core/blocklist/fetchHttpClient';
import {systemClock} from '@porchlight/core/dns/clock';
import {createCloudChecker} from '@porchlight/core/dns/cloudChecker';
import type {BlocklistLookup} from '@porchlight/core/links/analyzeLink';
import {logFailure} from './log';
import {memoizeByObject} from './memoize';
import type {Session} from './session';

/**
 * Opens the tunnel's daily list. Resolves to undefined when the phone has no readable list. The
 * lookup holds the whole list in memory, so keep it only for one check or scan.
 */
export async function loadBlocklistLookup(
  session: Session,
  isAdultFilterOn = false,
): Promise<BlocklistLookup | undefined> {
  try {
    const bytes = await session.services.tunnel.readBlocklist();
    if (bytes === null) {
      return undefined;
    }
    const blocklist = openBlocklist(bytes);
    return url => blocklist.findUrlCategory(url, isAdultFilterOn);
  } catch (error) {
    logFailure('blocklist_unreadable', error);
    return undefined;
  }
}

export const getCloudChecker = memoizeByObject((session: Session) => {
  const {settings, auth} = session.services.backend;
  const backend = createBlocklistBackend({
    functionsUrl: settings.functionsUrl,
    sendHttpRequest: sendFetchRequest,
    async getAuthHeaders(): Promise<Record<string, string>> {
      const idToken = await auth.currentUser?.getIdToken();
      return idToken === undefined ? {} : {Authorization: `Bearer ${idToken}`};
    },
  });
  return createCloudChecker({backend, clock: systemClock});
});
