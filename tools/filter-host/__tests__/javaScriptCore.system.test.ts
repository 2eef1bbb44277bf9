import {buildFilterBundle} from '../../build/filterBundle';
import {startJavaScriptCoreEngine} from '../javaScriptCoreEngine';
import {createWorkload, runWorkload} from '../workload';
import {describeBundleVectors} from './bundleVectors';

describeBundleVectors('JavaScriptCore', startJavaScriptCoreEngine, 'records');

it('stays under 30 MB of anonymous memory while it updates and queries 1,000,000 entries', async () => {
  const workload = createWorkload(3000);
  const engine = await startJavaScriptCoreEngine(await buildFilterBundle());

  await runWorkload(engine, workload);

  expect(engine.getPeakMemoryBytes()).toBeGreaterThan(0);
  expect(engine.getPeakMemoryBytes()).toBeLessThan(30_000_000);
}, 180_000);
