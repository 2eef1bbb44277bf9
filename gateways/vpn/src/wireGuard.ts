import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

/** deploy/firewall.nft and the systemd unit name it too. */
const INTERFACE_NAME = 'wg0';
/** Keeps a command line far below the kernel's limit. */
const MAX_CHANGES_PER_COMMAND = 500;
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

async function runWg(args: string[]): Promise<string> {
  return (await promisify(execFile)('wg', args, {maxBuffer: MAX_OUTPUT_BYTES})).stdout;
}

/** Returns the `wg set` arguments of each peer that differs from the output of `wg show`. */
export function listPeerChanges(
  allowedIpsOutput: string,
  cidrsByPublicKey: ReadonlyMap<string, string[]>,
): string[][] {
  const currentCidrs = new Map(
    allowedIpsOutput
      .split('\n')
      .filter(Boolean)
      .map(line => line.split(/\s+/))
      .map(([publicKey = '', ...cidrs]) => [publicKey, cidrs.sort().join()]),
  );
  return [
    ...[...currentCidrs.keys()]
      .filter(publicKey => !cidrsByPublicKey.has(publicKey))
      .map(publicKey => ['peer', publicKey, 'remove']),
    ...[...cidrsByPublicKey]
      .filter(([publicKey, cidrs]) => currentCidrs.get(publicKey) !== cidrs.toSorted().join())
      .map(([publicKey, cidrs]) => ['peer', publicKey, 'allowed-ips', cidrs.join()]),
  ];
}

/** Compares with the interface's real state, and leaves the sessions of unchanged peers alone. */
export async function reconcilePeers(
  cidrsByPublicKey: ReadonlyMap<string, string[]>,
): Promise<void> {
  const output = await runWg(['show', INTERFACE_NAME, 'allowed-ips']);
  const changes = listPeerChanges(output, cidrsByPublicKey);
  while (changes.length > 0) {
    await runWg(['set', INTERFACE_NAME, ...changes.splice(0, MAX_CHANGES_PER_COMMAND).flat()]);
  }
}
