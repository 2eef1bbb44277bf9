import {analyzeInput} from '@porchlight/core/messages/analyzeInput';
import {z} from 'zod';
import type {Classification} from '../classifier';

const recordSchema = z.object({text: z.string()});

/** Gives the Check tab's verdict. A `text` that holds only links has the riskiest link's reasons. */
export function classifyInput(record: unknown): Classification {
  const {risk, message, links} = analyzeInput(recordSchema.parse(record).text);
  return {risk, reasons: message?.reasons ?? links[0]?.reasons.map(reason => reason.code) ?? []};
}
