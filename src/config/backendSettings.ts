import {z} from 'zod';

const backendSettingsSchema = z.object({
  apiKey: z.string().min(1),
  projectId: z.string().min(1),
  /** The address under which each function has its own path, without a trailing slash. */
  functionsUrl: z.url().overwrite(url => url.replace(/\/+$/, '')),
  /** Exchanges a refresh token for an ID token; the tunnel calls it while the app is closed. */
  tokenUrl: z.url().default('https://securetoken.googleapis.com/v1/token'),
});
export type BackendSettings = z.infer<typeof backendSettingsSchema>;

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression when it builds the bundle. */
export function readBackendSettings(): BackendSettings {
  const result = backendSettingsSchema.safeParse({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  });
  if (!result.success) {
    throw new Error(
      `Invalid settings in .env (see .env.example):\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
