import {z} from 'zod';

/** The page that leads to the app in both stores, or undefined if the operator has none. */
export function readDownloadUrl(): string | undefined {
  return z
    .url({protocol: /^https$/, error: 'EXPO_PUBLIC_DOWNLOAD_URL must be an https address'})
    .optional()
    .parse(process.env.EXPO_PUBLIC_DOWNLOAD_URL || undefined);
}
