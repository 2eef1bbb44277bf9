import {copyFile, mkdir, readdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build, type BuildOptions} from 'esbuild';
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

async function listEnvironmentFiles(directory: string): Promise<string[]> {
  return (await readdir(directory)).filter(fileName => fileName.startsWith('.env'));
}

/** Also deletes the copies of removed files, whose settings would otherwise still be deployed. */
export async function syncEnvironmentFiles(
  sourceDirectory: string,
  outputDirectory: string,
): Promise<void> {
  for (const fileName of await listEnvironmentFiles(outputDirectory)) {
    await rm(path.join(outputDirectory, fileName));
  }
  for (const fileName of await listEnvironmentFiles(sourceDirectory)) {
    await copyFile(path.join(sourceDirectory, fileName), path.join(outputDirectory, fileName));
  }
}

/** Writes functions/dist: a package that installs and deploys without this repository. */
export async function buildFunctionsBundle(): Promise<void> {
  await mkdir(FUNCTIONS_OUTPUT_DIRECTORY, {recursive: true});
  await build(FUNCTIONS_BUILD_OPTIONS);
  const {name, version} = manifest;
  await writeFile(
    path.join(FUNCTIONS_OUTPUT_DIRECTORY, 'package.json'),
    JSON.stringify({name, version, main: 'index.js', dependencies: REGISTRY_DEPENDENCIES}, null, 2),
  );
  await syncEnvironmentFiles(SOURCE_DIRECTORY, FUNCTIONS_OUTPUT_DIRECTORY);
}
