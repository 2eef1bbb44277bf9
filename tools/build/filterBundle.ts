import {readFile} from 'node:fs/promises';
import {build, type BuildOptions, type Plugin} from 'esbuild';
import {REPOSITORY_ROOT} from '../repository';

/** esbuild drops Zod's unused exports, such as its locales, only from a namespace import. */
const zodNamespaceImport: Plugin = {
  name: 'zod-namespace-import',
  setup(pluginBuild) {
    pluginBuild.onLoad({filter: /\.ts$/}, async file => {
      const source = await readFile(file.path, 'utf8');
      const contents = source.replace("import {z} from 'zod'", "import * as z from 'zod'");
      return {contents, loader: 'ts'};
    });
  },
};

const BUILD_OPTIONS = {
  absWorkingDir: REPOSITORY_ROOT,
  entryPoints: ['core/filter-host/main.ts'],
  bundle: true,
  format: 'iife',
  // `neutral` makes an import of a Node module an error.
  platform: 'neutral',
  mainFields: ['module', 'main'],
  // Both engines support all of ES2020.
  target: 'es2020',
  minify: true,
  // JavaScriptCore keeps ASCII source at one byte a character.
  charset: 'ascii',
  plugins: [zodNamespaceImport],
  write: false,
  logLevel: 'warning',
} satisfies BuildOptions;

/** Returns the script that the Android service and the iOS extension evaluate. */
export async function buildFilterBundle(): Promise<string> {
  const {outputFiles} = await build(BUILD_OPTIONS);
  return outputFiles.map(file => file.text).join('');
}

/** Returns the repository-relative path of each module that the script is built from. */
export async function listFilterModules(): Promise<string[]> {
  const {metafile} = await build({...BUILD_OPTIONS, metafile: true});
  return Object.keys(metafile.inputs);
}
