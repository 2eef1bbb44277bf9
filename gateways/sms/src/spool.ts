import {randomUUID} from 'node:crypto';
import {readdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {DAY_MS} from '@porchlight/core/time';
import {z} from 'zod';

export const MAX_REQUEST_AGE_MS = DAY_MS;
const FILE_EXTENSION = '.json';

/** One file, named `<epoch milliseconds>-<random id>.json`. */
const spooledRequestSchema = z.object({
  version: z.literal(1),
  method: z.string(),
  query: z.string(),
  headers: z.record(z.string(), z.string()),
  body_base64: z.base64(),
});
export type SpooledRequest = z.infer<typeof spooledRequestSchema>;

export interface SpoolOptions {
  directory: string;
  clock: {now(): number};
}

/** The rename keeps a reader from seeing half a file. */
export async function addToSpool(
  {directory, clock}: SpoolOptions,
  request: SpooledRequest,
): Promise<void> {
  const filePath = path.join(directory, `${clock.now()}-${randomUUID()}`);
  await writeFile(filePath, JSON.stringify(request), {mode: 0o600, flush: true});
  await rename(filePath, filePath + FILE_EXTENSION);
}

/** Offers each request to `deliver`, oldest first, and removes it unless that fails. */
export async function drainSpool(
  {directory, clock}: SpoolOptions,
  deliver: (request: SpooledRequest) => Promise<void>,
): Promise<void> {
  for (const fileName of (await readdir(directory)).sort()) {
    const filePath = path.join(directory, fileName);
    try {
      if (clock.now() - Number.parseInt(fileName, 10) >= MAX_REQUEST_AGE_MS) {
        console.error(`sms_expired: ${fileName}`);
        await rm(filePath);
      } else if (fileName.endsWith(FILE_EXTENSION)) {
        await deliver(spooledRequestSchema.parse(JSON.parse(await readFile(filePath, 'utf8'))));
        await rm(filePath);
      }
    } catch (error) {
      // The message of a JSON error quotes the file.
      const cause = error instanceof SyntaxError ? error.name : String(error);
      console.error(`sms_deferred: ${fileName}: ${cause}`);
    }
  }
}
