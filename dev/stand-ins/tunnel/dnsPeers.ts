import {decode, encode, RECURSION_DESIRED} from '@dnsquery/dns-packet';

/** A documentation address (RFC 5737), at which every simulated website lives. */
const WEBSITE_ADDRESS = '192.0.2.80';

export function createAddressQuery(host: string): Uint8Array {
  const id = Math.floor(Math.random() * 0x10000);
  return encode({
    type: 'query',
    id,
    flags: RECURSION_DESIRED,
    questions: [{type: 'A', name: host}],
  });
}

export function hasAddress(response: Uint8Array): boolean {
  return (decode(response).answers ?? []).length > 0;
}

/** The simulated network's resolver. It knows every name, and contacts no real host. */
export function answerQuery(query: Uint8Array): Uint8Array {
  const {id, questions = []} = decode(query);
  const answers = questions.map(({name}) => ({
    type: 'A' as const,
    name,
    ttl: 60,
    data: WEBSITE_ADDRESS,
  }));
  return encode({type: 'response', id, questions, answers});
}
