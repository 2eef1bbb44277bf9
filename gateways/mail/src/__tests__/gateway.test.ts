import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {connect} from 'node:net';
import {MAX_MESSAGE_BYTES} from '@porchlight/core/api/mailGateway';
import {createTransport} from 'nodemailer';
import {sendToGateway} from '../../../../dev/aliases/senders';
import {parseConfig} from '../config';
import {MAX_CONNECTIONS_PER_CLIENT} from '../connectionLimit';
import {startMailGateway} from '../gateway';

const ACCEPTED = {code: 250, text: 'Accepted'};
const MESSAGE = {from: 'orders@shop.example', to: 'one@alias.example', text: 'Hello'};

let gateway;

async function startGateway(handleMail, tls = null) {
  const options = {hostname: 'mx.alias.example', port: 0, listenAddress: '127.0.0.1'};
  gateway = await startMailGateway({...options, tls, handleMail});
  return gateway.port;
}

afterEach(() => gateway?.stop());

it('asks at RCPT and hands over the message in one transaction', async () => {
  const handleMail = jest.fn().mockResolvedValue(ACCEPTED);
  const raw = 'Subject: Hello\r\n\r\n.A line that starts with a dot\r\n';
  const envelope = {from: MESSAGE.from, to: MESSAGE.to};

  await sendToGateway({envelope, raw}, await startGateway(handleMail));

  const [[recipientEnvelope], [dataEnvelope, messageBytes]] = handleMail.mock.calls;
  expect(recipientEnvelope).toMatchObject({
    command: 'RCPT',
    client_ip: '127.0.0.1',
    sender: MESSAGE.from,
  });
  expect(dataEnvelope).toEqual({...recipientEnvelope, command: 'DATA'});
  expect(messageBytes.toString()).toBe(raw);
});

it('gives each transaction of a connection its own id', async () => {
  const handleMail = jest.fn().mockResolvedValue(ACCEPTED);
  const port = await startGateway(handleMail);
  const transport = createTransport({host: '127.0.0.1', port, pool: true, maxConnections: 1});

  await transport.sendMail(MESSAGE);
  await transport.sendMail(MESSAGE);
  transport.close();

  expect(new Set(handleMail.mock.calls.map(([envelope]) => envelope.transaction_id)).size).toBe(2);
});

it('defers a message while the functions are unreachable', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const port = await startGateway(() => Promise.reject(new Error('fetch failed')));

  expect(await sendToGateway(MESSAGE, port)).toMatch(/^451 4\.3\.0/);
  logError.mockRestore();
});

it('asks the client to send a second recipient separately', async () => {
  const port = await startGateway(async () => ACCEPTED);

  const result = await createTransport({host: '127.0.0.1', port}).sendMail({
    ...MESSAGE,
    cc: 'two@alias.example',
  });

  expect(result.accepted).toEqual([MESSAGE.to]);
  expect(result.rejectedErrors).toMatchObject([{responseCode: 452}]);
});

describe('a client at its connection limit', () => {
  let sockets;

  async function readGreeting() {
    const socket = connect({host: '127.0.0.1', port: gateway.port});
    sockets.push(socket);
    return String(await once(socket, 'data'));
  }

  beforeEach(async () => {
    sockets = [];
    await startGateway(async () => ACCEPTED);
    await Promise.all(Array.from({length: MAX_CONNECTIONS_PER_CLIENT}, () => readGreeting()));
  });

  afterEach(() => sockets.forEach(socket => socket.destroy()));

  it('is told to retry later', async () => {
    expect(await readGreeting()).toMatch(/^421 /);
  });

  it('is admitted again after it closes a connection', async () => {
    await once(sockets[0].end('QUIT\r\n'), 'close');

    expect(await readGreeting()).toMatch(/^220 /);
  });
});

it('refuses a message over the size limit without handing it over', async () => {
  const handleMail = jest.fn().mockResolvedValue(ACCEPTED);
  const raw = Buffer.alloc(MAX_MESSAGE_BYTES + 1000, `${'a'.repeat(900)}\r\n`);

  const reply = await sendToGateway(
    {envelope: {from: MESSAGE.from, to: MESSAGE.to}, raw},
    await startGateway(handleMail),
  );

  expect(reply).toMatch(/^552 /);
  expect(handleMail).toHaveBeenCalledTimes(1);
});

it('accepts mail over STARTTLS with its certificate', async () => {
  const args =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -subj /CN=mx.alias.example';
  const pem = execFileSync('openssl', args.split(' '), {stdio: 'pipe'});
  const port = await startGateway(async () => ACCEPTED, {key: pem, cert: pem});
  const tls = {ca: pem, servername: 'mx.alias.example'};

  const result = await createTransport({host: '127.0.0.1', port, requireTLS: true, tls}).sendMail(
    MESSAGE,
  );

  expect(result.accepted).toEqual([MESSAGE.to]);
});

it('refuses to send its secret over plain HTTP', () => {
  expect(() => parseConfig({FUNCTIONS_URL: 'http://functions.example'})).toThrow(
    /Expected an https URL/,
  );
});
