import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {readJson, REPOSITORY_ROOT, resolvePath, runCommand} from '../repository';

export const PHONE_PLATFORMS = ['android', 'ios'];

const OUTPUT_DIRECTORY = resolvePath('.cache/bundles');
const sourceMapSchema = z.object({sources: z.array(z.string())});

/** Returns the repository-relative path of each module in the source map at `sourceMapPath`. */
function listModules(sourceMapPath: string): string[] {
  const {sources} = sourceMapSchema.parse(readJson(sourceMapPath));
  const modules = sources.map(source =>
    source.replace(REPOSITORY_ROOT, '').replaceAll(path.sep, '/').replace(/^\//, ''),
  );
  if (!modules.includes('index.js')) {
    throw new Error(`${sourceMapPath} does not list index.js, so its paths are not as expected`);
  }
  return modules;
}

/** Builds the production bundle of `platform` as the release build does. */
export function buildPhoneBundle(platform: string): {bundlePath: string; modules: string[]} {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  process.env.EXPO_OFFLINE = '1';
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  runCommand('npx', [
    ...['expo', 'export:embed', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  ]);
  return {bundlePath, modules: listModules(`${bundlePath}.map`)};
}
