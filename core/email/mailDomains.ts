import {findBrandByDomain} from '../brands/brands';
import {normalizeHost, splitHost} from '../links/host';
import {parseWordSet} from '../links/wordSet';

/** Providers that give anyone an address, under any public suffix: `yahoo.com`, `yahoo.co.uk`. */
const WEBMAIL_LABELS = parseWordSet(`
  126 163 aim aol bellsouth bigpond bol btinternet charter citromail earthlink fastmail freenet gmail
  gmx googlemail hotmail hushmail icloud iinet interia juno laposte libero lycos mailfence naver netscape
  netzero ntlworld onet optonline optusnet outlook proton protonmail qq rambler rediffmail roadrunner
  rocketmail sbcglobal seznam sina sympatico t-online tuta tutanota uol virgilio wanadoo windowslive
  yahoo yandex talktalk tiscali twc windstream centurylink frontier mweb xtra bluewin telenet ymail zohomail
`);
const WEBMAIL_DOMAINS = parseWordSet(`
  accountant.com att.net bk.ru comcast.net consultant.com cox.net currently.com email.com
  financier.com free.fr inbox.lv inbox.ru list.ru live.ca live.co.uk live.com live.com.au live.fr
  mac.com mail.com mail.ru me.com msn.com orange.fr pm.me post.com rogers.com shaw.ca telus.net
  usa.com verizon.net web.de wp.pl zoho.com
`);

/** Services on which any customer can send an invoice or a note from the service's own domain. */
const INVOICING_DOMAINS = parseWordSet(`
  docusign.net freshbooks.com intuit.com paypal.ca paypal.co.uk paypal.com paypal.com.au square.com
  squareup.com stripe.com venmo.com waveapps.com xero.com zohoinvoice.com zohobooks.com
`);

const MIN_SHARED_LABEL_LENGTH = 4;

/** Returns the normalized domain of `address`, or `null` when it has none. */
export function getAddressHost(address: string): string | null {
  const separatorIndex = address.lastIndexOf('@');
  return separatorIndex < 0 ? null : normalizeHost(address.slice(separatorIndex + 1));
}

export function isWebmailHost(host: string): boolean {
  const {subdomain, label} = splitHost(host);
  return WEBMAIL_DOMAINS.has(host) || (subdomain === '' && WEBMAIL_LABELS.has(label));
}

export function isInvoicingHost(host: string): boolean {
  return INVOICING_DOMAINS.has(splitHost(host).registrableDomain);
}

/**
 * True when two hosts appear to have one owner: `shop.com`, `shop.co.uk` and `shopmail.com`. A
 * brand's domains are known, so only they count as the brand's.
 */
export function areRelatedHosts(firstHost: string, secondHost: string): boolean {
  const first = splitHost(firstHost);
  const second = splitHost(secondHost);
  if (first.registrableDomain === second.registrableDomain) {
    return true;
  }
  const firstBrand = findBrandByDomain(firstHost);
  const secondBrand = findBrandByDomain(secondHost);
  if (firstBrand || secondBrand) {
    return firstBrand === secondBrand;
  }
  return (
    Math.min(first.label.length, second.label.length) >= MIN_SHARED_LABEL_LENGTH &&
    (first.label.includes(second.label) || second.label.includes(first.label))
  );
}
