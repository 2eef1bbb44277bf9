import {createRuntime, type Runtime} from '../services/runtime';
import type {Services} from '../services/services';
import {FEATURES} from './features';

const runtimes = new WeakMap<Services, Promise<Runtime>>();

/**
 * The user interface and the background task share one process, and so one runtime. A failed load
 * is not kept, so that the next call tries again.
 */
export function loadRuntime(services: Services): Promise<Runtime> {
  const runtime =
    runtimes.get(services) ??
    createRuntime(services, FEATURES).catch((error: unknown) => {
      runtimes.delete(services);
      throw error;
    });
  runtimes.set(services, runtime);
  return runtime;
}
