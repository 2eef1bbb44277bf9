import {analyzeLink} from '@porchlight/core/links/analyzeLink';
import {extractLinks} from '@porchlight/core/links/extractLinks';
import {MAX_MESSAGE_LENGTH} from '@porchlight/core/messages/messageVerdict';
import {compareRisks} from '@porchlight/core/schemas/risk';
import {z} from 'zod';
import type {Classification} from '../classifier';

const recordSchema = z.object({url: z.string().max(MAX_MESSAGE_LENGTH)});

/** Reads `url` as the Check tab does. With several links, the riskiest decides. */
export function classifyInput(record: unknown): Classification {
  const {url} = recordSchema.parse(record);
  const extractedUrls = extractLinks(url).map(link => link.url);
  const [verdict] = (extractedUrls.length > 0 ? extractedUrls : [url])
    .flatMap(candidate => analyzeLink(candidate) ?? [])
    .sort((first, second) => compareRisks(second.risk, first.risk));
  return verdict === undefined
    ? {risk: 'none', reasons: ['not_a_link']}
    : {risk: verdict.risk, reasons: verdict.reasons.map(reason => reason.code)};
}
