import {FEED_FORMATS} from '@porchlight/core/blocklist/feedParser';
import {blockCategorySchema} from '@porchlight/core/schemas/blockEvent';
import {idSchema} from '@porchlight/core/schemas/fields';
import {z} from 'zod';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument} from '../shared/documents';

export const feedSchema = z.object({
  id: idSchema,
  // Whoever can alter a feed in transit can block any site.
  url: z.url().regex(/^(https:\/\/|http:\/\/127\.0\.0\.1[:/])/, 'Expected an https URL'),
  format: z.enum(FEED_FORMATS),
  category: z.enum([...blockCategorySchema.options, 'allowlist']),
});
export type Feed = z.infer<typeof feedSchema>;

const FEEDS_PATH = 'blocklist/feeds';
const feedsDocumentSchema = z.object({feeds: z.array(feedSchema)});

const PHISHING_DATABASE = 'https://phish.co.za/latest';
const SHADOW_WHISPERER =
  'https://raw.githubusercontent.com/ShadowWhisperer/BlockLists/master/Lists';
const BLOCK_LIST_PROJECT = 'https://blocklistproject.github.io/Lists';

/** MIT or the Unlicense; docs/safe-mode.md credits each. Illegal content is stored as `adult`. */
const DEFAULT_FEED_ROWS = [
  ['phishing-domains', `${PHISHING_DATABASE}/phishing-domains-ACTIVE.txt`, 'domains', 'phishing'],
  ['phishing-links', `${PHISHING_DATABASE}/phishing-links-ACTIVE.txt`, 'urls', 'phishing'],
  ['scam', `${SHADOW_WHISPERER}/Scam`, 'domains', 'scam'],
  ['malware', `${SHADOW_WHISPERER}/Malware`, 'domains', 'malware'],
  ['adult', `${SHADOW_WHISPERER}/Adult`, 'domains', 'adult'],
  ['scam-hosts', `${BLOCK_LIST_PROJECT}/scam.txt`, 'hosts', 'scam'],
  ['ransomware', `${BLOCK_LIST_PROJECT}/ransomware.txt`, 'hosts', 'malware'],
  ['drugs', `${BLOCK_LIST_PROJECT}/drugs.txt`, 'hosts', 'adult'],
  ['piracy', `${BLOCK_LIST_PROJECT}/piracy.txt`, 'hosts', 'adult'],
] as const;

/** Returns the operator's feeds, or the defaults until the operator changes them. */
export async function getFeeds({firestore}: Dependencies): Promise<Feed[]> {
  const document = parseDocument(await firestore.doc(FEEDS_PATH).get(), feedsDocumentSchema);
  return (
    document?.feeds ??
    DEFAULT_FEED_ROWS.map(([id, url, format, category]) => ({id, url, format, category}))
  );
}

export async function saveFeeds({firestore}: Dependencies, feeds: Feed[]): Promise<void> {
  await firestore.doc(FEEDS_PATH).set(feedsDocumentSchema.parse({feeds}));
}
