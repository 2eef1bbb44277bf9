import {execFile, spawn, type ChildProcess} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {waitUntil} from './waitUntil';

/** A machine for system tests, with its own network, processes and /run. It needs root. */
export interface NetworkNamespace {
  processId: number;
  /** A temporary directory that both the test and the namespace see. */
  directory: string;
  commandPrefix: string[];
  /** Runs a shell script to its end, and returns its output. Rejects if a command fails. */
  runScript(script: string): Promise<string>;
  /** Starts a program that runs until `destroy`. */
  startProgram(command: string[], environment?: Record<string, string>): ChildProcess;
  /** Joins a socat address inside to one in the test's own namespace, through a Unix socket. */
  bridgeSockets(
    insideAddress: string,
    outsideAddress: string,
    socketOptions?: string,
  ): Promise<void>;
  destroy(): Promise<void>;
}

/** `cat` is process 1, so closing its input ends everything inside, also if the test crashes. */
const INIT_SCRIPT = 'mount -t tmpfs tmpfs /run && ip link set lo up && echo ready && exec cat';

export async function createNetworkNamespace(): Promise<NetworkNamespace> {
  const isolation = ['--net', '--pid', '--fork', '--kill-child', '--mount-proc'];
  const init = spawn('unshare', [...isolation, 'sh', '-c', INIT_SCRIPT], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(init, 'exit');
  await Promise.race([once(init.stdout, 'data'), exit]);
  if (init.pid === undefined || init.exitCode !== null) {
    throw new Error('Could not create a network namespace: the system tests need root');
  }
  const directory = await mkdtemp(path.join(tmpdir(), 'porchlight-'));
  const nsenterArgs = [
    `--target=${init.pid}`,
    '--net',
    '--mount',
    `--pid=/proc/${init.pid}/ns/pid_for_children`,
  ];
  const outsideProcesses: ChildProcess[] = [];

  function startProgram(command: string[], environment: Record<string, string> = {}): ChildProcess {
    return spawn('nsenter', [...nsenterArgs, ...command], {env: {...process.env, ...environment}});
  }

  return {
    processId: init.pid,
    directory,
    commandPrefix: ['nsenter', ...nsenterArgs],
    runScript: async script =>
      (await promisify(execFile)('nsenter', [...nsenterArgs, 'sh', '-ec', script])).stdout.trim(),
    startProgram,
    async bridgeSockets(insideAddress, outsideAddress, socketOptions = '') {
      const socketPath = path.join(directory, randomUUID().slice(0, 8));
      const listenAddress = `UNIX-LISTEN:${socketPath},fork${socketOptions}`;
      outsideProcesses.push(spawn('socat', [listenAddress, outsideAddress], {stdio: 'ignore'}));
      await waitUntil(() => existsSync(socketPath));
      startProgram(['socat', insideAddress, `UNIX-CONNECT:${socketPath}${socketOptions}`]);
    },
    async destroy() {
      init.stdin.end();
      outsideProcesses.forEach(child => child.kill());
      await exit;
      await rm(directory, {recursive: true});
    },
  };
}
