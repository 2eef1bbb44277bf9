import {name as nameCodec} from '@dnsquery/dns-packet';
import {concatBytes} from '@noble/hashes/utils.js';
import {base64} from '@scure/base';
import {createView} from '../blocklist/container';
import {createNegativeResponse, parseQuery, RESPONSE_CODES} from '../dns/dnsMessage';
import type {DnsRecord} from './hostProtocol';

const ANSWER_COUNT_OFFSET = 6;
const AUTHORITY_COUNT_OFFSET = 8;
const QUESTION_FIELDS_BYTES = 4;
const RECORD_FIELDS_BYTES = 10;
const INTERNET_CLASS = 1;

function encodeRecord(record: DnsRecord): Uint8Array {
  const name = nameCodec.encode(record.name);
  const data = base64.decode(record.data);
  const bytes = new Uint8Array(name.length + RECORD_FIELDS_BYTES + data.length);
  const view = createView(bytes);
  bytes.set(name);
  view.setUint16(name.length, record.type);
  view.setUint16(name.length + 2, INTERNET_CLASS);
  view.setUint32(name.length + 4, record.ttl);
  view.setUint16(name.length + 8, data.length);
  bytes.set(data, name.length + RECORD_FIELDS_BYTES);
  return bytes;
}

/**
 * Answers a DNS message through a resolver API that returns records, as the one of iOS does. That
 * API does not tell NXDOMAIN from NODATA, so both become NODATA.
 */
export async function resolveFromRecords(
  message: Uint8Array,
  queryRecords: (name: string, recordType: number) => Promise<DnsRecord[]>,
): Promise<Uint8Array> {
  const query = parseQuery(message);
  if (query === null) throw new RangeError('message is not a DNS query');
  const recordType = createView(message).getUint16(query.questionEnd - QUESTION_FIELDS_BYTES);
  // The final dot keeps the resolver from appending search domains.
  const records = await queryRecords(query.name === '.' ? '.' : `${query.name}.`, recordType);
  const emptyResponse = createNegativeResponse(query, RESPONSE_CODES.noError);
  if (records.length === 0) return emptyResponse;

  const headerAndQuestion = emptyResponse.subarray(0, query.questionEnd);
  const response = concatBytes(headerAndQuestion, ...records.map(encodeRecord));
  createView(response).setUint16(ANSWER_COUNT_OFFSET, records.length);
  createView(response).setUint16(AUTHORITY_COUNT_OFFSET, 0);
  return response;
}
