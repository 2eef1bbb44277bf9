import type {BlocklistBackend} from '../blocklist/backendClient';
import {createBlocklistUpdater, type BlocklistUpdater} from '../blocklist/updater';
import type {Clock} from '../dns/clock';
import {
  BLOCKLIST_FILE_NAME,
  LIST_BUILT_AT_FILE,
  writeJsonFile,
  type FileStore,
} from './tunnelFiles';

/** Keeps the list file that the app and the tunnel share, and the file with its build time. */
export function createSharedBlocklistUpdater(
  files: FileStore,
  backend: BlocklistBackend,
  clock: Pick<Clock, 'now'>,
): BlocklistUpdater {
  const updater = createBlocklistUpdater({
    backend,
    clock,
    store: {
      read: () => files.readFile(BLOCKLIST_FILE_NAME),
      async write(bytes) {
        await files.writeFile(BLOCKLIST_FILE_NAME, bytes);
        // A mapping does not count towards the memory limit of an iOS extension.
        return (files.mapsFiles ? await files.readFile(BLOCKLIST_FILE_NAME) : null) ?? bytes;
      },
    },
  });
  let recordedBuiltAt: number | undefined;

  async function recordBuildTime(): Promise<void> {
    const builtAt = updater.getBlocklist()?.builtAt;
    if (builtAt === undefined || builtAt === recordedBuiltAt) return;
    await writeJsonFile(files, LIST_BUILT_AT_FILE, builtAt);
    recordedBuiltAt = builtAt;
  }

  return {
    ...updater,
    update: () => updater.update().then(recordBuildTime),
    updateIfDue: () => updater.updateIfDue().then(recordBuildTime),
  };
}
