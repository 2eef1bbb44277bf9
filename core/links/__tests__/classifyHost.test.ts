import {BRANDS} from '../../brands/brands';
import {classifyHost} from '../classifyHost';
import {isWellKnownHost} from '../wellKnownDomains';

it.each([
  ['chase-secure-login.test', 'fake_bank'],
  ['www.wellsfargo-verify.com', 'fake_bank'],
  ['natwest-online-banking.net', 'fake_bank'],
  ['secure-chase.com', 'fake_bank'],
  ['bankofamerlca.com', 'fake_bank'],
  ['xn--pypal-4ve.com', 'phishing'],
  ['usps.com-redelivery.top', 'phishing'],
])('blocks %s as %s', (host, category) => {
  expect(classifyHost(host)).toBe(category);
});

it('blocks a host that only the model recognizes', () => {
  expect(classifyHost('claim-airdrop-wallet.pages.dev')).toBe('phishing');
});

it.each([
  'e1234.dscb.akamaiedge.net',
  'www.paypal.com.edgekey.net',
  'd1a2b3c4d5e6f7.cloudfront.net',
  'firebaseinstallations.googleapis.com',
  'rr3---sn-4g5e6nsz.googlevideo.com',
  'lh3.googleusercontent.com',
  'login.microsoftonline-p.com',
  'privaterelay.appleid.com',
  'public-api.wordpress.com',
  'wellsfargo.okta.com',
  'secure.login.gov',
  'weebly.com',
  'printer.local',
  '4.3.2.1.in-addr.arpa',
])('lets the infrastructure host %s pass', host => {
  expect(classifyHost(host)).toBeNull();
});

it.each(['social-security-lawyers.test', 'chase-plumbing.test', 'online-banking.hsbc.com.eg'])(
  'does not take the name in %s for a lure',
  host => {
    expect(classifyHost(host)).toBeNull();
  },
);

it.each([
  'www.schwabbank.com',
  'auth.anzrewards.com',
  'santandercards.co.uk',
  'macquariebank.com.au',
  'lloydscardnet.com',
  'rbconlinebanking.com',
])('lets the bank product domain %s pass', host => {
  expect(classifyHost(host)).toBeNull();
});

it.each(['rogers-security.com', 'shawlimited.co.uk', 'cox-recovery.com'])(
  'lets %s pass, which a namesake of the brand may own',
  host => {
    expect(classifyHost(host)).toBeNull();
  },
);

it.each(['rogers-security.top', 'rogers-security-login.com', 'paypal-security.com'])(
  'blocks %s, which only resembles the name of a namesake',
  host => {
    expect(classifyHost(host)).toBe('phishing');
  },
);

it.each(['rbc-rewards.com', 'rbcrewards.top', 'rbcrewards.com.evil-login.top'])(
  'blocks %s, which only resembles a bank product domain',
  host => {
    expect(classifyHost(host)).toBe('fake_bank');
  },
);

it.each(['paypla.com', 'barclay.com', 'netflux.com', 'coinbaze.com'])(
  'does not block %s on edit distance alone',
  host => {
    expect(classifyHost(host)).toBeNull();
  },
);

it('lets the sign-in host of every official domain pass', () => {
  const hosts = BRANDS.flatMap(brand => brand.domains.map(domain => `secure-login.${domain}`));

  expect(hosts.filter(host => classifyHost(host) !== null)).toEqual([]);
});

it.each([
  ['en.wikipedia.org', true],
  ['www.weebly.com', true],
  ['alice.weebly.com', false],
  ['alice.github.io', false],
  ['wikipedia.org.evil.test', false],
])('tells whether %s is well known', (host, expected) => {
  expect(isWellKnownHost(host)).toBe(expected);
});
