import type {MailProvider} from '@porchlight/core/schemas/mailbox';
import {z} from 'zod';
import {SAMPLE_MESSAGE_NAMES} from './sampleMessages';
import {MAIL_PROVIDERS_PATH} from './settings';

const mailFaultSchema = z.object({
  type: z.enum(['rate_limit', 'server_error', 'invalid_body', 'connection_reset']),
  /** The number of requests that fail. Without it, the fault lasts until it is cleared. */
  requestCount: z.int().positive().optional(),
  /** Limits the fault to requests whose decoded path contains this text. */
  pathPart: z.string().optional(),
  retryAfterSeconds: z.number().optional(),
});
export type MailFault = z.infer<typeof mailFaultSchema>;

/** What the control panel and the tests can do to one account. */
export const mailCommandSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('deliver_sample'), name: z.enum(SAMPLE_MESSAGE_NAMES)}),
  z.object({type: z.literal('deliver'), rawMessage: z.string(), ageMs: z.number().default(0)}),
  z.object({type: z.literal('set_fault'), fault: mailFaultSchema.nullable()}),
  z.object({type: z.enum(['inspect', 'expire_access_token', 'expire_grant', 'expire_cursor'])}),
]);
export type MailCommand = z.input<typeof mailCommandSchema>;

/** The account as its owner's mail app would show it. */
export interface AccountSnapshot {
  refreshTokens: string[];
  messages: {subject: string; location: 'inbox' | 'junk'; labels: string[]}[];
}

/** The path to which a `MailCommand` is posted. The response is an `AccountSnapshot`. */
export function getAccountPath({
  provider,
  address,
}: {
  provider: MailProvider;
  address: string;
}): string {
  return `${MAIL_PROVIDERS_PATH}/accounts/${provider}/${encodeURIComponent(address)}`;
}
