import {
  decode,
  encode,
  RECURSION_DESIRED,
  type Answer,
  type Packet,
  type RecordType,
} from '@dnsquery/dns-packet';
import {encodePacket, type Flow} from '@porchlight/core/filter-host/ipPacket';

/** From the TUN device's address to its resolver's. */
export const CLIENT_FLOW: Flow = {
  sourceAddress: 0xc6336401,
  sourcePort: 40000,
  destinationAddress: 0xc6336435,
  destinationPort: 53,
};

export function encodeQuery(name: string, type: RecordType = 'A'): Uint8Array {
  return encode({type: 'query', id: 7, flags: RECURSION_DESIRED, questions: [{name, type}]});
}

export function encodeQueryPacket(name: string, type: RecordType = 'A'): Uint8Array {
  return encodePacket({protocol: 'udp', flow: CLIENT_FLOW, payload: encodeQuery(name, type)});
}

/** Returns an upstream resolver that answers each name with `listAnswers`. */
export function createUpstream(
  listAnswers: (name: string) => Answer[],
): (query: Uint8Array) => Promise<Uint8Array> {
  return query => {
    const {id, questions = []} = decode(query);
    const response: Packet = {
      type: 'response',
      id,
      questions,
      answers: questions.flatMap(({name}) => listAnswers(name)),
    };
    return Promise.resolve(encode(response));
  };
}
