import {z} from 'zod';

/** What modules/app-inventory reports about one installed app. */
export const installedAppSchema = z.object({
  packageName: z.string(),
  name: z.string(),
  isSystem: z.boolean(),
  isEnabled: z.boolean(),
  /** False when the permissions and certificates could not be read. */
  isComplete: z.boolean(),
  /** The package that started the installation, or null when Android does not know it. */
  installer: z.string().nullable(),
  /** The installer holds INSTALL_PACKAGES, which only the phone's vendor can grant. */
  isInstallerPrivileged: z.boolean(),
  /** SHA-256 and SHA-1 fingerprints in lowercase hex, the original certificate first. */
  certificates: z.array(z.string()),
  requestedPermissions: z.array(z.string()),
  grantedPermissions: z.array(z.string()),
  hasLauncherIcon: z.boolean(),
  hasAccessibilityService: z.boolean(),
  isAccessibilityEnabled: z.boolean(),
  /** The service declares that it assists people with disabilities, which Google Play reviews. */
  isAccessibilityTool: z.boolean(),
  hasAutofillService: z.boolean(),
  isDeviceAdmin: z.boolean(),
  hasNotificationAccess: z.boolean(),
});
export type InstalledApp = z.infer<typeof installedAppSchema>;
