import {once} from 'node:events';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {connect, createServer} from 'node:net';
import path from 'node:path';
import {unescapeBuffer} from 'node:querystring';
import {createInterface} from 'node:readline';
import {waitUntil} from '../../../../dev/testing/waitUntil';

const CONFIG_PATH = path.resolve(__dirname, '../../../../gateways/sms/deploy/kannel.conf');
const FAKE_SMSC_PATH = '/usr/lib/kannel/test/fakesmsc';
const RELAY_PORT = 13014;
const CARRIER_PORT = 10000;
const FAKE_SMSC_GROUP = `\ngroup = smsc\nsmsc = fake\nsmsc-id = carrier\nport = ${CARRIER_PORT}\n`;
/** In starting order. */
const BOX_PORTS = {bearerbox: 13001, smsbox: 13013};

const findListener = (machine, port) => machine.runScript(`ss -Hltn 'sport = :${port}'`);

/** Makes the namespace's sendsms port reachable from the test, through a Unix socket. */
async function publishSendsmsPort(machine) {
  const socketPath = path.join(machine.directory, 'sendsms');
  machine.startProgram([
    'socat',
    `UNIX-LISTEN:${socketPath},fork`,
    `TCP:127.0.0.1:${BOX_PORTS.smsbox}`,
  ]);
  const server = createServer(client => client.pipe(connect(socketPath)).pipe(client)).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

/** Runs Debian's Kannel with the shipped configuration in `machine`, with fakesmsc as its carrier. */
export async function startKannel(machine, relayPort, webhookSecret) {
  const config = (await readFile(CONFIG_PATH, 'utf8'))
    .replace('<SMS_WEBHOOK_SECRET>', webhookSecret)
    .replaceAll('/var/spool/kannel', machine.directory)
    .replaceAll(/<\w+ password>/g, 'test');
  const configPath = path.join(machine.directory, 'kannel.conf');
  await Promise.all(['store', 'dlr'].map(name => mkdir(path.join(machine.directory, name))));
  await writeFile(configPath, config + FAKE_SMSC_GROUP);
  await machine.bridgeSockets(
    `TCP-LISTEN:${RELAY_PORT},bind=127.0.0.1,fork`,
    `TCP:127.0.0.1:${relayPort}`,
  );
  const sendsmsPort = await publishSendsmsPort(machine);

  const receivedLines = [];
  const getPidPath = name => path.join(machine.directory, `${name}.pid`);
  const startProgram = (name, command) =>
    machine.startProgram(['sh', '-c', `echo $$ >${getPidPath(name)}; exec "$@"`, 'sh', ...command]);
  const killProgram = name => machine.runScript(`kill -KILL $(cat ${getPidPath(name)})`);

  async function startBoxes() {
    for (const [name, port] of Object.entries(BOX_PORTS)) {
      startProgram(name, [`/usr/sbin/${name}`, '-v', '4', configPath]);
      await waitUntil(() => findListener(machine, port));
    }
  }

  function startCarrier(args = []) {
    const command = [FAKE_SMSC_PATH, '-H', '127.0.0.1', '-r', String(CARRIER_PORT), ...args];
    createInterface(startProgram('carrier', command).stderr).on('line', line => {
      receivedLines.push(...(/Got message \d+: <(.*)>$/.exec(line)?.slice(1) ?? []));
    });
  }

  await startBoxes();
  startCarrier();
  return {
    sendsmsUrl: `http://127.0.0.1:${sendsmsPort}/cgi-bin/sendsms?username=porchlight&password=test`,
    /** `line` is `<sender> <recipient> <type> <content>`. fakesmsc takes a long one only as an argument. */
    async sendFromCarrier(line) {
      await killProgram('carrier');
      startCarrier(['-m', '1', line]);
    },
    async disconnectCarrier() {
      await killProgram('carrier');
      await waitUntil(async () => !(await machine.runScript(`ss -Htn 'sport = :${CARRIER_PORT}'`)));
    },
    /** Kills Kannel as a power failure would, starts it again, and reconnects the carrier. */
    async crashAndRestart() {
      for (const [name, port] of Object.entries(BOX_PORTS).reverse()) {
        await killProgram(name);
        await waitUntil(async () => !(await findListener(machine, port)));
      }
      await startBoxes();
      startCarrier();
    },
    takeReceivedLines: count =>
      waitUntil(() => receivedLines.length >= count && receivedLines.splice(0)),
  };
}

export const encodeUcs2 = text =>
  Buffer.from(text, 'utf16le').swap16().toString('hex').replace(/../g, '%$&');

/** Joins the payloads, which fakesmsc prints last on each line, in the order of their headers. */
export const decodeSegments = lines =>
  Buffer.concat(
    lines
      .map(line => line.split(' '))
      .map(words => ({
        header: unescapeBuffer(words[3], true),
        payload: unescapeBuffer(words.at(-1), true),
      }))
      .sort((first, second) => first.header.at(-1) - second.header.at(-1))
      .map(({payload}) => payload),
  );
