import {normalizeHost} from '../../links/host';
import {BRANDS, findBrandByDomain, findBrandByName} from '../brands';
import {findBrandImitation, isBankImitation} from '../imitation';

describe('the table', () => {
  const tokens = BRANDS.flatMap(brand => brand.tokens);
  const domains = BRANDS.flatMap(brand => brand.domains);

  it('gives each token and domain to one brand', () => {
    const keys = [...tokens.map(token => `token ${token}`), ...domains];

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it('has only tokens that the term index can find', () => {
    expect(tokens.filter(token => !/^[a-z0-9]{3,}$/.test(token))).toEqual([]);
  });

  it('has only normalized domains', () => {
    expect(domains.map(normalizeHost)).toEqual(domains);
  });
});

it.each([
  ['wells fargo', 'Wells Fargo'],
  ['AT&T', 'AT&T'],
  ['iCloud', 'Apple'],
  ['Corner Shop', undefined],
])('finds the brand named %s', (name, expectedName) => {
  expect(findBrandByName(name)?.name).toBe(expectedName);
});

it.each([
  ['secure.chase.com', 'Chase'],
  ['www.tax.service.gov.uk', 'HMRC'],
  ['notchase.com', undefined],
  ['chase.com.evil.test', undefined],
])('finds the brand that operates %s', (host, expectedName) => {
  expect(findBrandByDomain(host)?.name).toBe(expectedName);
});

it.each([
  ['wells-fargo.test', 'word'],
  ['mypaypallogin.test', 'word'],
  ['paypa1.test', 'lookalike'],
  ['arnazon.test', 'lookalike'],
  ['netflxi.test', 'typo'],
  ['xxcoinbasexx.test', 'fragment'],
])('matches %s as a %s', (host, type) => {
  expect(findBrandImitation(host)?.type).toBe(type);
});

it.each(['paypal.com', 'purchase.test', 'groups.test', 'tracking.mail.example.test'])(
  'sees no imitation in %s',
  host => {
    expect(findBrandImitation(host)).toBeNull();
  },
);

it.each([
  ['hsbc-payee.test', true],
  ['usps-fee.test', false],
  ['www.hsbc.com', false],
])('tells whether %s imitates a bank', (host, expected) => {
  expect(isBankImitation(host)).toBe(expected);
});
