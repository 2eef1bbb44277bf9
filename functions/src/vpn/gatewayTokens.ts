import {randomBytes} from 'node:crypto';
import {MINUTE_MS} from '@porchlight/core/time';
import type {Request} from 'firebase-functions/https';
import type {Dependencies} from '../shared/dependencies';
import {RequestError} from '../shared/errors';
import type {Guard} from '../shared/httpEndpoints';
import {computeSha256} from '../shared/keyedHash';
import {createRefreshingCache} from '../shared/refreshingCache';
import {getBearerToken} from '../shared/requests';
import {readRegions} from './documents';

/** Each region has its own token, so that one gateway cannot read another's peers. */
const TOKEN_PREFIX = 'gateway_';
const TOKEN_BYTES = 32;

const getCachedRegions = createRefreshingCache(MINUTE_MS, readRegions);

export function createGatewayToken(): string {
  return TOKEN_PREFIX + randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashGatewayToken(token: string): string {
  return computeSha256(token);
}

export function hasGatewayToken(request: Request): boolean {
  return getBearerToken(request)?.startsWith(TOKEN_PREFIX) ?? false;
}

/** Returns the id of the region whose gateway sent `request`. A new token works within a minute. */
export async function identifyGateway(
  dependencies: Dependencies,
  request: Request,
): Promise<string> {
  const tokenHash = hashGatewayToken(getBearerToken(request) ?? '');
  const region = (await getCachedRegions(dependencies)).find(
    ({token_hash}) => token_hash === tokenHash,
  );
  if (!region) {
    throw new RequestError('unauthenticated', 'The gateway token belongs to no region', {
      reason: 'invalid_token',
    });
  }
  return region.id;
}

export const requireGatewayToken: Guard = async (dependencies, request) => {
  await identifyGateway(dependencies, request);
};
