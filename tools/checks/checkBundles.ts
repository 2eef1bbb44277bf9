// Builds the production bundles, and checks that they exclude dev/ and that About credits each package.
import {statSync} from 'node:fs';
import {listPackageLicenses, readListedLicenses} from '../build/packageLicenses';
import {buildPhoneBundle, PHONE_PLATFORMS} from '../build/phoneBundle';
import {assertNoProblems, resolvePath, runCommand} from '../repository';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  const options = ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath];
  runCommand(resolvePath('node_modules/hermes-compiler/hermesc', hermescPath), [
    ...options,
    bundlePath,
  ]);
}

function checkBundle(platform: string): void {
  const {bundlePath, modules} = buildPhoneBundle(platform);
  const listedNames = new Set(readListedLicenses().map(({name}) => name));
  assertNoProblems([
    ...modules.filter(file => file.startsWith('dev/')).map(file => `${platform} bundles ${file}`),
    ...listPackageLicenses(modules)
      .filter(({name}) => !listedNames.has(name))
      .map(
        ({name}) => `${platform} bundles ${name}, which About omits: run npm run build:licenses`,
      ),
  ]);

  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  compileBytecode(bundlePath, bytecodePath);
  const sizeMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${modules.length} modules, ${sizeMegabytes} MB of Hermes bytecode`);
}

const selectedPlatforms = process.argv.slice(2);
for (const platform of selectedPlatforms.length > 0 ? selectedPlatforms : PHONE_PLATFORMS) {
  checkBundle(platform);
}
