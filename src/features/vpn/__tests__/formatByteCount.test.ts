import {formatByteCount} from '../formatByteCount';

it.each([
  [0, '0 KB'],
  [48_200, '48 KB'],
  [48_200_000, '48.2 MB'],
  [3_000_000_000, '3.0 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
