import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {runInNewContext} from 'node:vm';
import {parseEmail as parseEmailOnNode} from '@porchlight/core/email/parseEmail';
import {buildSync} from 'esbuild';

/** Optional: a directory of further .eml files to decode. */
const SAMPLES_DIRECTORY = process.env.MIME_SAMPLES_DIRECTORY;

/** Expo's decoder. */
class Utf8OnlyTextDecoder extends TextDecoder {
  constructor(label = 'utf-8', options = undefined) {
    if (!/^utf-?8$/i.test(label)) {
      throw new RangeError(`Unknown encoding: ${label}`);
    }
    super(label, options);
  }
}

/** React Native's Blob. */
class TextOnlyBlob {
  constructor(parts = []) {
    if (parts.some(part => typeof part !== 'string')) {
      throw new Error("Creating blobs from 'ArrayBuffer' and 'ArrayBufferView' are not supported");
    }
  }
}

/** Runs the parser, resolved as Metro resolves it, in a context without Node's globals. */
function loadPhoneParser() {
  const {outputFiles} = buildSync({
    stdin: {
      contents: `import '../installTextDecoder'; export * from '@porchlight/core/email/parseEmail';`,
      resolveDir: __dirname,
    },
    bundle: true,
    write: false,
    platform: 'neutral',
    format: 'iife',
    globalName: 'parser',
    conditions: ['react-native'],
    mainFields: ['react-native', 'main'],
  });
  const globals = {Blob: TextOnlyBlob, TextDecoder: Utf8OnlyTextDecoder, TextEncoder};
  return runInNewContext(`${outputFiles[0].text}; parser.parseEmail`, globals);
}

describe("mail decoding with the phone's Blob and TextDecoder", () => {
  const parseEmail = loadPhoneParser();

  it.each([
    ['utf-8', '4772c3bcc39f65', 'Grüße'],
    ['iso-8859-1', '4772fcdf65', 'Grüße'],
    ['windows-1252', '80359394', '€5“”'],
    ['koi8-r', 'd0d2c9d7c5d4', 'привет'],
    ['shift_jis', '93fa967b', '日本'],
    ['iso-2022-jp', '1b2442467c4b5c1b2842', '日本'],
    ['ks_c_5601-1987', 'c7d1b1b9', '한국'],
    ['utf-16', 'feff00480069', 'Hi'],
    ['utf-7', '46722b4150592d7363686520312b2d31', 'Frösche 1+1'],
  ])('decodes a subject and a body in %s', async (charset, hex, expected) => {
    const base64 = Buffer.from(hex, 'hex').toString('base64');
    const message = `Subject: =?${charset}?B?${base64}?=\r\nContent-Type: text/plain; charset=${charset}\r\nContent-Transfer-Encoding: base64\r\n\r\n${base64}`;

    expect(await parseEmail(Buffer.from(message))).toMatchObject({
      subject: expected,
      text: expected,
    });
  });

  it.each([
    ['8bit', 'a=b'],
    ['quoted-printable', 'a=3Db'],
  ])('decodes a body in the %s transfer encoding', async (encoding, body) => {
    const email = await parseEmail(
      Buffer.from(`Content-Transfer-Encoding: ${encoding}\r\n\r\n${body}`),
    );

    expect(email.text.trim()).toBe('a=b');
  });

  it('decodes a file name whose charset is on a later RFC 2231 section', async () => {
    const message = `Content-Type: image/gif; name*0="a "; name*1*=utf-8''%e2%98%95.gif\r\n\r\nx`;

    expect((await parseEmail(Buffer.from(message))).attachments[0].fileName).toBe('a ☕.gif');
  });

  const sampleNames = SAMPLES_DIRECTORY ? readdirSync(SAMPLES_DIRECTORY) : [];
  for (const fileName of sampleNames.filter(name => name.endsWith('.eml'))) {
    it(`decodes ${fileName} as Node does`, async () => {
      const rawMessage = readFileSync(join(SAMPLES_DIRECTORY, fileName));

      const decoded = JSON.stringify(await parseEmail(rawMessage));

      expect(decoded).toBe(JSON.stringify(await parseEmailOnNode(rawMessage)));
    });
  }
});
