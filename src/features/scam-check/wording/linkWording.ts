import type {LinkReason} from '@porchlight/core/links/linkVerdict';
import type {BlockCategory} from '@porchlight/core/schemas/blockEvent';
import type {IconLine} from '../../../shared/components/Steps';

const PASSWORD_ADVICE =
  'don’t open the link. If you already typed a password or card number there, change the password and call your bank.';
const DOWNLOAD_ADVICE =
  'don’t open the link or install anything from it. Get apps only from your phone’s app store.';

export const CATEGORY_WORDING: Record<BlockCategory, {name: string; advice: string}> = {
  phishing: {name: 'Phishing: a fake website', advice: PASSWORD_ADVICE},
  fake_bank: {
    name: 'Fake bank website',
    advice: 'don’t open the link. Use your bank’s own app, or call the number on your card.',
  },
  scam: {name: 'Scam website', advice: 'don’t open the link, and don’t pay anything there.'},
  malware: {name: 'Harmful software', advice: DOWNLOAD_ADVICE},
  download: {name: 'Dangerous download', advice: DOWNLOAD_ADVICE},
  adult: {
    name: 'Blocked by your content filter',
    advice: 'leave it closed. Safe Mode blocks it while “Adult & illegal content” is on.',
  },
};

export function describeLinkReason(reason: LinkReason): IconLine {
  switch (reason.code) {
    case 'listed':
      return {
        icon: 'format-list-checks',
        text:
          reason.category === 'adult'
            ? 'The website is on our list of adult and illegal sites.'
            : 'The link is on our list of known dangerous sites.',
      };
    case 'brand_name':
      return {
        icon: 'link-variant-off',
        text: `The link uses the ${reason.brand.name} name, but it is not their website.`,
      };
    case 'brand_in_subdomain':
      return {
        icon: 'link-variant-off',
        text: `The link starts with the ${reason.brand.name} name, but it really goes to ${reason.domain}.`,
      };
    case 'brand_lookalike':
      return {
        icon: 'format-letter-matches',
        text: `The link uses look-alike letters to pass for ${reason.brand.name}.`,
      };
    case 'brand_typo':
      return {
        icon: 'format-letter-matches',
        text: `The link is spelled almost like ${reason.brand.name}, but it is not their website.`,
      };
    case 'brand_in_path':
      return {
        icon: 'link-variant-off',
        text: `The link mentions ${reason.brand.name}, but it is on someone else’s website.`,
      };
    case 'homoglyphs':
      return {
        icon: 'format-letter-matches',
        text: 'The link mixes in letters from another alphabet to disguise its name.',
      };
    case 'user_info':
      return {
        icon: 'at',
        text: `The start of the link is a disguise. It really goes to ${reason.host}.`,
      };
    case 'ip_host':
      return {
        icon: 'numeric',
        text: 'The link goes to a string of numbers. Real companies use their name.',
      };
    case 'free_hosting':
      return {
        icon: 'web',
        text: `The page is on ${reason.service}, where anyone can set up a site.`,
      };
    case 'user_content':
      return {icon: 'web', text: `Anyone can put a page or a file on ${reason.service}.`};
    case 'executable_download':
      return {
        icon: 'download',
        text: `The link downloads a program (.${reason.extension}) that could take over your device.`,
      };
    case 'double_extension':
      return {
        icon: 'file-alert-outline',
        text: `The file looks like a document, but it is really a program (.${reason.extension}).`,
      };
    case 'redirect':
      return {icon: 'arrow-u-right-top', text: `The link sends you on to ${reason.host}.`};
    case 'nested_redirects':
      return {
        icon: 'eye-off-outline',
        text: 'The link bounces through many addresses to hide where it goes.',
      };
    case 'shortener':
      return {icon: 'eye-off-outline', text: 'It is a shortened link, which hides where it goes.'};
    case 'click_tracker':
      return {
        icon: 'eye-off-outline',
        text: 'The link passes through a mailing service, which hides where it goes.',
      };
    case 'lure_words':
      return {
        icon: 'hook',
        text: 'The website’s name uses words that scammers like, to sound official.',
      };
    case 'suspicious_pattern':
      return {icon: 'magnify-scan', text: 'The address looks like those of other scams.'};
  }
}
