import {createView} from '@noble/hashes/utils.js';
import fc from 'fast-check';
import {catchParseError, corruptBytes, getRunParameters} from '../../../dev/testing/properties';
import {openBlocklist} from '../blocklist';
import {buildCloudIndex, openCloudIndex} from '../cloudIndex';
import {BlocklistFormatError, HEADER_BYTES, writeHeader} from '../container';
import {applyDelta, createDelta} from '../delta';
import {BUILT_AT, createTestCatalog, createTestList} from './createTestList';

const ENTRIES = {scam: ['a.test', 'c.test', 'd.test/path'], adult: ['e.test']};
const base = createTestList({scam: ['a.test', 'b.test']});
const target = createTestList(ENTRIES, {builtAt: BUILT_AT + 1});
const delta = createDelta(base, target);

it.each([
  ['a list', target.bytes, openBlocklist],
  ['a delta', delta, bytes => applyDelta(base, bytes)],
  ['a cloud index', buildCloudIndex(createTestCatalog(ENTRIES), base), openCloudIndex],
])('accepts %s only while every byte is intact', (_name, original, open) => {
  const property = fc.property(corruptBytes(original), bytes => {
    const isAccepted = catchParseError(BlocklistFormatError, () => open(bytes)) !== null;

    expect(isAccepted).toBe(Buffer.from(bytes).equals(original));
  });

  fc.assert(property, getRunParameters(300));
});

it('yields its target or nothing from a wrong delta with a valid checksum', () => {
  const header = {recordCount: createView(delta).getUint32(12), builtAt: target.builtAt};
  const property = fc.property(corruptBytes(delta.subarray(HEADER_BYTES)), body => {
    const bytes = Uint8Array.of(...new Uint8Array(HEADER_BYTES), ...body);
    writeHeader(bytes, 'delta', header);

    const list = catchParseError(BlocklistFormatError, () => applyDelta(base, bytes));

    expect([undefined, target.id]).toContain(list?.id);
  });

  fc.assert(property, getRunParameters(300));
});
