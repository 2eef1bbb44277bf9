import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {createContext, runInContext} from 'node:vm';
import {DEV_PORTS} from '../../../dev/ports';
import {LISTED_EXAMPLE_DOMAINS, SAFE_EXAMPLE_DOMAIN} from '../../../dev/sample-data/exampleDomains';
import {BLOCKED_RESULT, runDig} from '../../../dev/testing/dig';
import {FUNCTIONS_URL} from '../../../dev/testing/functionConnection';
import {createNetworkNamespace} from '../../../dev/testing/networkNamespace';
import {createTestUser} from '../../../dev/testing/users';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {buildFilterBundle} from '../../../tools/build/filterBundle';
import {sendFetchRequest} from '../../blocklist/fetchHttpClient';
import {encodeAnswer, UPSTREAM_ADDRESS} from '../../dns/__tests__/dnsMessages';
import {HOUR_MS} from '../../time';
import {BLOCKLIST_FILE_NAME, CONFIG_FILE, EVENTS_FILE, readJsonFile, STATE_FILE, writeJsonFile} from '../tunnelFiles';
import {FILTER_MODE} from '../tunnelMode';

const AUTH_URL = `http://127.0.0.1:${DEV_PORTS.auth}`;
const ANSWERED_RESULT = {status: 'NOERROR', addresses: [UPSTREAM_ADDRESS]};
const [PHISHING_DOMAIN, SCAM_DOMAIN] = LISTED_EXAMPLE_DOMAINS.map(({domain}) => domain);

const files = new Map();
const store = {
  readFile: async name => files.get(name) ?? null,
  writeFile: async (name, bytes) => void files.set(name, bytes),
};
const timers = new Map();
const packetSocket = createSocket('udp4');
let phone;
let sendToBundle;
let config;
let revision = 0;

/** socat passes each IP packet of the device as one datagram. */
async function createTunDevice({ipv4Address, dnsAddress}) {
  await phone.bridge(
    `TUN:${ipv4Address}/32,tun-name=tun0,iff-no-pi,iff-up`,
    `UDP:127.0.0.1:${packetSocket.address().port}`,
    ',type=5', // SOCK_SEQPACKET, which keeps packet boundaries
  );
  await waitUntil(() => phone.run(`ip route add ${dnsAddress} dev tun0; echo added`).catch(() => null));
}

/** Plays the native host: the bundle gets no global but `sendToHost`. */
async function startBundle() {
  let tunPort;
  const handlers = {
    startTimer: ({id, delayMs}) => new Promise(resolve => timers.set(id, setTimeout(resolve, delayMs))),
    cancelTimer: ({timerId}) => clearTimeout(timers.get(timerId)),
    writePacket: (_command, packet) => packetSocket.send(packet, tunPort, '127.0.0.1'),
    queryDns: (_command, query) => ({bytes: encodeAnswer(query)}),
    readFile: async ({name}) => ({bytes: await store.readFile(name)}),
    writeFile: ({name}, bytes) => store.writeFile(name, bytes),
    setMode: ({mode}) => (mode.kind === 'filter' ? createTunDevice(mode) : undefined),
    async sendHttpRequest({request}) {
      const {status, body} = await sendFetchRequest(request);
      return {result: {status}, bytes: body};
    },
  };

  async function handleCommand(command, bytes) {
    const {result, error, bytes: replyBytes} = await Promise.resolve()
      .then(() => handlers[command.type]?.(command, bytes) ?? {})
      .then(reply => reply ?? {}, failure => ({error: String(failure)}));
    if (command.id) sendToBundle({type: 'reply', id: command.id, result, error}, replyBytes);
  }

  const context = createContext({
    sendToHost: (json, buffer) => void handleCommand(JSON.parse(json), buffer && new Uint8Array(buffer).slice()),
  });
  runInContext(await buildFilterBundle(), context);
  sendToBundle = (message, bytes) =>
    context.receiveFromHost(JSON.stringify(message), bytes ? Uint8Array.from(bytes).buffer : null);
  packetSocket.on('message', (packet, sender) => {
    tunPort = sender.port;
    sendToBundle({type: 'packet'}, packet);
  });
  sendToBundle({type: 'start', upstreamApi: 'message'});
  sendToBundle({type: 'network', network: {id: 'wifi', isPrivateDnsStrict: false, isLockdownEnabled: false}});
}

async function createConfig() {
  const {deviceId, customToken} = await createTestUser();
  const response = await fetch(`${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({token: customToken, returnSecureToken: true}),
  });
  const backend = {
    functions_url: FUNCTIONS_URL,
    token_url: `${AUTH_URL}/securetoken.googleapis.com/v1/token?key=emulator`,
    refresh_token: (await response.json()).refreshToken,
  };
  return {device_id: deviceId, safe_mode_on: true, adult_filter_on: false, overrides: [], vpn: null, backend};
}

function writeConfig(fields = {}) {
  return writeJsonFile(store, CONFIG_FILE, {revision: ++revision, config: {...config, ...fields}});
}

function waitForFiltering() {
  return waitUntil(async () => {
    const state = await readJsonFile(store, STATE_FILE);
    return state?.config_revision === revision && state.safe_mode.state === 'filtering';
  });
}

function dig(...args) {
  return runDig([`@${FILTER_MODE.dnsAddress}`, ...args], phone.commandPrefix);
}

beforeAll(async () => {
  phone = await createNetworkNamespace();
  await once(packetSocket.bind(0, '127.0.0.1'), 'listening');
  config = await createConfig();
  await writeConfig();
  await startBundle();
  await waitForFiltering();
  await waitUntil(() => files.has(BLOCKLIST_FILE_NAME));
});

afterAll(async () => {
  sendToBundle = () => {};
  timers.forEach(timer => clearTimeout(timer));
  packetSocket.close();
  await phone?.destroy();
});

describe.each(['+notcp', '+tcp'])('dig %s through a TUN device', transportOption => {
  it('is blocked for a listed domain', async () => {
    expect(await dig(transportOption, PHISHING_DOMAIN)).toEqual(BLOCKED_RESULT);
    expect(await waitUntil(() => readJsonFile(store, EVENTS_FILE))).toContainEqual(
      expect.objectContaining({domain: PHISHING_DOMAIN, category: 'phishing'}),
    );
  });

  it('is answered for an unlisted domain', async () => {
    expect(await dig(transportOption, SAFE_EXAMPLE_DOMAIN)).toEqual(ANSWERED_RESULT);
  });
});

it('answers dig for a blocked domain once it is overridden', async () => {
  expect(await dig(SCAM_DOMAIN)).toEqual(BLOCKED_RESULT);

  await writeConfig({overrides: [{domain: SCAM_DOMAIN, expires_at: Date.now() + HOUR_MS}]});
  sendToBundle({type: 'update'});
  await waitForFiltering();

  expect(await dig(SCAM_DOMAIN)).toEqual(ANSWERED_RESULT);
  expect(await dig(PHISHING_DOMAIN)).toEqual(BLOCKED_RESULT);
});
