import {IDEMPOTENCY_KEY_FIELD, type Callable} from '@porchlight/core/api/callable';
import {idSchema} from '@porchlight/core/schemas/fields';
import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import {z} from 'zod';
import {bindSecrets, getDependencies, type Dependencies, type SettingsOption} from './dependencies';
import {applyOnce} from './idempotency';
import {
  assertRequestSize,
  getBearerToken,
  getIpAddress,
  parseRequest,
  type SizeLimitOption,
} from './requests';
import {verifySession, type Caller} from './sessions';

type Options = CallableOptions & SettingsOption & SizeLimitOption;
type EntryPoint = CallableFunction<unknown, Promise<unknown>>;

type Handler<Identity, Request extends z.ZodType, Response extends z.ZodType> = (
  dependencies: Dependencies,
  identity: Identity,
  request: z.output<Request>,
) => Promise<z.input<Response>>;

export interface AnonymousCaller {
  ipAddress: string;
}

const envelopeSchema = z.looseObject({[IDEMPOTENCY_KEY_FIELD]: idSchema.optional()});

function createEntryPoint(
  {maxRequestBytes, ...options}: Options,
  respond: (dependencies: Dependencies, call: CallableRequest<unknown>) => Promise<unknown>,
): EntryPoint {
  return onCall<unknown, Promise<unknown>>(bindSecrets(options), async call => {
    assertRequestSize(call.rawRequest, maxRequestBytes);
    return respond(getDependencies(), call);
  });
}

/** The default: needs a live session, and applies a request with an idempotency key once. */
export function createCallable<Request extends z.ZodType, Response extends z.ZodType>(
  definition: Callable<Request, Response>,
  handler: Handler<Caller, Request, Response>,
  options: Options = {},
): EntryPoint {
  return createEntryPoint(options, async (dependencies, call) => {
    const caller = await verifySession(dependencies, getBearerToken(call.rawRequest));
    const {[IDEMPOTENCY_KEY_FIELD]: key, ...data} = parseRequest(envelopeSchema, call.data);
    const request = parseRequest(definition.requestSchema, data);
    const runHandler = (): Promise<unknown> => handler(dependencies, caller, request);
    return key
      ? applyOnce(
          dependencies,
          {userId: caller.userId, key: `${definition.name}-${key}`},
          runHandler,
        )
      : runHandler();
  });
}

/** For sign-in: anyone may call, so `handler` must limit the rate. */
export function createPublicCallable<Request extends z.ZodType, Response extends z.ZodType>(
  definition: Callable<Request, Response>,
  handler: Handler<AnonymousCaller, Request, Response>,
  options: Options = {},
): EntryPoint {
  return createEntryPoint(options, async (dependencies, call) => {
    const caller = {ipAddress: getIpAddress(call.rawRequest)};
    return handler(dependencies, caller, parseRequest(definition.requestSchema, call.data));
  });
}
