import fc from 'fast-check';
import {getRunParameters} from '../../../dev/testing/properties';
import {analyzeLink} from '../analyzeLink';
import type {ParsedUrl} from '../url';

const listCodes = (url: string) => analyzeLink(url)?.reasons.map(reason => reason.code);

it.each([
  ['usps-redeliver.example/pay', 'brand_name'],
  ['https://paypal.com.example.test/', 'brand_in_subdomain'],
  ['https://pаypal.com/', 'brand_lookalike'],
  ['https://xn--80ak6aa92e.com/', 'brand_lookalike'],
  ['https://we11sfarg0-login.test/', 'brand_lookalike'],
  ['https://www.chase.com@other.test/', 'user_info'],
  ['https://free-player.test/update.apk', 'executable_download'],
  ['https://github.com/a/b/raw/invoice.pdf.exe', 'double_extension'],
])('rates %s high for %s', (url, code) => {
  expect(analyzeLink(url)?.risk).toBe('high');
  expect(listCodes(url)?.[0]).toBe(code);
});

it.each([
  ['http://203.0.113.9/', 'ip_host'],
  ['http://0xcb007109/', 'ip_host'],
  ['https://gаrden.test/', 'homoglyphs'],
  ['https://wellsfargo.ru/', 'brand_name'],
  ['https://medicare-newcard.org/', 'brand_name'],
  ['https://netflix-billing.pages.dev/', 'free_hosting'],
  ['https://github.com/a/b/releases/download/v1/setup.exe', 'executable_download'],
])('warns about %s for %s', (url, code) => {
  expect(['medium', 'high']).toContain(analyzeLink(url)?.risk);
  expect(listCodes(url)).toContain(code);
});

it.each([
  ['https://bit.ly/3xYzAbC', 'shortener'],
  ['https://u123.ct.sendgrid.net/ls/click?upn=u001.Zm9vYmFyLWJhei0xMjM0NTY3ODkw', 'click_tracker'],
  ['https://paypla.test/', 'brand_typo'],
  ['https://download.mozilla.org/firefox.exe', 'executable_download'],
])('rates %s low for %s', (url, code) => {
  expect(analyzeLink(url)).toMatchObject({risk: 'low', category: null, reasons: [{code}]});
});

it.each([
  'https://secure.chase.com/web/auth/dashboard#/dashboard/signin',
  'https://login.microsoftonline.com/common/oauth2/authorize?redirect_uri=https%3A%2F%2Fwww.office.com%2F',
  'https://tools.usps.com/go/TrackConfirmAction?tLabels=9400100000000000000000',
  'https://www.gov.uk/claim-tax-refund',
  'https://en.wikipedia.org/wiki/PayPal',
  'https://www.bbc.co.uk/news/articles/c0jq4v3xz1lo',
  'https://docs.google.com/document/d/1BxiMVs0XRA5nFMdKvBdBZjgmUUqptlbs74OgvE2upms/edit?usp=sharing',
  'https://www.dropbox.com/scl/fi/8k2j4h6g9d0s1a3f5q7w/Family-photos.pdf?dl=0',
  'https://us02web.zoom.us/j/81234567890?pwd=dGhpcyBpcyBub3QgcmVhbA',
  'https://www.hsbc.be/',
  'https://chase-plumbing.test/',
  'http://192.168.1.1/',
])('finds no danger in %s', url => {
  expect(analyzeLink(url)).toMatchObject({risk: 'none', category: null, reasons: []});
});

it.each([
  ['https://www.paypal.com/signin', 'PayPal'],
  ['https://sites.google.com/view/recipes', undefined],
  ['https://storage.googleapis.com/bucket/page', undefined],
])('names the brand that controls %s', (url, expectedName) => {
  expect(analyzeLink(url)?.officialBrand?.name).toBe(expectedName);
});

it.each([
  ['https://barclays-verify.test/', 'fake_bank'],
  ['https://netflix-billing.test/', 'phishing'],
  ['https://free-player.test/update.apk', 'download'],
])('puts %s in the category %s', (url, category) => {
  expect(analyzeLink(url)?.category).toBe(category);
});

