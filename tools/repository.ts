import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');

export function resolvePath(...segments: string[]): string {
  return path.resolve(REPOSITORY_ROOT, ...segments);
}

export function readJson(...segments: string[]): unknown {
  return JSON.parse(readFileSync(resolvePath(...segments), 'utf8'));
}

/** Runs `command` in the repository root with inherited output, and throws when it fails. */
export function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {cwd: REPOSITORY_ROOT, stdio: 'inherit'});
}

export function readCommandOutput(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {cwd: REPOSITORY_ROOT, encoding: 'utf8'});
}

/** Returns the repository-relative files that match the Git `pathspecs` and are not ignored. */
export function listFiles(...pathspecs: string[]): string[] {
  const options = ['-z', '--cached', '--others', '--exclude-standard'];
  return readCommandOutput('git', ['ls-files', ...options, '--', ...pathspecs])
    .split('\0')
    .filter(file => file !== '' && existsSync(resolvePath(file)));
}

export function assertNoProblems(problems: string[]): void {
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
