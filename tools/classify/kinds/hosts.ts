import {classifyHost} from '@porchlight/core/links/classifyHost';
import {cleanLinkText} from '@porchlight/core/links/cleanText';
import {normalizeHost} from '@porchlight/core/links/host';
import {z} from 'zod';
import type {Classification} from '../classifier';

const recordSchema = z.object({host: z.string()});

/** `high` means that the DNS filter blocks the host, and the reason is the block's category. */
export function classifyInput(record: unknown): Classification {
  const host = normalizeHost(cleanLinkText(recordSchema.parse(record).host).text);
  if (host === null) {
    return {risk: 'none', reasons: ['not_a_host']};
  }
  const category = classifyHost(host);
  return category === null ? {risk: 'none', reasons: []} : {risk: 'high', reasons: [category]};
}
