/** Usage: npm test -- [suite[,suite…]] [arguments for Jest or Playwright, such as a file pattern] */
import {startExportedPreview} from './stack/preview';
import {runWithServices, type ServiceGroup} from './stack/serviceGroup';
import {runJest, runPlaywright, type TestCounts} from './stack/testRunners';

const STANDALONE_SUITES = ['unit', 'component'];
const BROWSER_SUITES = ['e2e', 'screenshots'];
const DEFAULT_SUITES = [...STANDALONE_SUITES, 'emulator', 'e2e'];
const ALL_SUITES = [...DEFAULT_SUITES, 'screenshots'];

function parseArguments(argv: string[]): {suites: string[]; args: string[]} {
  const suites = argv[0]?.split(',');
  return suites?.every(suite => ALL_SUITES.includes(suite))
    ? {suites, args: argv.slice(1)}
    : {suites: DEFAULT_SUITES, args: argv};
}

async function runSuites(
  services: ServiceGroup,
  suites: string[],
  args: string[],
): Promise<TestCounts[]> {
  const standaloneSuites = suites.filter(suite => STANDALONE_SUITES.includes(suite));
  const browserSuites = suites.filter(suite => BROWSER_SUITES.includes(suite));
  const hasEmulatorSuite = suites.includes('emulator');

  const needsStack = hasEmulatorSuite || browserSuites.length > 0;
  const stack = needsStack ? await import('./stack/startStack') : null;
  await stack?.assertStackCanStart();

  async function runStandaloneSuites(): Promise<TestCounts[]> {
    return standaloneSuites.length > 0 ? [await runJest(services, standaloneSuites, args)] : [];
  }

  async function startStackAndRunEmulatorSuite(): Promise<TestCounts[]> {
    await Promise.all([
      stack?.startStack(services),
      browserSuites.length > 0 && startExportedPreview(services),
    ]);
    return hasEmulatorSuite ? [await runJest(services, ['emulator'], args)] : [];
  }

  // Each of the two Jest runs takes half of the cores, and the browser suites then take all.
  const results = (
    await Promise.all([runStandaloneSuites(), startStackAndRunEmulatorSuite()])
  ).flat();
  if (browserSuites.length > 0) {
    results.push(await runPlaywright(services, browserSuites, args));
  }
  return results;
}

runWithServices(async services => {
  const {suites, args} = parseArguments(process.argv.slice(2));
  console.log(`Running suites: ${suites.join(', ')}`);
  const results = await runSuites(services, suites, args);
  const passed = results.reduce((sum, counts) => sum + counts.passed, 0);
  const failed = results.reduce((sum, counts) => sum + counts.failed, 0);
  console.log(`\n${passed} passed, ${failed} failed`);
  return failed === 0 && passed > 0 ? 0 : 1;
});
