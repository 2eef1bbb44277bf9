import {z} from 'zod';

/** The operator's list of harmful apps. Phones download all of it and match it locally. */
export const appThreatListSchema = z.object({
  /** A digest of the entries. */
  version: z.string(),
  packages: z.array(z.string()),
  /** SHA-256 or SHA-1 fingerprints of signing certificates, in lowercase hex. */
  certificates: z.array(z.string()),
});
export type AppThreatList = z.infer<typeof appThreatListSchema>;

export const EMPTY_APP_THREAT_LIST: AppThreatList = {version: '', packages: [], certificates: []};
