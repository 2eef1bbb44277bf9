/** Usage, as root: npm run test:system -- [arguments for Jest, such as a file pattern] */
import {runWithServices} from './stack/serviceGroup';
import {assertStackCanStart, startStack} from './stack/startStack';
import {runJest} from './stack/testRunners';

runWithServices(async services => {
  if (process.getuid?.() !== 0) {
    throw new Error('The system tests create network namespaces, which needs root on Linux.');
  }
  await assertStackCanStart();
  await startStack(services);
  const args = [...process.argv.slice(2), '--runInBand'];
  const {passed, failed} = await runJest(services, ['system'], args);
  return failed === 0 && passed > 0 ? 0 : 1;
});
