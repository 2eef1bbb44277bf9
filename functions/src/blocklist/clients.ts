import type {Request} from 'firebase-functions/https';
import type {Dependencies} from '../shared/dependencies';
import {requireIdToken, type Guard} from '../shared/httpEndpoints';
import {getBearerToken} from '../shared/requests';
import {sessionClaimsSchema, verifyIdToken, type Caller} from '../shared/sessions';
import {requireGatewayToken, hasGatewayToken} from '../vpn/gatewayTokens';

/** Admits a signed-in phone or a VPN gateway, without a document read for each request. */
export const requireFilterHostToken: Guard = (dependencies, request) =>
  (hasGatewayToken(request) ? requireGatewayToken : requireIdToken)(dependencies, request);

/** Returns the phone that sent `request`, or null for a gateway. */
export async function identifyDevice(
  dependencies: Dependencies,
  request: Request,
): Promise<Caller | null> {
  if (hasGatewayToken(request)) return null;
  const token = await verifyIdToken(dependencies, getBearerToken(request), {checkRevoked: false});
  return {userId: token.uid, deviceId: sessionClaimsSchema.parse(token).device_id};
}
