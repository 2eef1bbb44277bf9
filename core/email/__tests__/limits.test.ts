import {analyzeEmail} from '../analyzeEmail';
import {MAX_LINK_COUNT} from '../assessLinks';
import {
  MAX_EMAIL_BYTES,
  MAX_HEADER_BYTES,
  MAX_LINE_COUNT,
  MAX_NESTING_DEPTH,
  MAX_PART_COUNT,
} from '../parseEmail';
import {MAX_ELEMENT_DEPTH, MAX_HTML_LENGTH} from '../readHtml';

const HEADERS = 'From: Service <service@paypa1.com>\r\nSubject: Notice\r\n';
const HTML_HEADER = 'Content-Type: text/html\r\n\r\n';

function nestMultiparts(depth) {
  return Array.from(
    {length: depth},
    (_, level) => `Content-Type: multipart/mixed; boundary=b${level}x\r\n\r\n--b${level}x\r\n`,
  ).join('');
}

function analyzeWithHeaders(remainder) {
  return analyzeEmail(new TextEncoder().encode(HEADERS + remainder), {authservId: null});
}

describe('analyzeEmail limits', () => {
  it.each([
    ['size', () => `\r\n${'a'.repeat(MAX_EMAIL_BYTES)}`],
    ['line count', () => '\n'.repeat(MAX_LINE_COUNT)],
    ['header size', () => `X-Padding: ${'a'.repeat(MAX_HEADER_BYTES)}\r\n\r\n`],
    ['header count', () => 'X: a\r\n'.repeat(50_000)],
    ['nesting', () => nestMultiparts(MAX_NESTING_DEPTH + 1)],
    ['forward depth', () => 'Content-Type: message/rfc822\r\n\r\n'.repeat(10)],
    ['part count', () => nestMultiparts(1) + '\r\n--b0x\r\n'.repeat(MAX_PART_COUNT)],
    ['HTML size', () => HTML_HEADER + 'a'.repeat(MAX_HTML_LENGTH + 1)],
    ['HTML depth', () => HTML_HEADER + '<div>'.repeat(MAX_ELEMENT_DEPTH + 1)],
    [
      'link count',
      () => HTML_HEADER + '<a href="https://a.example">a</a>'.repeat(MAX_LINK_COUNT + 1),
    ],
  ])('judges the headers of a message past the %s limit', async (_, buildRemainder) => {
    expect(await analyzeWithHeaders(buildRemainder())).toMatchObject({
      subject: 'Notice',
      signals: expect.arrayContaining(['lookalike_domain']),
      isPartlyChecked: true,
    });
  });

  it('checks a message at the nesting limit completely', async () => {
    const verdict = await analyzeWithHeaders(nestMultiparts(MAX_NESTING_DEPTH));

    expect(verdict.isPartlyChecked).toBe(false);
  });
});
