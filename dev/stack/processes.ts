import {execFileSync, spawn, type ChildProcess, type SpawnOptions} from 'node:child_process';
import {createWriteStream, mkdirSync} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {setTimeout as sleep} from 'node:timers/promises';
import {stripVTControlCharacters} from 'node:util';
import {SECOND_MS} from '@porchlight/core/time';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

const STOP_TIMEOUT_MS = 5 * SECOND_MS;

/** With the default young generation of 16 MB, Babel spends much of its time in garbage collection. */
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

export interface Command extends Pick<SpawnOptions, 'cwd' | 'env'> {
  program: string;
  args: string[];
}

export interface RunningProcess {
  exitCode: Promise<number>;
  stop(): Promise<void>;
}

export interface LoggedProcess extends RunningProcess {
  /** Resolves at the first output line that matches, and rejects if the process exits before. */
  waitForOutput(pattern: RegExp): Promise<void>;
  /** Rejects unless the process exits with code 0. */
  waitForSuccess(): Promise<void>;
}

/** Each child leads its own process group, so that Ctrl+C reaches it only through `stop`. */
function spawnGroup({program, args, cwd, env}: Command, output: 'inherit' | 'pipe'): ChildProcess {
  return spawn(program, args, {
    cwd: cwd ?? ROOT_DIRECTORY,
    env: {...process.env, NODE_OPTIONS, ...env},
    stdio: ['ignore', output, output],
    detached: true,
  });
}

/** Returns `rootId` and the ids of its descendants. */
function listProcessTree(rootId: number): number[] {
  const rows = execFileSync('ps', ['-A', '-o', 'pid=', '-o', 'ppid='], {encoding: 'utf8'})
    .trim()
    .split('\n')
    .map(line => line.trim().split(/\s+/).map(Number));
  const listTree = (id: number): number[] => [
    id,
    ...rows.flatMap(([childId, parentId]) => (childId && parentId === id ? listTree(childId) : [])),
  ];
  return listTree(rootId);
}

function killIfRunning(processId: number): void {
  try {
    process.kill(processId, 'SIGKILL');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') {
      throw error;
    }
  }
}

function controlProcess(child: ChildProcess): RunningProcess {
  const exitCode = new Promise<number>((resolve, reject) => {
    child.once('exit', code => resolve(code ?? 1)).once('error', reject);
  });
  return {
    exitCode,
    async stop() {
      if (child.pid === undefined || child.exitCode !== null || child.signalCode !== null) {
        return;
      }
      // The Firebase CLI detaches its Java process, which a signal to the process group would miss.
      const processIds = listProcessTree(child.pid);
      child.kill('SIGINT');
      await Promise.race([exitCode, sleep(STOP_TIMEOUT_MS)]);
      processIds.forEach(killIfRunning);
    },
  };
}

/** Starts `command` with its output on this terminal. */
export function startProcess(command: Command): RunningProcess {
  return controlProcess(spawnGroup(command, 'inherit'));
}

/** Starts `command` with its output in `.cache/<name>.log`, and passes each line to `onLine`. */
export function startLoggedProcess(
  name: string,
  command: Command,
  onLine?: (line: string) => void,
): LoggedProcess {
  mkdirSync(CACHE_DIRECTORY, {recursive: true});
  const logPath = path.join(CACHE_DIRECTORY, `${name}.log`);
  const log = createWriteStream(logPath);
  const listeners = onLine ? [onLine] : [];
  let firstErrorLine = '';

  const child = spawnGroup(command, 'pipe');
  for (const input of [child.stdout, child.stderr].filter(stream => stream !== null)) {
    createInterface({input}).on('line', rawLine => {
      const line = stripVTControlCharacters(rawLine);
      log.write(`${line}\n`);
      firstErrorLine ||= /error|unable/i.test(line) ? ` (${line.trim()})` : '';
      listeners.forEach(listener => listener(line));
    });
  }

  const running = controlProcess(child);
  const createExitError = (code: number) =>
    new Error(`${name} exited with code ${code}${firstErrorLine}. See ${logPath}.`);
  return {
    ...running,
    waitForOutput: pattern =>
      new Promise((resolve, reject) => {
        listeners.push(line => pattern.test(line) && resolve());
        running.exitCode.then(code => reject(createExitError(code)), reject);
      }),
    async waitForSuccess() {
      const code = await running.exitCode;
      if (code !== 0) {
        throw createExitError(code);
      }
    },
  };
}
