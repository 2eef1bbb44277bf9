import {getClientNetwork} from '@porchlight/core/api/clientNetwork';
import type {Request} from 'firebase-functions/https';
import {z} from 'zod';
import {RequestError} from './errors';

const DEFAULT_MAX_REQUEST_BYTES = 16 * 1024;

export interface SizeLimitOption {
  /** The largest request body that is accepted. The default is 16 KiB. */
  maxRequestBytes?: number;
}

export function assertRequestSize(request: Request, maxBytes = DEFAULT_MAX_REQUEST_BYTES): void {
  // A request without a body has no rawBody.
  const byteCount = (request.rawBody as Buffer | undefined)?.length ?? 0;
  if (byteCount > maxBytes) {
    throw new RequestError(
      'invalid-argument',
      `The request body must be at most ${maxBytes} bytes, received ${byteCount}`,
      {reason: 'request_too_large'},
    );
  }
}

/** Returns `data` as `schema` outputs it, or throws `invalid-argument` naming the invalid fields. */
export function parseRequest<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
): z.output<Schema> {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new RequestError('invalid-argument', z.prettifyError(result.error), {
      reason: 'invalid_request',
    });
  }
  return result.data;
}

export function getBearerToken(request: Request): string | undefined {
  return request.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
}

/**
 * Returns the caller's IPv4 address or IPv6 network. Google's front end appends the peer's address
 * to X-Forwarded-For; the caller controls the rest.
 */
export function getIpAddress(request: Request): string {
  const forwardedAddress = request.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return getClientNetwork(forwardedAddress || (request.socket.remoteAddress ?? 'unknown'));
}
