import path from 'node:path';
import {build} from 'esbuild';

const ENTRY_FILE = path.resolve(__dirname, '../../core/filter-host/main.ts');

/** Returns the script that the Android service and the iOS extension evaluate. */
export async function buildFilterBundle(): Promise<string> {
  const {outputFiles} = await build({
    entryPoints: [ENTRY_FILE],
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
    write: false,
    logLevel: 'warning',
  });
  return outputFiles.map(file => file.text).join('');
}
