import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {DEV_PORTS} from '../../../dev/ports';
import {LISTED_EXAMPLE_DOMAINS, SAFE_EXAMPLE_DOMAIN} from '../../../dev/sample-data/exampleDomains';
import {BLOCKED_RESULT, runDig} from '../../../dev/testing/dig';
import {FUNCTIONS_URL} from '../../../dev/testing/functionConnection';
import {createNetworkNamespace} from '../../../dev/testing/networkNamespace';
import {createTestUser} from '../../../dev/testing/users';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {buildFilterBundle} from '../../../tools/build/filterBundle';
import {createUpstream} from '../../../tools/filter-host/dnsPackets';
import {startNodeEngine} from '../../../tools/filter-host/engine';
import {startNodeHost} from '../../../tools/filter-host/nodeHost';
import {sendFetchRequest} from '../../blocklist/fetchHttpClient';
import {HOUR_MS} from '../../time';
import {BLOCKLIST_FILE_NAME} from '../tunnelFiles';
import {FILTER_MODE} from '../tunnelMode';

const AUTH_URL = `http://127.0.0.1:${DEV_PORTS.auth}`;
const [PHISHING_DOMAIN, SCAM_DOMAIN] = LISTED_EXAMPLE_DOMAINS.map(({domain}) => domain);
const ANSWERED_RESULT = {status: 'NOERROR', addresses: ['192.0.2.0']};
/** Its answer fits neither one UDP message nor one TCP segment. */
const LARGE_DOMAIN = 'many-addresses.example';
const LARGE_ADDRESS_COUNT = 100;

const packetSocket = createSocket('udp4');
let phone;
let host;
let config;

function listAnswers(name) {
  const length = name === LARGE_DOMAIN ? LARGE_ADDRESS_COUNT : 1;
  return Array.from({length}, (_, index) => ({type: 'A', name, data: `192.0.2.${index}`}));
}

async function createConfig() {
  const {deviceId, customToken} = await createTestUser();
  const signInUrl = `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;
  const response = await fetch(signInUrl, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({token: customToken, returnSecureToken: true}),
  });
  const backend = {
    functions_url: FUNCTIONS_URL,
    token_url: `${AUTH_URL}/securetoken.googleapis.com/v1/token?key=emulator`,
    refresh_token: (await response.json()).refreshToken,
  };
  return {
    device_id: deviceId,
    safe_mode_on: true,
    adult_filter_on: false,
    overrides: [],
    vpn: null,
    backend,
  };
}

/** socat passes each IP packet of the device as one datagram. */
async function createTunDevice() {
  await once(packetSocket.bind(0, '127.0.0.1'), 'listening');
  await phone.bridgeSockets(
    `TUN:${FILTER_MODE.ipv4Address}/32,tun-name=tun0,iff-no-pi,iff-up`,
    `UDP:127.0.0.1:${packetSocket.address().port}`,
    ',type=5', // SOCK_SEQPACKET, which keeps packet boundaries
  );
  const routeScript = `ip route add ${FILTER_MODE.dnsAddress} dev tun0; echo added`;
  await waitUntil(() => phone.runScript(routeScript).catch(() => null));
}

function queryWithDig(...args) {
  return runDig([`@${FILTER_MODE.dnsAddress}`, ...args], phone.commandPrefix);
}

beforeAll(async () => {
  let tunPort;
  phone = await createNetworkNamespace();
  config = await createConfig();
  host = await startNodeHost({
    engine: await startNodeEngine(await buildFilterBundle()),
    config,
    blocklist: null,
    upstream: {queryDns: createUpstream(listAnswers)},
    sendHttpRequest: sendFetchRequest,
    onPacket: packet => packetSocket.send(packet, tunPort, '127.0.0.1'),
  });
  packetSocket.on('message', (packet, sender) => {
    tunPort = sender.port;
    host.sendPacket(packet);
  });
  await host.waitUntil(async files => (await files.readFile(BLOCKLIST_FILE_NAME)) !== null);
  await createTunDevice();
});

afterAll(async () => {
  host?.close();
  packetSocket.close();
  await phone?.destroy();
});

describe.each(['+notcp', '+tcp'])('dig %s through a TUN device', transportOption => {
  it('is blocked for a listed domain', async () => {
    expect(await queryWithDig(transportOption, PHISHING_DOMAIN)).toEqual(BLOCKED_RESULT);
    expect(await waitUntil(async () => (await host.readBlockEvents())[0])).toMatchObject({
      domain: PHISHING_DOMAIN,
      category: 'phishing',
    });
  });

  it('is answered for an unlisted domain', async () => {
    expect(await queryWithDig(transportOption, SAFE_EXAMPLE_DOMAIN)).toEqual(ANSWERED_RESULT);
  });

  it('gets the whole of a large answer', async () => {
    expect((await queryWithDig(transportOption, LARGE_DOMAIN)).addresses).toHaveLength(
      LARGE_ADDRESS_COUNT,
    );
  });
});

it('answers dig for a blocked domain once it is overridden', async () => {
  expect(await queryWithDig(SCAM_DOMAIN)).toEqual(BLOCKED_RESULT);

  await host.applyConfig({
    ...config,
    overrides: [{domain: SCAM_DOMAIN, expires_at: Date.now() + HOUR_MS}],
  });

  expect(await queryWithDig(SCAM_DOMAIN)).toEqual(ANSWERED_RESULT);
  expect(await queryWithDig(PHISHING_DOMAIN)).toEqual(BLOCKED_RESULT);
});

it('refuses DNS over TLS at once', async () => {
  const connection = phone.runScript(
    `socat -u TCP:${FILTER_MODE.dnsAddress}:853,connect-timeout=5 STDOUT`,
  );

  await expect(connection).rejects.toThrow('Connection refused');
});
