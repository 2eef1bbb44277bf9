import type {Answer} from '@dnsquery/dns-packet';
import {base64} from '@scure/base';
import {
  createAnswerResponse,
  createNegativeResponse,
  parseQuery,
  readQuestionType,
  RESPONSE_CODES,
} from '../dns/dnsMessage';
import type {DnsRecord} from './hostProtocol';

/** The library copies the data of an `UNKNOWN_<number>` type unchanged. Its types omit these. */
function toAnswer({name, type, ttl, data}: DnsRecord): Answer {
  return {name, type: `UNKNOWN_${type}`, ttl, data: base64.decode(data)} as unknown as Answer;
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
  // The final dot keeps the resolver from appending search domains.
  const absoluteName = query.name === '.' ? '.' : `${query.name}.`;
  const records = await queryRecords(absoluteName, readQuestionType(query));
  return records.length === 0
    ? createNegativeResponse(query, RESPONSE_CODES.noError)
    : createAnswerResponse(query, records.map(toAnswer));
}
