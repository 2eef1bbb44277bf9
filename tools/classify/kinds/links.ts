import {analyzeLink} from '@porchlight/core/links/analyzeLink';
import {extractLinks} from '@porchlight/core/links/extractLinks';
import {z} from 'zod';
import type {Classification} from '../classifier';

const recordSchema = z.object({url: z.string()});

export function classify(record: unknown): Classification {
  const {url} = recordSchema.parse(record);
  const verdict = analyzeLink(url) ?? analyzeLink(extractLinks(url)[0]?.url ?? '');
  return verdict === null
    ? {risk: 'none', reasons: ['not_a_link']}
    : {risk: verdict.risk, reasons: verdict.reasons.map(reason => reason.code)};
}
