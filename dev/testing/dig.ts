import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

export interface DigResult {
  /** Such as `NOERROR`, or `TIMEOUT` without a reply. */
  status: string;
  addresses: string[];
}

/** The filter's answer for a blocked name. */
export const BLOCKED_RESULT: DigResult = {status: 'NOERROR', addresses: []};

const NO_REPLY_EXIT_CODE = 9;

/** Runs the real `dig`. `commandPrefix` can place it in a network namespace. */
export async function runDig(args: string[], commandPrefix: string[] = []): Promise<DigResult> {
  const [program = '', ...programArgs] = [...commandPrefix, 'dig', '-r', '+tries=1', ...args];
  try {
    const {stdout} = await promisify(execFile)(program, programArgs);
    return {
      status: /status: (\w+)/.exec(stdout)?.[1] ?? stdout,
      addresses: stdout.match(/(?<=\sIN\s+A\s+)[\d.]+$/gm) ?? [],
    };
  } catch (error) {
    if ((error as {code?: unknown}).code !== NO_REPLY_EXIT_CODE) throw error;
    return {status: 'TIMEOUT', addresses: []};
  }
}
