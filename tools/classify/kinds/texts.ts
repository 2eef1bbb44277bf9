import {analyzeMessage} from '@porchlight/core/messages/analyzeMessage';
import {z} from 'zod';
import type {Classification} from '../classifier';

const recordSchema = z.object({text: z.string()});

export function classify(record: unknown): Classification {
  return analyzeMessage(recordSchema.parse(record).text);
}
