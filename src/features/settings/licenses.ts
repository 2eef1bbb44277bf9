import packageLicenses from './packageLicenses.generated.json';

export interface License {
  name: string;
  license: string;
  text: string;
}

/** Native libraries and data, which no package.json lists. */
const OTHER_LICENSES: License[] = [
  {
    name: 'WireGuard',
    license: 'Apache-2.0 (Android), MIT (iOS)',
    text: 'Copyright WireGuard LLC. WireGuard is a registered trademark of Jason A. Donenfeld.',
  },
  {
    name: 'QuickJS',
    license: 'MIT',
    text: 'Copyright Fabrice Bellard and Charlie Gordon. On Android it runs through quickjs-wrapper by Harlon Wang (Apache-2.0).',
  },
  {
    name: 'Lists of dangerous websites',
    license: 'MIT, CC0 and the Unlicense',
    text: 'Phishing.Database (Mitchell Krog and Nissar Chababy), ShadowWhisperer BlockLists, the Block List Project, TweetFeed (Daniel López), validin-phish-feed (Mikhail Kasimov), PhishDestroy and durablenapkin/scamblocklist.',
  },
  {
    name: 'Lists of well-known websites',
    license: 'CC BY, MIT and CC0',
    text: 'Adapted from the Majestic Million (Majestic, CC BY 3.0), the Chrome UX Report (Google, CC BY 4.0), the 2FA Directory (MIT) and Wikidata (CC0).',
  },
  {
    name: 'Examples of scam messages',
    license: 'CC BY 4.0, MIT and PDDL',
    text: 'Our message checks learned from “Fishing for Smishing” (Agarwal, Papasavva, Suarez-Tangil and Vasek), the SMS Phishing Dataset (Mishra and Soni), the SMS Spam Collection (Almeida and Gómez Hidalgo), the phishing corpus of Jose Nazario, email-corpus (Lee Cheng Wei) and the Apache SpamAssassin public corpus.',
  },
  {
    name: 'Descriptions of data leaks',
    license: 'CC BY 4.0',
    text: 'The names, dates and kinds of data of leaks may come from Have I Been Pwned (haveibeenpwned.com). Your address is never sent there.',
  },
];

export const LICENSES: License[] = [...OTHER_LICENSES, ...packageLicenses];
