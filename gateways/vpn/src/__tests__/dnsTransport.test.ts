import {connect} from 'node:net';
import {encodeAnswer, encodeQuery} from '@porchlight/core/dns/__tests__/dnsMessages';
import fc from 'fast-check';
import {getRunParameters} from '../../../../dev/testing/properties';
import {startDnsServer} from '../dnsServer';
import {frameMessage, readMessages} from '../dnsStream';
import {queryResolver} from '../upstream';

const QUERY = encodeQuery('site.test');

async function collectMessages(stream) {
  const messages = [];
  for await (const message of readMessages(stream)) messages.push(Uint8Array.from(message));
  return messages;
}

it('reads the same messages however a TCP stream is split', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.uint8Array()),
      fc.integer({min: 1, max: 20}),
      async (messages, size) => {
        const bytes = Buffer.concat(messages.map(frameMessage));
        const chunks = Array.from({length: Math.ceil(bytes.length / size)}, (_, index) =>
          bytes.subarray(index * size, (index + 1) * size),
        );

        expect(await collectMessages(chunks)).toEqual(messages);
      },
    ),
    getRunParameters(),
  );
});

describe('the DNS server', () => {
  let server;
  let address;

  beforeAll(async () => {
    server = await startDnsServer({address: '127.0.0.1', port: 0}, () => ({
      resolveQuery: async query => (query.length < 12 ? null : encodeAnswer(query)),
    }));
    address = {address: '127.0.0.1', port: server.port};
  });

  afterAll(() => server.close());

  it.each(['udp', 'tcp'])('answers over %s', async transport => {
    expect(Uint8Array.from(await queryResolver(address, QUERY, transport))).toEqual(
      encodeAnswer(QUERY),
    );
  });

  it('answers every query of a client that has finished sending', async () => {
    const socket = connect(address.port, address.address);

    socket.end(Buffer.concat([QUERY, QUERY].map(frameMessage)));

    expect(await collectMessages(socket)).toHaveLength(2);
  });

  it('closes a TCP connection that sends no query', async () => {
    await expect(queryResolver(address, Uint8Array.of(1), 'tcp')).rejects.toThrow(
      'without a reply',
    );
  });
});
