import {MAX_IMPORT_BYTES, parseImportFile} from '../import/importFile';
import {planImport} from '../import/importPlan';
import {createDraft, encodeText, OTHER_SECRET, SECRET} from './fixtures';

const SETTINGS = {digits: 8, period: 60};
const URI = `otpauth://totp/Shop:ann?secret=${SECRET}&algorithm=SHA256&digits=8&period=60`;

function createAegisExport(entries) {
  return JSON.stringify({version: 1, header: {slots: null}, db: {entries}}, null, 2);
}

const EXPORTS = {
  aegis: createAegisExport([
    {
      type: 'totp',
      issuer: 'Shop',
      name: 'ann',
      info: {secret: SECRET, algo: 'SHA256', ...SETTINGS},
    },
    {type: 'steam', issuer: 'Games', name: 'ann', info: {secret: SECRET, digits: 5}},
  ]),
  '2fas': JSON.stringify(
    {
      schemaVersion: 4,
      services: [
        {name: 'Shop', secret: SECRET, otp: {account: 'ann', algorithm: 'SHA256', ...SETTINGS}},
        {name: 'Games', secret: SECRET, otp: {account: 'ann', tokenType: 'STEAM'}},
      ],
    },
    null,
    2,
  ),
  uri_list: `${URI}\notpauth://steam/Games:ann?secret=${SECRET}&digits=5\n`,
};

function parseText(text) {
  return parseImportFile(encodeText(text));
}

describe.each(Object.entries(EXPORTS))('an export from %s', (source, text) => {
  it.each([
    ['as written', text],
    ['with a BOM', `\uFEFF${text}`],
    ['with CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['with blank lines', `\n \n${text.replaceAll('\n', '\n\n')}\n\t\n`],
  ])('is read %s', (_, variant) => {
    expect(parseText(variant)).toEqual({
      source,
      entries: [
        {status: 'valid', draft: createDraft({algorithm: 'SHA256', ...SETTINGS})},
        {
          status: 'skipped',
          name: {issuer: 'Games', account: 'ann'},
          reason: {kind: 'unsupported_type', value: 'STEAM'},
        },
      ],
    });
  });
});

it('applies the defaults to a 2FAS entry without settings', () => {
  const {entries} = parseText(JSON.stringify({services: [{name: 'Shop', secret: SECRET}]}));

  expect(entries[0].draft).toEqual(createDraft({account: ''}));
});

it("skips an account in Ente's trash", () => {
  const {entries} = parseText(`${URI}&codeDisplay=${encodeURIComponent('{"trashed":true}')}`);

  expect(entries[0].reason).toEqual({kind: 'trashed'});
});

it.each([
  ['Line 3', `${URI}\n\n${SECRET}`],
  ['Entry 2', createAegisExport([JSON.parse(EXPORTS.aegis).db.entries[0], 42])],
])('reports a malformed entry as %j and keeps the others', (position, text) => {
  expect(parseText(text).entries).toMatchObject([
    {status: 'valid'},
    {name: {issuer: position, account: ''}, reason: {kind: 'malformed'}},
  ]);
});

it.each([
  ['encrypted_export', encodeText('{"header":{"slots":[{}]},"db":"AAAA"}')],
  ['encrypted_export', encodeText('{"services":[],"servicesEncrypted":"AAAA"}')],
  ['encrypted_export', encodeText('{"kdfParams":{},"encryptedData":"AAAA"}')],
  ['damaged', encodeText(EXPORTS.aegis.slice(0, -20))],
  ['unrecognized', encodeText('{"name":"ann"}')],
  ['unrecognized', encodeText('Shopping list')],
  ['empty', encodeText(' \n')],
  ['empty', encodeText(createAegisExport([]))],
  ['not_utf8', Buffer.from(`\uFEFF${URI}`, 'utf16le')],
  ['too_large', new Uint8Array(MAX_IMPORT_BYTES + 1)],
  ['too_many_accounts', encodeText(`${URI}\n`.repeat(5001))],
  ['too_many_accounts', encodeText(createAegisExport(Array(5001).fill(0)))],
])('rejects a file as %s (case %#)', (reason, bytes) => {
  expect(() => parseImportFile(bytes)).toThrow(expect.objectContaining({reason}));
});

describe('planImport', () => {
  const createEntry = overrides => ({status: 'valid', draft: createDraft(overrides)});

  it('skips an account that is saved under another name', () => {
    const plan = planImport([createDraft({issuer: 'Renamed'})], [createEntry()]);

    expect(plan).toMatchObject({additions: [], skipped: [{reason: {kind: 'duplicate'}}]});
  });

  it('adds an account that the file repeats only once', () => {
    expect(planImport([], [createEntry(), createEntry()]).additions).toHaveLength(1);
  });

  it('keeps and flags an account with a saved name but another secret', () => {
    const entry = createEntry({secret_enc: OTHER_SECRET});

    expect(planImport([createDraft()], [entry]).additions).toEqual([
      {draft: entry.draft, hasDuplicateName: true},
    ]);
  });
});
