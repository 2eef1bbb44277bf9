import {
  ENVELOPE_HEADER,
  envelopeHeaderSchema,
  MAIL_GATEWAY_FUNCTION,
  smtpReplySchema,
} from '@porchlight/core/api/mailGateway';
import {SECOND_MS} from '@porchlight/core/time';
import type {MailHandler} from './gateway';

/** Longer than the function's own timeout, and shorter than the gateway's socket timeout. */
const REQUEST_TIMEOUT_MS = 90 * SECOND_MS;

/** Returns a handler that passes each command to the functions. */
export function createFunctionsClient(functionsUrl: string, secret: string): MailHandler {
  return async (envelope, messageBytes = Buffer.alloc(0)) => {
    const response = await fetch(`${functionsUrl}/${MAIL_GATEWAY_FUNCTION}`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${secret}`,
        'Content-Type': 'application/octet-stream',
        [ENVELOPE_HEADER]: envelopeHeaderSchema.encode(envelope),
      },
      body: messageBytes,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`${MAIL_GATEWAY_FUNCTION} answered ${response.status}`);
    }
    return smtpReplySchema.parse(await response.json());
  };
}
