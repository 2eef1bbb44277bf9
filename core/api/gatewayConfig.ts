import {z} from 'zod';

/** A URL that receives a secret. Plain HTTP is allowed only on the loopback interface. */
export const secureUrlSchema = z
  .url()
  .regex(/^(https:\/\/|http:\/\/127\.0\.0\.1(:\d+)?(\/|$))/, 'Expected an https URL');

export const functionsUrlSchema = secureUrlSchema.transform(url => url.replace(/\/+$/, ''));

/** Throws an error that names each invalid variable of `environment`. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
