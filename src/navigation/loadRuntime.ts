import {memoizeByObject} from '../services/memoize';
import {createRuntime} from '../services/runtime';
import type {Services} from '../services/services';
import {FEATURES} from './features';

/** The user interface and the background task share one process, and so one runtime. */
export const loadRuntime = memoizeByObject((services: Services) =>
  createRuntime(services, FEATURES),
);
