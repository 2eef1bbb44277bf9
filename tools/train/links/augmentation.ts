import {createRandom} from '../random';
import {FOLD_COUNT, type LinkData, type LinkExample} from './examples';

export const AUGMENTED_SOURCE = 'augmented';
const ACCOUNT_PAGE_SOURCES = ['apple-change-password', 'justdeleteme', 'tracking-number-data'];
const SMALL_SITE_SOURCES = ['crux', 'crux-login'];
const COPY_COUNT = 3;

/**
 * Puts real sign-in and tracking paths on ordinary benign hosts. In the data such paths occur
 * almost only on popular domains, so a model would take any small site's /login for phishing.
 */
export function createAccountPageExamples(data: LinkData): LinkExample[] {
  const random = createRandom(1);
  const sites = data.hosts.filter(host => SMALL_SITE_SOURCES.includes(host.source));
  const sitesByFold = Array.from({length: FOLD_COUNT}, (_, foldIndex) =>
    sites.filter(site => site.foldIndex === foldIndex),
  );
  return data.urls
    .filter(page => ACCOUNT_PAGE_SOURCES.includes(page.source) && page.url.path !== '/')
    .flatMap(page => {
      const candidates = sitesByFold[page.foldIndex]!;
      return Array.from({length: COPY_COUNT}, () => {
        const site = candidates[Math.floor(random() * candidates.length)]!;
        return {...site, url: {...page.url, host: site.url.host}, source: AUGMENTED_SOURCE};
      });
    });
}