describe('redirects', () => {
  const destination = 'https://hsbc-verify.test/a';
  const encoded = encodeURIComponent(destination);
  const googleWrapper = `https://www.google.com/url?sa=t&q=${encoded}`;

  it.each([
    googleWrapper,
    `https://nam02.safelinks.protection.outlook.com/?url=${encodeURIComponent(googleWrapper)}&data=05`,
    `https://l.facebook.com/l.php?u=${encoded}`,
    'https://urldefense.proofpoint.com/v2/url?u=https-3A__hsbc-2Dverify.test_a&d=Dw',
    `https://urldefense.com/v3/__${destination}__;!!abc$`,
    'https://www.google.com/amp/s/hsbc-verify.test/a',
    'https://hsbc--verify-test.translate.goog/a',
    `https://www.bbc.co.uk/out?redirect=${encoded}`,
  ])('judges the destination of %s', url => {
    expect(analyzeLink(url)).toMatchObject({risk: 'high', host: 'hsbc-verify.test'});
    expect(listCodes(url)).toContain('redirect');
  });

  it('finds no danger in a wrapped link to a real site', () => {
    expect(analyzeLink('https://www.google.com/url?q=https://www.usps.com/')).toMatchObject({
      risk: 'none',
      host: 'www.usps.com',
    });
  });

  it('does not let a harmless parameter clear a dangerous host', () => {
    expect(analyzeLink('https://hsbc-verify.test/?url=https://www.hsbc.com/')?.risk).toBe('high');
  });

  it('warns when wrappers are nested too deeply to follow', () => {
    const url = 'https://www.google.com/url?q='.repeat(20) + destination;

    expect(analyzeLink(url)).toMatchObject({risk: 'medium', officialBrand: null});
  });

  it('looks the destination up in the blocklist', () => {
    const lookupBlocklist = (url: ParsedUrl) => (url.host === 'listed.test' ? 'malware' : null);

    const verdict = analyzeLink('https://www.google.com/url?q=http://listed.test', {
      lookupBlocklist,
    });

    expect(verdict).toMatchObject({risk: 'high', category: 'malware'});
  });
});

it('gives a reason for every risk and never throws', () => {
  const property = fc.property(
    fc.oneof(fc.webUrl({withQueryParameters: true}), fc.string({unit: 'binary'})),
    input => {
      const verdict = analyzeLink(input);
      expect(verdict === null || (verdict.risk === 'none') === (verdict.reasons.length === 0)).toBe(
        true,
      );
    },
  );
  fc.assert(property, getRunParameters(500));
});

it('does not name a brand as the owner when its link forwards to a third party', () => {
  const verdict = analyzeLink('https://www.paypal.com/out?redirect=https://garden.test/');

  expect(verdict?.officialBrand).toBeNull();
});

it.each(['rbconlinebanking.com', 'rogers-security.com'])(
  'warns about the plausible business name %s without calling it a scam',
  url => {
    expect(analyzeLink(url)?.risk).toBe('medium');
  },
);

it.each([
  'https://maplestreetbakery.com/aB3x/Qz9k.php?utm_source=mail',
  'https://news.maplestreetbakery.com/ls/click?upn=abc',
  'https://www.google.com/url?q=https://hsbc-verify.test/a',
  'https://www.google.com/amp/s/hsbc-verify.test/a',
  'https://urldefense.proofpoint.com/v2/url?u=https-3A__hsbc-2Dverify.test_a&d=Dw',
])('gives %s the same verdict in capitals', url => {
  const {risk, reasons} = analyzeLink(url);

  expect(analyzeLink(url.toUpperCase())).toMatchObject({risk, reasons});
});

it('ignores campaign parameters', () => {
  const url = 'https://maplestreetbakery.com/menu';

  const verdict = analyzeLink(`${url}?utm_source=mail&fbclid=IwAR3x9Kq7Zp2LmN8vB4cD6fG1hJ5`);

  expect(verdict?.risk).toBe(analyzeLink(url)?.risk);
});

it('warns about a sign-in page in a storage bucket that is addressed by subdomain', () => {
  expect(analyzeLink('x1.storage.googleapis.com/paypal-login/index.html')?.reasons).toContainEqual({
    code: 'user_content',
    service: 'x1.storage.googleapis.com',
  });
});

it.each(['paypal.me/stranger', 'forms.cloud.microsoft/r/abc', 'buy.stripe.com/abc'])(
  'does not attribute the user content at %s to the brand',
  url => {
    expect(analyzeLink(url)?.officialBrand).toBeNull();
  },
);
