import {decode, encode, RECURSION_DESIRED} from '@dnsquery/dns-packet';

export const UPSTREAM_ADDRESS = '192.0.2.80';

export function encodeQuery(name, type = 'A', fields = {}) {
  return encode({
    type: 'query',
    id: 7,
    flags: RECURSION_DESIRED,
    questions: [{name, type}],
    ...fields,
  });
}

/** Answers `query` with a CNAME record for each of `targets`, and then UPSTREAM_ADDRESS. */
export function encodeAnswer(query, {targets = [], ...fields} = {}) {
  const {id, questions} = decode(query);
  const names = [questions[0].name, ...targets];
  const answers = [
    ...targets.map((data, index) => ({type: 'CNAME', name: names[index], ttl: 60, data})),
    {type: 'A', name: names.at(-1), ttl: 60, data: UPSTREAM_ADDRESS},
  ];
  return encode({type: 'response', id, questions, answers, ...fields});
}
