import type {BlockCategory} from '@porchlight/core/schemas/blockEvent';

export interface ExampleDomain {
  domain: string;
  category: BlockCategory;
}

/** In the development list: one for each category. */
export const LISTED_EXAMPLE_DOMAINS: readonly ExampleDomain[] = [
  {domain: 'parcel-redelivery.example', category: 'phishing'},
  {domain: 'prize-winner.example', category: 'scam'},
  {domain: 'northbank-verify.example', category: 'fake_bank'},
  {domain: 'virus-warning.example', category: 'malware'},
  {domain: 'free-player.example', category: 'download'},
  {domain: 'adult-site.example', category: 'adult'},
];

/** Reported after the daily build, so only the cloud check knows it. */
export const CLOUD_ONLY_EXAMPLE_DOMAIN: ExampleDomain = {
  domain: 'fresh-offer.example',
  category: 'scam',
};

/** A phishing page on a shared host: the link check flags it, and its host still resolves. */
export const LISTED_EXAMPLE_URL = 'https://forms.example/shared/confirm-password';

/** In a phishing feed by mistake, and allowlisted. */
export const ALLOWLISTED_EXAMPLE_DOMAIN = 'town-library.example';

/** In no feed. */
export const SAFE_EXAMPLE_DOMAIN = 'garden-club.example';
