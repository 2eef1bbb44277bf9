import type {Brand} from '../brands/brand';
import {findBrandByName, isAmbiguousToken} from '../brands/brands';
import {foldToAscii} from '../brands/confusables';
import {removeInvisibleCharacters} from '../links/invisibleCharacters';
import {parseWordSet} from '../links/wordSet';
import {hasPackagePrefix} from './knownPackages';

/** The longest brand name plus its generic words. A longer app name is not analysed past this. */
const MAX_WORD_COUNT = 8;

/** Words that leave "Chase Mobile" a claim to be Chase, unlike the other word of "Police Chase". */
const GENERIC_WORDS = parseWordSet(`
  account alert alerts android app authenticator bank banking card delivery help id login mobile my
  new official online package parcel pay play protect protection refund reward rewards secure
  security service services store support the token tracking update verification verify wallet
`);

/** Products that malware poses as, and that the brand table omits because no hostname imitates them. */
const GOOGLE_PRODUCT_TOKENS = parseWordSet(
  'chrome googlechrome playstore playprotect playservices',
);

/** Official packages that contain neither the brand's name nor its domain. */
const OTHER_OFFICIAL_PREFIXES: Record<string, string> = {
  'America First Credit Union': 'com.afcu',
  Bancolombia: 'com.todo1.mobile',
  'Bank of Scotland': 'com.grppl',
  BBVA: 'com.bancomer',
  Chase: 'com.nutmeg.app',
  Facebook: 'com.oculus',
  'Fifth Third Bank': 'com.clairmail.fth',
  Gemini: 'com.google.android.apps.bard',
  Google: 'com.android.vending com.android.chrome',
  Monzo: 'co.uk.getmondo',
  'Simplii Financial': 'com.pcfinancial',
  TikTok: 'com.zhiliaoapp com.ss.android.ugc',
  YouTube: 'com.google.android.youtube',
};

export interface BrandClaim {
  brand: Brand;
  /** The name is also an ordinary word, such as "Ledger". */
  isAmbiguous: boolean;
}

/** Finds the brand that `appName` consists of, apart from generic words before and after it. */
export function findBrandClaim(appName: string): BrandClaim | null {
  const text = foldToAscii(
    removeInvisibleCharacters(appName).replace(/[™℠]/g, '').normalize('NFKC').toLowerCase(),
  );
  const words = (text.match(/[a-z0-9]+/g) ?? []).slice(0, MAX_WORD_COUNT);
  const isGeneric = (index: number): boolean => GENERIC_WORDS.has(words[index] ?? '');
  for (let start = 0; start === 0 || isGeneric(start - 1); start++) {
    for (let end = words.length; end > start && (end === words.length || isGeneric(end)); end--) {
      const token = words.slice(start, end).join('');
      const brand = findBrandByName(GOOGLE_PRODUCT_TOKENS.has(token) ? 'google' : token);
      if (brand) {
        return {brand, isAmbiguous: isAmbiguousToken(token)};
      }
    }
  }
  return null;
}

function listOtherPrefixes(brand: Brand): string[] {
  return OTHER_OFFICIAL_PREFIXES[brand.name]?.split(' ') ?? [];
}

/** The strict test, for sideloaded apps: `packageName` starts with a reversed domain of `brand`. */
export function isInBrandNamespace(packageName: string, brand: Brand): boolean {
  const reversedDomains = brand.domains.map(domain => domain.split('.').reverse().join('.'));
  return hasPackagePrefix(packageName, new Set([...reversedDomains, ...listOtherPrefixes(brand)]));
}

/** The lenient test, for store apps, which banks often publish under a contractor's namespace. */
export function mentionsBrand(packageName: string, brand: Brand): boolean {
  const domainLabels = brand.domains.map(domain => domain.replace(/\..*|-/g, ''));
  const lowercaseName = packageName.toLowerCase();
  return (
    isInBrandNamespace(packageName, brand) ||
    [...brand.tokens, ...domainLabels].some(token => lowercaseName.includes(token))
  );
}
