import {answer as recordCodec, name as nameCodec, type Answer} from '@dnsquery/dns-packet';
import {concatBytes, createView} from '@noble/hashes/utils.js';

/**
 * Reads only the framing of a DNS message (RFC 1035, section 4). Record data stays opaque, so
 * upstream replies of any record type pass through unchanged.
 */
const HEADER_BYTES = 12;
const FLAGS_OFFSET = 2;
const QUESTION_COUNT_OFFSET = 4;
const ANSWER_COUNT_OFFSET = 6;
const AUTHORITY_COUNT_OFFSET = 8;
const ADDITIONAL_COUNT_OFFSET = 10;
const QUESTION_FIELDS_BYTES = 4;
const RECORD_FIELDS_BYTES = 10;

const RESPONSE_FLAG = 0x8000;
const OPCODE_MASK = 0x7800;
const TRUNCATED_FLAG = 0x0200;
const RECURSION_DESIRED_FLAG = 0x0100;
const RECURSION_AVAILABLE_FLAG = 0x0080;

export const DNS_PORT = 53;

const RECORD_TYPES = {cname: 5, opt: 41, svcb: 64, https: 65};
export const RESPONSE_CODES = {noError: 0, formErr: 1, servFail: 2, nxDomain: 3, notImp: 4};

const MIN_UDP_PAYLOAD_BYTES = 512;
/** Fits the minimum IPv6 MTU without fragmentation. */
const MAX_UDP_PAYLOAD_BYTES = 1232;

/** Clients cache a negative answer for this long, which is how late an override takes effect. */
const NEGATIVE_TTL_SECONDS = 1;
const NEGATIVE_SOA_RECORD = recordCodec.encode({
  type: 'SOA',
  name: '.',
  ttl: NEGATIVE_TTL_SECONDS,
  data: {mname: 'porchlight.invalid', rname: 'porchlight.invalid', minimum: NEGATIVE_TTL_SECONDS},
});

export interface DnsQuery {
  bytes: Uint8Array;
  /** In lowercase, without the trailing dot. */
  name: string;
  questionEnd: number;
  maxUdpPayloadBytes: number;
}

interface RecordFrame {
  type: number;
  recordClass: number;
  dataOffset: number;
  endOffset: number;
}

function readName(bytes: Uint8Array, offset: number): {name: string; endOffset: number} {
  const name = nameCodec.decode(bytes, offset).toLowerCase();
  // The library's types omit the documented `bytes`: the length that the last call consumed.
  const byteCount = (nameCodec as unknown as {decode: {bytes: number}}).decode.bytes;
  return {name, endOffset: offset + byteCount};
}

function readQuestion(bytes: Uint8Array): {name: string; questionEnd: number} {
  const questionCount = createView(bytes).getUint16(QUESTION_COUNT_OFFSET);
  if (questionCount !== 1) throw new RangeError(`Expected 1 question, read ${questionCount}`);
  const {name, endOffset} = readName(bytes, HEADER_BYTES);
  const questionEnd = endOffset + QUESTION_FIELDS_BYTES;
  if (questionEnd > bytes.length) throw new RangeError('The question ends after the message');
  return {name, questionEnd};
}

function readRecords(bytes: Uint8Array, startOffset: number, count: number): RecordFrame[] {
  const view = createView(bytes);
  const records: RecordFrame[] = [];
  for (let offset = startOffset; records.length < count;) {
    const fieldsOffset = readName(bytes, offset).endOffset;
    const dataOffset = fieldsOffset + RECORD_FIELDS_BYTES;
    offset = dataOffset + view.getUint16(dataOffset - 2);
    if (offset > bytes.length) throw new RangeError('A record ends after the message');
    const type = view.getUint16(fieldsOffset);
    const recordClass = view.getUint16(fieldsOffset + 2);
    records.push({type, recordClass, dataOffset, endOffset: offset});
  }
  return records;
}

function readAnswers(response: Uint8Array): RecordFrame[] {
  const answerCount = createView(response).getUint16(ANSWER_COUNT_OFFSET);
  return answerCount === 0
    ? []
    : readRecords(response, readQuestion(response).questionEnd, answerCount);
}

function readFlags(bytes: Uint8Array): number {
  return createView(bytes).getUint16(FLAGS_OFFSET);
}

export function hasQueryHeader(bytes: Uint8Array): boolean {
  return bytes.length >= HEADER_BYTES && (readFlags(bytes) & RESPONSE_FLAG) === 0;
}

export function hasStandardOpcode(bytes: Uint8Array): boolean {
  return (readFlags(bytes) & OPCODE_MASK) === 0;
}

export function readQuestionType({bytes, questionEnd}: DnsQuery): number {
  return createView(bytes).getUint16(questionEnd - QUESTION_FIELDS_BYTES);
}

