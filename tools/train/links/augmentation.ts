import {parseUrl, type ParsedUrl} from '@porchlight/core/links/url';
import {createRandom, type Random} from '../random';
import {FOLD_COUNT, type LinkData, type LinkExample} from './examples';

export const AUGMENTED_SOURCE = 'augmented';
const ACCOUNT_PAGE_SOURCES = ['apple-change-password', 'justdeleteme', 'tracking-number-data'];
const SMALL_SITE_SOURCES = ['crux', 'crux-login'];
const ACCOUNT_PAGE_COPY_COUNT = 3;
const TEMPLATE_COPY_COUNT = 100;

/** Model-written paths of the links that shops, clinics and clubs send. `*` is a random token. */
const MESSAGE_PATH_TEMPLATES = `
  /appointments/confirm?token=* /booking/* /reservations/*/manage /orders/* /order-status?id=*
  /checkout/order-received/?key=* /unsubscribe?id=* /newsletter/confirm?code=* /survey/* /s/*
  /receipts/* /invoices/*/pay /tickets/* /events/register?id=* /rsvp/* /track?number=*
  /password/reset?token=* /verify-email?token=* /portal/messages/* /invite/* /share/* /review?ref=*
  /login /signin /my-account/ /account/login /members/login /pay-bill /index.php /contact.php
`;
/** Model-written paths that common site software serves. Phishing kits hide in its directories. */
const SOFTWARE_PATH_TEMPLATES = `
  /wp-login.php /wp-admin/ /wp-admin/admin-ajax.php /wp-admin/admin-ajax.php?action=* /wp-json/wp/v2/*
  /wp-content/uploads/2024/05/*.pdf /wp-content/uploads/2023/11/*.jpg /files/*.pdf /images/*.jpg
  /api/v1/* /viewtopic.php?t=* /news.php?id=* /cart.php /index.php?option=com_content&id=*
`;
const PATH_TEMPLATES = `${MESSAGE_PATH_TEMPLATES} ${SOFTWARE_PATH_TEMPLATES}`.trim().split(/\s+/);
const TOKEN_ALPHABETS = [
  '0123456789',
  '0123456789abcdef',
  '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ',
];
const TOKEN_LENGTHS = [6, 8, 12, 16, 24, 32];

function pickItem<Item>(items: ArrayLike<Item>, random: Random): Item {
  return items[Math.floor(random() * items.length)]!;
}

function fillTemplate(template: string, random: Random): ParsedUrl {
  const alphabet = pickItem(TOKEN_ALPHABETS, random);
  const token = Array.from({length: pickItem(TOKEN_LENGTHS, random)}, () =>
    pickItem(alphabet, random),
  );
  return parseUrl(`https://site.example${template.replace('*', token.join(''))}`)!;
}

/**
 * Puts sign-in, tracking and confirmation paths on ordinary benign hosts. The data has such paths
 * almost only on popular or phishing hosts, so a model would warn about any small site's /login.
 */
export function createSmallSiteExamples(data: LinkData): LinkExample[] {
  const random = createRandom(1);
  const sites = data.hosts.filter(host => SMALL_SITE_SOURCES.includes(host.source));
  const sitesByFold = Array.from({length: FOLD_COUNT}, (_, foldIndex) =>
    sites.filter(site => site.foldIndex === foldIndex),
  );
  function moveToSite(url: ParsedUrl, candidates: readonly LinkExample[]): LinkExample {
    const site = pickItem(candidates, random);
    return {...site, url: {...url, host: site.url.host}, source: AUGMENTED_SOURCE};
  }

  const accountPages = data.urls.filter(
    page => ACCOUNT_PAGE_SOURCES.includes(page.source) && page.url.path !== '/',
  );
  return [
    ...accountPages.flatMap(({url, pathFoldIndex}) =>
      Array.from({length: ACCOUNT_PAGE_COPY_COUNT}, () =>
        moveToSite(url, sitesByFold[pathFoldIndex]!),
      ),
    ),
    ...PATH_TEMPLATES.flatMap(template =>
      Array.from({length: TEMPLATE_COPY_COUNT}, () =>
        moveToSite(fillTemplate(template, random), sites),
      ),
    ),
  ];
}
