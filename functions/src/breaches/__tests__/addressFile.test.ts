import fc from 'fast-check';
import {getRunParameters} from '../../../../dev/testing/properties';
import {readAddresses} from '../addressFile';
import {parseBreachMetadata} from '../breachMetadata';

async function collectAddresses(chunks) {
  const addresses = [];
  for await (const address of readAddresses(chunks)) {
    addresses.push(address);
  }
  return addresses;
}

const EXPECTED = ['ann@mail.test', "o'neil@mail.test"];

describe('readAddresses', () => {
  it.each([
    ['one address a line', "ann@mail.test\no'neil@mail.test\n"],
    ['a BOM and CRLF', "\uFEFFann@mail.test\r\no'neil@mail.test\r\n"],
    ['CR line ends', "ann@mail.test\ro'neil@mail.test"],
    ['a title, a header and blank lines', "Leak 2026\n\nEmail\nann@mail.test\n\no'neil@mail.test"],
    ['capitals and spaces', "  Ann@Mail.TEST \n O'Neil@mail.test\u00A0"],
    ['commas', "name,email\nAnn,ann@mail.test\nNeil,o'neil@mail.test"],
    ['semicolons and quotes', '"Lee, Ann";"ann@mail.test"\n"Neil";"o\'neil@mail.test"'],
    ['tabs', "ann@mail.test\t1\no'neil@mail.test\t2"],
    ['one line', "ann@mail.test; o'neil@mail.test"],
    ['display names', "Ann Lee <ann@mail.test>, mailto:o'neil@mail.test"],
    ['passwords after a colon', "ann@mail.test:p@ss word\no'neil@mail.test:secret"],
  ])('reads a file with %s', async (_description, text) => {
    expect(await collectAddresses([text])).toEqual(EXPECTED);
  });

  it.each(['Exported by admin@shop.test', 'ann@', 'ann@@mail.test', 'ann lee@mail.test'])(
    'yields null for the cell %j',
    async cell => {
      expect(await collectAddresses([cell])).toEqual([null]);
    },
  );

  it('reads the same wherever the chunks end', async () => {
    const text = "Email\r\nann@mail.test;x\r\n\r\no'neil@mail.test";
    const property = fc.asyncProperty(fc.nat(text.length), async index => {
      expect(await collectAddresses([text.slice(0, index), text.slice(index)])).toEqual(EXPECTED);
    });

    await fc.assert(property, getRunParameters());
  });

  it('refuses an endless cell', async () => {
    await expect(collectAddresses(['x'.repeat(2 * 1024 * 1024)])).rejects.toThrow('cell of over');
  });
});

describe('parseBreachMetadata', () => {
  const breach = {Name: 'Shop', Title: 'The Shop', BreachDate: '2026-03-14', DataClasses: ['PINs']};

  it('reads the HIBP shape and ignores its other fields', () => {
    expect(parseBreachMetadata({...breach, PwnCount: 5, IsSensitive: true})).toEqual({
      id: 'Shop',
      name: 'The Shop',
      breach_date: '2026-03-14',
      data_classes: ['PINs'],
      is_sensitive: true,
    });
  });

  it('reads no-break spaces and line breaks as spaces', () => {
    const change = {Title: 'The\nShop', DataClasses: ['Credit\u00A0cards']};

    expect(parseBreachMetadata({...breach, ...change})).toMatchObject({
      name: 'The Shop',
      data_classes: ['Credit cards'],
    });
  });

  it.each([
    {BreachDate: '14/03/2026'},
    {Title: 'Shop\0'},
    {Name: 'a/b'},
    {IsFabricated: true},
    {IsRetired: true},
  ])('refuses %j and names the field', change => {
    expect(() => parseBreachMetadata({...breach, ...change})).toThrow(Object.keys(change)[0]);
  });
});