export function isTruncated(response: Uint8Array): boolean {
  return (readFlags(response) & TRUNCATED_FLAG) !== 0;
}

/** Returns null if `bytes` is malformed. */
export function parseQuery(bytes: Uint8Array): DnsQuery | null {
  try {
    const view = createView(bytes);
    const {name, questionEnd} = readQuestion(bytes);
    const recordCount =
      view.getUint16(ANSWER_COUNT_OFFSET) +
      view.getUint16(AUTHORITY_COUNT_OFFSET) +
      view.getUint16(ADDITIONAL_COUNT_OFFSET);
    // The class field of an OPT record is the client's UDP payload size (RFC 6891).
    const payloadBytes = readRecords(bytes, questionEnd, recordCount).find(
      record => record.type === RECORD_TYPES.opt,
    )?.recordClass;
    const maxUdpPayloadBytes = Math.min(
      Math.max(payloadBytes ?? 0, MIN_UDP_PAYLOAD_BYTES),
      MAX_UDP_PAYLOAD_BYTES,
    );
    return {bytes, name, questionEnd, maxUdpPayloadBytes};
  } catch {
    return null;
  }
}

/** Returns the lowercase targets of the CNAME, SVCB and HTTPS answers. Throws if malformed. */
export function readAliasTargets(response: Uint8Array): string[] {
  return readAnswers(response)
    .flatMap(({type, dataOffset}) => {
      if (type === RECORD_TYPES.cname) return [dataOffset];
      // The target follows a 2-byte priority (RFC 9460).
      return type === RECORD_TYPES.svcb || type === RECORD_TYPES.https ? [dataOffset + 2] : [];
    })
    .map(offset => readName(response, offset).name)
    .filter(name => name !== '.');
}

/** Copies `message` up to `endOffset`, and declares no record after its question. */
function copyMessageStart(message: Uint8Array, endOffset: number, extraBytes = 0): Uint8Array {
  const copy = new Uint8Array(endOffset + extraBytes);
  copy.set(message.subarray(0, endOffset));
  copy.fill(
    0,
    endOffset > HEADER_BYTES ? ANSWER_COUNT_OFFSET : QUESTION_COUNT_OFFSET,
    HEADER_BYTES,
  );
  return copy;
}

function writeResponseFlags(response: Uint8Array, flags: number): Uint8Array {
  const echoedFlags = readFlags(response) & (OPCODE_MASK | RECURSION_DESIRED_FLAG);
  const responseFlags = echoedFlags | RESPONSE_FLAG | RECURSION_AVAILABLE_FLAG | flags;
  createView(response).setUint16(FLAGS_OFFSET, responseFlags);
  return response;
}

/** Answers a message whose question could not be read. */
export function createHeaderResponse(message: Uint8Array, responseCode: number): Uint8Array {
  return writeResponseFlags(copyMessageStart(message, HEADER_BYTES), responseCode);
}

export function createFailureResponse(query: DnsQuery): Uint8Array {
  const response = copyMessageStart(query.bytes, query.questionEnd);
  return writeResponseFlags(response, RESPONSE_CODES.servFail);
}

/** Returns NODATA for `noError`, or NXDOMAIN, with an SOA that sets the TTL (RFC 2308). */
export function createNegativeResponse(query: DnsQuery, responseCode: number): Uint8Array {
  const response = copyMessageStart(query.bytes, query.questionEnd, NEGATIVE_SOA_RECORD.length);
  response.set(NEGATIVE_SOA_RECORD, query.questionEnd);
  createView(response).setUint16(AUTHORITY_COUNT_OFFSET, 1);
  return writeResponseFlags(response, responseCode);
}

export function createAnswerResponse(query: DnsQuery, answers: readonly Answer[]): Uint8Array {
  const response = concatBytes(
    copyMessageStart(query.bytes, query.questionEnd),
    ...answers.map(answer => recordCodec.encode(answer)),
  );
  createView(response).setUint16(ANSWER_COUNT_OFFSET, answers.length);
  return writeResponseFlags(response, RESPONSE_CODES.noError);
}

/** Drops the optional sections of an oversized response, and sets TC only if that is not enough. */
export function fitUdpResponse(query: DnsQuery, response: Uint8Array): Uint8Array {
  if (response.length <= query.maxUdpPayloadBytes) return response;
  const answers = readAnswers(response);
  const answersEnd = answers[answers.length - 1]?.endOffset ?? query.questionEnd;
  if (answersEnd > query.maxUdpPayloadBytes) {
    return writeResponseFlags(copyMessageStart(query.bytes, query.questionEnd), TRUNCATED_FLAG);
  }
  const trimmed = copyMessageStart(response, answersEnd);
  createView(trimmed).setUint16(ANSWER_COUNT_OFFSET, answers.length);
  return trimmed;
}
