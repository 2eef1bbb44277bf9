import {copyFile, mkdir, readdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {BuildOptions} from 'esbuild';
import {build} from 'esbuild';
import manifest from '../../functions/package.json';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../functions');
export const FUNCTIONS_OUTPUT_DIRECTORY = path.join(SOURCE_DIRECTORY, 'dist');

// Cloud Build installs from the registry, which has no workspace packages, so those are bundled.
const REGISTRY_DEPENDENCIES = Object.fromEntries(
  Object.entries(manifest.dependencies).filter(([name]) => !name.startsWith('@porchlight/')),
);

export const FUNCTIONS_BUILD_OPTIONS: BuildOptions = {
  entryPoints: [path.join(SOURCE_DIRECTORY, 'src/index.ts')],
  outdir: FUNCTIONS_OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  external: Object.keys(REGISTRY_DEPENDENCIES),
  // Turns `await import()` into a deferred require, so each library is loaded in one module format.
  supported: {'dynamic-import': false},
  logLevel: 'warning',
};

/** Writes functions/dist: a package that installs and deploys without this repository. */
export async function buildFunctionsBundle(): Promise<void> {
  await mkdir(FUNCTIONS_OUTPUT_DIRECTORY, {recursive: true});
  await build(FUNCTIONS_BUILD_OPTIONS);
  const {name, version} = manifest;
  await writeFile(
    path.join(FUNCTIONS_OUTPUT_DIRECTORY, 'package.json'),
    JSON.stringify({name, version, main: 'index.js', dependencies: REGISTRY_DEPENDENCIES}, null, 2),
  );
  for (const fileName of await readdir(SOURCE_DIRECTORY)) {
    if (fileName.startsWith('.env')) {
      await copyFile(
        path.join(SOURCE_DIRECTORY, fileName),
        path.join(FUNCTIONS_OUTPUT_DIRECTORY, fileName),
      );
    }
  }
}
