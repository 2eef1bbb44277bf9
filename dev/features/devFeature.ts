import type {Router} from 'express';
import type {Dependencies} from '../../functions/src/shared/dependencies';
import type {Caller} from '../../functions/src/shared/sessions';

export interface Service {
  stop(): Promise<void>;
}

export interface SampleAccount extends Caller {
  email: string;
}

/** What one feature adds to the stack of `npm run dev` and `npm test`. */
export interface DevFeature {
  /** Development values of the feature's variables and secrets, for functions and tests. */
  settings?: Record<string, string>;
  /** Routes of the development server. JSON bodies are already parsed. */
  createRouter?(dependencies: Dependencies): Router;
  /** A further local server, such as a gateway. It starts while the emulators do. */
  startService?(dependencies: Dependencies): Promise<Service>;
  /** Data that belongs to no user. It runs once, when the emulators are ready. */
  seedSharedData?(dependencies: Dependencies): Promise<void>;
  /** Sample history for an account that has just been created. */
  seedSampleAccount?(dependencies: Dependencies, account: SampleAccount): Promise<void>;
}
