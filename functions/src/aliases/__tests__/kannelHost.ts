import {once} from 'node:events';
import {readFile, writeFile} from 'node:fs/promises';
import {connect, createServer} from 'node:net';
import path from 'node:path';
import {unescapeBuffer} from 'node:querystring';
import {createInterface} from 'node:readline';
import {waitUntil} from '../../../../dev/testing/waitUntil';

const CONFIG_PATH = path.resolve(__dirname, '../../../../gateways/sms/kannel.conf');
const FAKE_SMSC_PATH = '/usr/lib/kannel/test/fakesmsc';
const FAKE_SMSC_GROUP = '\ngroup = smsc\nsmsc = fake\nsmsc-id = carrier\nport = 10000\n';
const PORTS = {smsbox: 13001, sendsms: 13013};

const waitForPort = (machine, port) => waitUntil(() => machine.run(`ss -Hltn 'sport = :${port}'`));

/** Makes the namespace's sendsms port reachable from the test, through a Unix socket. */
async function publishSendsmsPort(machine) {
  const socketPath = path.join(machine.directory, 'sendsms');
  machine.start(['socat', `UNIX-LISTEN:${socketPath},fork`, `TCP:127.0.0.1:${PORTS.sendsms}`]);
  const server = createServer(client => client.pipe(connect(socketPath)).pipe(client)).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

/** Runs Debian's Kannel with the shipped configuration in `machine`, with fakesmsc as its carrier. */
export async function startKannel(machine, webhookPort, webhookSecret) {
  const config = (await readFile(CONFIG_PATH, 'utf8'))
    .replace('https://', 'http://')
    .replace('<SMS_WEBHOOK_SECRET>', webhookSecret)
    .replace('<webhook host and path>', `127.0.0.1:${webhookPort}/`)
    .replaceAll(/<\w+ password>/g, 'test');
  const configPath = path.join(machine.directory, 'kannel.conf');
  await writeFile(configPath, config + FAKE_SMSC_GROUP);
  await machine.bridge(
    `TCP-LISTEN:${webhookPort},bind=127.0.0.1,fork`,
    `TCP:127.0.0.1:${webhookPort}`,
  );
  const sendsmsPort = await publishSendsmsPort(machine);

  machine.start(['/usr/sbin/bearerbox', '-v', '4', configPath]);
  await waitForPort(machine, PORTS.smsbox);
  machine.start(['/usr/sbin/smsbox', '-v', '4', configPath]);
  await waitForPort(machine, PORTS.sendsms);

  const receivedLines = [];
  const pidPath = path.join(machine.directory, 'carrier.pid');

  function startCarrier(args) {
    const command = [FAKE_SMSC_PATH, '-H', '127.0.0.1', '-r', '10000', ...args];
    const carrier = machine.start(['sh', '-c', `echo $$ >${pidPath}; exec "$@"`, 'sh', ...command]);
    createInterface(carrier.stderr).on('line', line => {
      receivedLines.push(...(/Got message \d+: <(.*)>$/.exec(line)?.slice(1) ?? []));
    });
  }

  startCarrier([]);
  return {
    sendsmsUrl: `http://127.0.0.1:${sendsmsPort}/cgi-bin/sendsms?username=porchlight&password=test`,
    /** `line` is `<sender> <recipient> <type> <content>`. fakesmsc takes a long one only as an argument. */
    async sendFromCarrier(line) {
      await machine.run(`kill -KILL $(cat ${pidPath})`);
      startCarrier(['-m', '1', line]);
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
