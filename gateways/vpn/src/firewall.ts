import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

/** It is installed beside the bundle. */
const RULES_PATH = path.join(__dirname, 'firewall.nft');

function runNft(args: string[]): Promise<unknown> {
  return promisify(execFile)('nft', args);
}

/** Reloading Debian's nftables service flushes every table, which would leave the peers unconfined. */
export async function restoreFirewallIfMissing(): Promise<void> {
  try {
    await runNft(['list', 'chain', 'inet', 'porchlight', 'from_peer']);
  } catch {
    await runNft(['-f', RULES_PATH]);
    console.error('firewall_restored');
  }
}
