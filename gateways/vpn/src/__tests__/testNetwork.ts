import {execFileSync} from 'node:child_process';
import {copyFile, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {encodeAnswer} from '@porchlight/core/dns/__tests__/dnsMessages';
import {build} from 'esbuild';
import {DEV_PORTS} from '../../../../dev/ports';
import {FUNCTIONS_URL} from '../../../../dev/testing/functionConnection';
import {createNetworkNamespace} from '../../../../dev/testing/networkNamespace';
import {startDnsServer} from '../dnsServer';

export const GATEWAY_IP = '203.0.113.2';
export const WEBSITE_IP = '198.51.100.1';
export const PRIVATE_SERVER_IP = '10.9.0.1';
const DEPLOY_DIRECTORY = path.resolve(__dirname, '../../deploy');

/** Starts a TCP server that replies with its client's address. */
export function startEchoServer(namespace, port) {
  namespace.startProgram([
    'socat',
    `TCP-LISTEN:${port},fork,reuseaddr`,
    'SYSTEM:echo $SOCAT_PEERADDR',
  ]);
}

/**
 * Returns the address that an echo server saw, or null if the server is unreachable. Returns ''
 * if the route ends between the handshake and the reply, after the read timeout (`-T`).
 */
export function getVisibleIp(namespace, address, port = 8000) {
  return namespace
    .runScript(`socat -u -T 10 TCP:${address}:${port},connect-timeout=2 STDOUT`)
    .catch(() => null);
}

/** Returns a simulated internet with a website and a resolver. Nothing in it has another route. */
export async function createTestNetwork() {
  const router = await createNetworkNamespace();
  const namespaces = [router];
  const resolver = await startDnsServer({address: '127.0.0.1', port: 0}, () => ({
    resolveQuery: async query => encodeAnswer(query),
  }));
  await router.runScript(`
    sysctl -w net.ipv4.ip_forward=1
    ip address add ${WEBSITE_IP}/32 dev lo
    ip address add ${PRIVATE_SERVER_IP}/32 dev lo`);
  [25, 8000].forEach(port => startEchoServer(router, port));
  await router.bridgeSockets(
    `UDP-RECVFROM:53,bind=${WEBSITE_IP},fork`,
    `UDP:127.0.0.1:${resolver.port}`,
  );

  /** `address` is the second host of a /30, whose first is the router. */
  async function addMachine(address) {
    const machine = await createNetworkNamespace();
    const routerAddress = address.replace(/\d+$/, host => host - 1);
    const link = `link${namespaces.push(machine)}`;
    const peerArgs = ['peer', 'name', 'uplink', 'netns', `${machine.processId}`];
    execFileSync('ip', [
      'link',
      'add',
      link,
      'netns',
      `${router.processId}`,
      'type',
      'veth',
      ...peerArgs,
    ]);
    await router.runScript(
      `ip address add ${routerAddress}/30 dev ${link}; ip link set ${link} up`,
    );
    await machine.runScript(`
      ip address add ${address}/30 dev uplink
      ip link set uplink up
      ip route add default via ${routerAddress}`);
    return machine;
  }

  return {
    router,
    addMachine,
    async destroy() {
      resolver.close();
      await Promise.all(namespaces.map(namespace => namespace.destroy()));
    },
  };
}

export async function generateKeyPair(machine) {
  const privateKeyPath = path.join(machine.directory, 'private.key');
  const publicKey = await machine.runScript(
    `umask 077; wg genkey | tee ${privateKeyPath} | wg pubkey`,
  );
  return {privateKeyPath, publicKey};
}

async function startWireGuard(machine, config) {
  const configPath = path.join(machine.directory, 'wg0.conf');
  await writeFile(configPath, config, {mode: 0o600});
  // wireguard-go, the fallback without the kernel module, would keep the output pipes open.
  await machine.runScript(
    `wg-quick up ${configPath} >${configPath}.log 2>&1 || { cat ${configPath}.log >&2; false; }`,
  );
}

/** Installs the shipped configuration, firewall and bundle. Returns a getter of the gateway's log. */
export async function startGateway(machine, {privateKeyPath, token}) {
  await copyFile(
    path.join(DEPLOY_DIRECTORY, 'firewall.nft'),
    path.join(machine.directory, 'firewall.nft'),
  );
  const config = await readFile(path.join(DEPLOY_DIRECTORY, 'wg0.conf'), 'utf8');
  await startWireGuard(
    machine,
    config
      .replace('/opt/porchlight', machine.directory)
      .replace('/etc/wireguard/wg0.key', privateKeyPath),
  );
  const port = DEV_PORTS.functions;
  await machine.bridgeSockets(`TCP-LISTEN:${port},bind=127.0.0.1,fork`, `TCP:127.0.0.1:${port}`);

  const outfile = path.join(machine.directory, 'gateway.js');
  await build({
    entryPoints: [path.resolve(__dirname, '../main.ts')],
    bundle: true,
    platform: 'node',
    outfile,
  });
  const gateway = machine.startProgram([process.execPath, outfile], {
    FUNCTIONS_URL,
    GATEWAY_TOKEN: token,
    PUBLIC_IP: GATEWAY_IP,
    UPSTREAM_RESOLVER: WEBSITE_IP,
  });
  let log = '';
  [gateway.stdout, gateway.stderr].forEach(stream => stream.on('data', text => (log += text)));
  return () => log;
}

/** Configures a stock WireGuard client from the reply of `registerVpnPeer` alone. */
export function connectClient(machine, privateKeyPath, reply) {
  const lines = [
    '[Interface]',
    `Address = ${reply.addresses.join(', ')}`,
    `PostUp = wg set %i private-key ${privateKeyPath}`,
    '[Peer]',
    `PublicKey = ${reply.server_public_key}`,
    `Endpoint = ${reply.endpoint}`,
    'AllowedIPs = 0.0.0.0/0, ::/0',
  ];
  return startWireGuard(machine, lines.join('\n'));
}
