import {buildFilterBundle} from '../../build/filterBundle';
import {startJavaScriptCoreEngine} from '../javaScriptCoreEngine';
import {startQuickJsEngine} from '../quickJsEngine';
import {createWorkload, runWorkload} from '../workload';

const TIMEOUT_MS = 180_000;

let workload;

beforeAll(() => {
  workload = createWorkload(3000);
}, TIMEOUT_MS);

it.each([
  ['JavaScriptCore', startJavaScriptCoreEngine],
  ['QuickJS', startQuickJsEngine],
])(
  'stays under 30 MB in %s while it updates and queries 1,000,000 entries',
  async (_, startEngine) => {
    const engine = await startEngine(await buildFilterBundle());

    await runWorkload(engine, workload);

    expect(engine.getPeakMemoryBytes()).toBeGreaterThan(0);
    expect(engine.getPeakMemoryBytes()).toBeLessThan(30_000_000);
  },
  TIMEOUT_MS,
);
