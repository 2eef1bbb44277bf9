import {base64} from '@scure/base';
import fc from 'fast-check';
import {getRunParameters} from '../../../dev/testing/properties';
import {createTransferUri} from '../../../dev/sample-data/transferUri';
import {collectBatch, getMissingBatchIndexes, parseTransferUri} from '../import/googleTransfer';
import {ImportError} from '../import/importError';
import {createDraft, OTHER_SECRET} from './fixtures';

const URI_PREFIX = 'otpauth-migration://offline?data=';

function createBatch(options) {
  return parseTransferUri(createTransferUri([{}], {batchCount: 3, ...options}));
}

it('reads a payload that was written byte by byte from the schema', () => {
  const entry = '0a0a48656c6c6f21deadbeef' + '120853686f703a616e6e' + '1a0453686f70' + '3002';
  const data = Buffer.from(`0a1e${entry}`, 'hex').toString('base64');

  expect(parseTransferUri(URI_PREFIX + encodeURIComponent(data))).toMatchObject({
    batchCount: 1,
    entries: [{draft: createDraft()}],
  });
});

it('maps the algorithm and digit enums', () => {
  const {entries} = parseTransferUri(createTransferUri([{algorithm: 3, digits: 2}]));

  expect(entries[0].draft).toEqual(
    createDraft({secret_enc: OTHER_SECRET, algorithm: 'SHA512', digits: 8}),
  );
});

it.each([
  [{type: 1}, {kind: 'unsupported_type', value: 'HOTP'}],
  [{algorithm: 4}, {kind: 'unsupported_algorithm', value: 'MD5'}],
  [{algorithm: 9}, {kind: 'unsupported_algorithm', value: 'UNKNOWN'}],
  [{secret: new Uint8Array(5)}, {kind: 'invalid_secret'}],
])('skips the entry %j', (entry, reason) => {
  expect(parseTransferUri(createTransferUri([entry])).entries[0].reason).toEqual(reason);
});

it.each(['+', ' '])('reads %j in the data as a base64 plus', replacement => {
  const uri = createTransferUri([{secret: new Uint8Array(20).fill(0xfb)}]);

  expect(uri).toContain('%2B');
  expect(parseTransferUri(uri.replaceAll('%2B', replacement))).toEqual(parseTransferUri(uri));
});

it('reads a negative export id', () => {
  expect(createBatch({exportId: -1234567}).exportId).toBe(-1234567);
});

it.each([
  ['no data', URI_PREFIX],
  ['invalid base64', `${URI_PREFIX}!!!`],
  ['a truncated secret', createTransferUri([{}]).slice(0, URI_PREFIX.length + 24)],
  ['an index past the count', createTransferUri([{}], {batchCount: 2, batchIndex: 2})],
  ['a huge count', createTransferUri([{}], {batchCount: 2 ** 30})],
])('rejects a code with %s', (_, uri) => {
  expect(() => parseTransferUri(uri)).toThrow(ImportError);
});

it('throws only ImportError for arbitrary bytes', () => {
  const property = fc.property(fc.uint8Array({maxLength: 60, size: 'max'}), bytes => {
    try {
      parseTransferUri(URI_PREFIX + base64.encode(bytes));
    } catch (error) {
      expect(error).toBeInstanceOf(ImportError);
    }
  });

  fc.assert(property, getRunParameters(2000));
});

it('collects batches in any order and counts a repeated one once', () => {
  const batches = [2, 0, 2].map(batchIndex => createBatch({batchIndex})).reduce(collectBatch, []);

  expect(batches.map(batch => batch.batchIndex)).toEqual([0, 2]);
  expect(getMissingBatchIndexes(batches)).toEqual([1]);
});

it('starts again when a batch belongs to another export', () => {
  const otherBatch = createBatch({batchIndex: 1, exportId: 8});

  expect(collectBatch([createBatch({batchIndex: 0})], otherBatch)).toEqual([otherBatch]);
});
