import type {Response} from 'express';
import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import {bindSecrets, getDependencies, type Dependencies, type SettingsOption} from './dependencies';
import {RequestError} from './errors';
import {areSecretsEqual} from './keyedHash';
import {assertRequestSize, getBearerToken, type SizeLimitOption} from './requests';
import {verifyIdToken} from './sessions';

/** Throws a `RequestError` unless the request may proceed. */
export type Guard = (dependencies: Dependencies, request: Request) => Promise<void> | void;

/** Admits `Authorization: Bearer <ID token>`, for data that belongs to no user. */
export const requireIdToken: Guard = async (dependencies, request) => {
  await verifyIdToken(dependencies, getBearerToken(request), {checkRevoked: false});
};

/** Admits `Authorization: Bearer <secret>`, which one of our gateways sends. */
export function createGatewayGuard(getSecret: () => string): Guard {
  return (_dependencies, request) => {
    if (!areSecretsEqual(getBearerToken(request) ?? '', getSecret())) {
      throw new RequestError('unauthenticated', 'The gateway secret is missing or wrong', {
        reason: 'invalid_secret',
      });
    }
  };
}

/** For binary bodies and gateways. A `RequestError` is answered in the callable error format. */
export function createHttpEndpoint(
  guard: Guard,
  handler: (dependencies: Dependencies, request: Request, response: Response) => Promise<void>,
  {maxRequestBytes, ...options}: HttpsOptions & SettingsOption & SizeLimitOption = {},
): HttpsFunction {
  return onRequest(bindSecrets(options), async (request, response) => {
    try {
      const dependencies = getDependencies();
      assertRequestSize(request, maxRequestBytes);
      await guard(dependencies, request);
      await handler(dependencies, request, response);
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      response.status(error.httpErrorCode.status).json({error: error.toJSON()});
    }
  });
}
