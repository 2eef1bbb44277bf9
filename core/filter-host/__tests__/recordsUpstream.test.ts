import {decode} from '@dnsquery/dns-packet';
import {encodeQuery} from '../../../tools/filter-host/dnsPackets';
import {resolveFromRecords} from '../recordsUpstream';

it('asks for the absolute name and the numeric type', async () => {
  const queryRecords = jest.fn(async () => []);

  await resolveFromRecords(encodeQuery('Shop.test', 'AAAA'), queryRecords);

  expect(queryRecords).toHaveBeenCalledWith('shop.test.', 28);
});

it('builds a response from a CNAME chain', async () => {
  const records = [
    {
      name: 'shop.test.',
      type: 5,
      ttl: 300,
      data: Buffer.from('\x03cdn\x04test\x00').toString('base64'),
    },
    {name: 'cdn.test.', type: 1, ttl: 20, data: Buffer.from([192, 0, 2, 7]).toString('base64')},
  ];

  const response = await resolveFromRecords(encodeQuery('shop.test'), async () => records);

  expect(decode(response)).toMatchObject({
    id: 7,
    type: 'response',
    answers: [
      {name: 'shop.test', type: 'CNAME', ttl: 300, data: 'cdn.test'},
      {name: 'cdn.test', type: 'A', ttl: 20, data: '192.0.2.7'},
    ],
    authorities: [],
  });
});

it('answers NODATA when there is no record', async () => {
  const response = await resolveFromRecords(encodeQuery('shop.test'), async () => []);

  expect(decode(response)).toMatchObject({
    rcode: 'NOERROR',
    answers: [],
    authorities: [{type: 'SOA'}],
  });
});
