/** Usage: npm run bench:screens. Times the screens of a production build of the preview. */
import {disableTriggers} from './measurement/disableTriggers';
import {startExportedPreview} from './stack/preview';
import {runWithServices} from './stack/serviceGroup';
import {assertStackCanStart, startStack} from './stack/startStack';
import {runPlaywright} from './stack/testRunners';

runWithServices(async services => {
  await assertStackCanStart();
  await Promise.all([startStack(services), startExportedPreview(services)]);
  await disableTriggers();
  const args = ['--config=e2e/benchmarks/playwright.config.ts', ...process.argv.slice(2)];
  const {failed} = await runPlaywright(services, ['benchmarks'], args);
  return failed === 0 ? 0 : 1;
});
