import {getNameKey, normalizeName, searchAccounts, sortAccounts} from '../accountName';

const ACCOUNTS = [
  {issuer: 'mail', account: 'ann@mail.test'},
  {issuer: '', account: 'Library'},
  {issuer: 'Crédit Nord', account: 'ann'},
];

it.each([
  ['  North \n Bank ', 'North Bank'],
  ['Bank\u202Egnp', 'Bankgnp'],
  [`${'x'.repeat(199)}😀`, 'x'.repeat(199)],
])('normalizes the name %j', (text, expected) => {
  expect(normalizeName(text)).toBe(expected);
});

it('treats names that differ in case as duplicates', () => {
  expect(getNameKey({issuer: 'SHOP', account: 'Ann'})).toBe(
    getNameKey({issuer: 'Shop', account: 'ann'}),
  );
});

it.each([
  ['credit', ['Crédit Nord']],
  [' ANN  nord ', ['Crédit Nord']],
  ['@mail', ['mail']],
  ['.*', []],
  ['', ['mail', '', 'Crédit Nord']],
])('searches for %j', (query, expected) => {
  expect(searchAccounts(ACCOUNTS, query).map(({issuer}) => issuer)).toEqual(expected);
});

it('sorts by the displayed name, ignoring case', () => {
  expect(sortAccounts(ACCOUNTS)).toEqual([ACCOUNTS[2], ACCOUNTS[1], ACCOUNTS[0]]);
});
