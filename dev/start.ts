import {context} from 'esbuild';
import {FUNCTIONS_BUILD_OPTIONS} from '../tools/build/functionsBundle';
import {PREVIEW_URL, startLivePreview} from './stack/preview';
import {runWithServices, type ServiceGroup} from './stack/serviceGroup';
import {assertStackCanStart, startStack} from './stack/startStack';

/** The Functions emulator reloads whenever its bundle changes. */
async function watchFunctions(services: ServiceGroup): Promise<void> {
  const builder = await context(FUNCTIONS_BUILD_OPTIONS);
  services.add({stop: () => builder.dispose()});
  await builder.rebuild();
  await builder.watch();
}

runWithServices(async services => {
  await assertStackCanStart();
  console.log('Starting the Firebase emulators and building the preview (about a minute)…');
  // The watcher's first build precedes the emulator, whose reload drops the triggers in flight.
  await watchFunctions(services);
  await Promise.all([
    startStack(services).then(() => console.log('The emulators are ready and seeded.')),
    startLivePreview(services).then(() => console.log('The preview is built.')),
  ]);
  console.log(`\nPorchlight is running at ${PREVIEW_URL}`);
  console.log('Logs are in .cache/. Press Ctrl+C to stop.');
  return new Promise<never>(() => {});
});
