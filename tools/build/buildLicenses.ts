/** Writes the licences of the packages in the phone bundles and the filter, for Settings > About. */
import {writeFile} from 'node:fs/promises';
import {resolvePath} from '../repository';
import {listFilterModules} from './filterBundle';
import {listPackageLicenses, PACKAGE_LICENSES_FILE} from './packageLicenses';
import {buildPhoneBundle, PHONE_PLATFORMS} from './phoneBundle';

async function writeLicenses(): Promise<void> {
  const licenses = listPackageLicenses([
    ...PHONE_PLATFORMS.flatMap(platform => buildPhoneBundle(platform).modules),
    ...(await listFilterModules()),
  ]);
  await writeFile(resolvePath(PACKAGE_LICENSES_FILE), `${JSON.stringify(licenses, null, 2)}\n`);
  console.log(`Wrote ${PACKAGE_LICENSES_FILE} (${licenses.length} packages)`);
}

writeLicenses().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
