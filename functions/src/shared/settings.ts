import {parseEnvironment} from '@porchlight/core/api/gatewayConfig';
import {z} from 'zod';

export interface Settings<Values> {
  /** The Secret Manager secrets that a function must bind before it calls `get`. */
  secretNames: string[];
  /** Returns the validated values, or throws an error that names each invalid variable. */
  get(): Values;
}

/**
 * Declares a feature's environment variables and secrets. They are read on first use, because the
 * Firebase CLI loads this code without them when it discovers the functions.
 */
export function defineSettings<
  Variables extends z.ZodRawShape = Record<never, never>,
  Secrets extends z.ZodRawShape = Record<never, never>,
>(definition: {
  variables?: Variables;
  secrets?: Secrets;
}): Settings<z.output<z.ZodObject<Variables & Secrets>>> {
  const schema = z.object({...definition.variables, ...definition.secrets} as Variables & Secrets);
  let values: z.output<typeof schema> | undefined;

  return {
    secretNames: Object.keys(definition.secrets ?? {}),
    get: () => (values ??= parseEnvironment(schema, process.env)),
  };
}

/** A key or shared secret, such as the output of `openssl rand -hex 32`. */
export const secretKeySchema = z.string().min(32);
