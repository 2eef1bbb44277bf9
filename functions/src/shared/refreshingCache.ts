import * as logger from 'firebase-functions/logger';
import type {Dependencies} from './dependencies';
import {getErrorCode} from './errors';

/**
 * Keeps the result of `load` in the instance's memory. Only the first request waits for it: an
 * older value is still served while it is refreshed, and while refreshing fails.
 */
export function createRefreshingCache<Value>(
  maxAgeMs: number,
  load: (dependencies: Dependencies, previous: Value | undefined) => Promise<Value>,
): (dependencies: Dependencies) => Promise<Value> {
  let cached: {value: Value; loadedAt: number} | undefined;
  let pendingLoad: Promise<Value> | undefined;

  async function refreshValue(dependencies: Dependencies): Promise<Value> {
    const value = await load(dependencies, cached?.value);
    cached = {value, loadedAt: dependencies.clock.now()};
    return value;
  }

  function startRefresh(dependencies: Dependencies): Promise<Value> {
    return (pendingLoad ??= refreshValue(dependencies).finally(() => (pendingLoad = undefined)));
  }

  return async dependencies => {
    if (!cached) return startRefresh(dependencies);
    if (dependencies.clock.now() - cached.loadedAt >= maxAgeMs) {
      startRefresh(dependencies).catch((error: unknown) =>
        logger.error('cache_refresh_failed', {code: getErrorCode(error)}),
      );
    }
    return cached.value;
  };
}
