import {analyzeEmail} from '@porchlight/core/email/analyzeEmail';
import {z} from 'zod';
import type {Classification} from '../classifier';

const recordSchema = z.object({rawMessage: z.string()});

export function classifyInput(record: unknown): Promise<Classification> {
  const rawMessage = new TextEncoder().encode(recordSchema.parse(record).rawMessage);
  // The receiving provider is unknown here, so the topmost Authentication-Results is trusted.
  return analyzeEmail(rawMessage, {authservId: null});
}
