import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {pathToFileURL} from 'node:url';

/** Lists the names of the TypeScript modules directly in `directory`. */
export function listModuleNames(directory: string): string[] {
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.ts'))
    .map(fileName => basename(fileName, '.ts'))
    .sort();
}

export async function importModule<Module>(directory: string, name: string): Promise<Module> {
  return (await import(pathToFileURL(join(directory, `${name}.ts`)).href)) as Module;
}

/** Runs a command's `main`. An error is printed without its stack and sets exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
