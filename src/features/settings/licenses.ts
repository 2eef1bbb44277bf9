import packageLicenses from './packageLicenses.generated.json';

export interface License {
  name: string;
  license: string;
  text: string;
}

/** Native libraries and data, which are no npm package of their own. */
const OTHER_LICENSES: License[] = [
  {
    name: 'WireGuard',
    license: 'Apache-2.0, MIT and BSD-3-Clause',
    text: 'Copyright WireGuard LLC: the Android library (Apache-2.0), the iOS library (MIT) and wireguard-go (MIT), with libraries by the Go Authors (BSD-3-Clause). WireGuard is a registered trademark of Jason A. Donenfeld.',
  },
  {
    name: 'QuickJS',
    license: 'MIT and Apache-2.0',
    text: 'Copyright Fabrice Bellard and Charlie Gordon (MIT). On Android it runs through quickjs-wrapper by Harlon Wang (Apache-2.0).',
  },
  {
    name: 'OpenSSL and other encryption code',
    license: 'Apache-2.0, MIT and CC0',
    text: 'OpenSSL (the OpenSSL Project Authors, Apache-2.0), ncrypto (Node.js, MIT), simdutf (the simdutf authors, MIT), BLAKE3 (CC0) and fastpbkdf2 (Joseph Birr-Pixton, CC0), as part of react-native-quick-crypto.',
  },
  {
    name: 'Libraries inside React Native',
    license: 'MIT, Apache-2.0, BSD-3-Clause and BSL-1.0',
    text: 'Hermes, Yoga and Fresco (Meta Platforms, MIT); Folly, SoLoader and fbjni (Meta Platforms, Apache-2.0); glog (Google) and double-conversion (the V8 project authors), both BSD-3-Clause; fmt and fast_float, both MIT; and Boost (the Boost Software License).',
  },
  {
    name: 'Android libraries',
    license: 'Apache-2.0, MIT and BSD-3-Clause',
    text: 'Kotlin (JetBrains), AndroidX (the Android Open Source Project), Material Components and the Firebase SDK (Google), OkHttp and Okio (Square), Apache Commons IO and Codec, and ShortcutBadger (Leo Lin), all Apache-2.0; Brotli (the Brotli Authors, MIT); and Zstandard (BSD-3-Clause).',
  },
  {
    name: 'Google ML Kit and Play services',
    license: 'Google’s terms',
    text: 'ML Kit reads QR codes on this phone, under the ML Kit Terms of Service. On Android, Google Play services connects Gmail, under the Android Software Development Kit License.',
  },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    text: 'The icons are by Pictogrammers and Google.',
  },
  {
    name: 'Public Suffix List',
    license: 'MPL-2.0',
    text: 'Maintained by the Mozilla Foundation and volunteers, and included through tldts. Its source is at publicsuffix.org.',
  },
  {
    name: 'Lists of dangerous websites',
    license: 'MIT, CC0 and the Unlicense',
    text: 'Phishing.Database (Mitchell Krog and Nissar Chababy), ShadowWhisperer BlockLists, the Block List Project, TweetFeed (Daniel López), validin-phish-feed (Mikhail Kasimov), PhishDestroy and durablenapkin/scamblocklist.',
  },
  {
    name: 'Lists of well-known websites',
    license: 'CC BY, MIT, BSD and CC0',
    text: 'Adapted from the Majestic Million (Majestic, CC BY 3.0), the Chrome UX Report (Google, CC BY 4.0), the Cisco Umbrella ranking, the 2FA Directory (MIT), Wikidata (CC0) and name-suggestion-index (BSD-3-Clause).',
  },
  {
    name: 'Examples of safe links',
    license: 'CC BY 4.0, MIT and CC0',
    text: 'Our link checks learned from the Oxford COVID-19 Government Response Tracker (Hale et al.), “Web page phishing detection” (Hannousse and Yahiouche) and free-programming-books (Free Ebook Foundation), all CC BY 4.0; from password-manager-resources (Apple), JustDeleteMe, tracking_number_data (Jeff Keen), All the Places, and Kagi’s bangs and Small Web, all MIT; and from Datenanfragen.de and Simple Icons, both CC0.',
  },
  {
    name: 'Examples of messages',
    license: 'CC BY 4.0, MIT, BSD, Apache-2.0 and PDDL',
    text: 'Our message checks learned from “Fishing for Smishing” (Agarwal, Papasavva, Suarez-Tangil and Vasek), the SMS Phishing Dataset (Mishra and Soni), the SMS Spam Collection (Almeida and Gómez Hidalgo), SmishX (Wang et al.), bank-sms-parser (Akhil Narang), parse-otp-message (Travis Fischer), the phishing corpus of Jose Nazario, email-corpus (Lee Cheng Wei), the Apache SpamAssassin public corpus, “Where’s My Email” (The Markup), Home-Assistant-Mail-And-Packages, set-of-emails (Sisimai), circuit-maintenance-parser (Network to Code), and the templates of Postmark, Mailgun and SendGrid.',
  },
  {
    name: 'Descriptions of data leaks',
    license: 'CC BY 4.0',
    text: 'The names, dates and kinds of data of leaks may come from Have I Been Pwned (haveibeenpwned.com). Your address is never sent there.',
  },
];

export const LICENSES: License[] = [...OTHER_LICENSES, ...packageLicenses];
