// Builds the production bundles as the release builds do, and checks that they exclude dev/.
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {assertNoProblems, REPOSITORY_ROOT, resolvePath, runCommand} from './repository';

const OUTPUT_DIRECTORY = resolvePath('.cache/bundles');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const sourceMapSchema = z.object({sources: z.array(z.string())});

/** Returns the repository-relative path of each module in the source map at `sourceMapPath`. */
function listModules(sourceMapPath: string): string[] {
  const {sources} = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return sources.map(source =>
    source.replace(REPOSITORY_ROOT, '').replaceAll(path.sep, '/').replace(/^\//, ''),
  );
}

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
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand('npx', [
    ...['expo', 'export:embed', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  ]);

  const modules = listModules(`${bundlePath}.map`);
  if (!modules.includes('index.js')) {
    throw new Error(`${bundlePath}.map does not list index.js, so its paths cannot be checked`);
  }
  assertNoProblems(
    modules.filter(file => file.startsWith('dev/')).map(file => `${platform} bundles ${file}`),
  );

  compileBytecode(bundlePath, bytecodePath);
  const sizeMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${modules.length} modules, ${sizeMegabytes} MB of Hermes bytecode`);
}

process.env.EXPO_OFFLINE = '1';
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
const selectedPlatforms = process.argv.slice(2);
for (const platform of selectedPlatforms.length > 0 ? selectedPlatforms : ['android', 'ios']) {
  checkBundle(platform);
}
