import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';

export const MAX_DEVICE_NAME_LENGTH = 80;

export const platformSchema = z.enum(['android', 'ios']);
export type DevicePlatform = z.infer<typeof platformSchema>;

/** `users/{userId}/devices/{deviceId}`, created at sign-in and then updated by its owner. */
export const deviceSchema = z.object({
  id: idSchema,
  user_id: idSchema,
  platform: platformSchema,
  name: z.string().min(1).max(MAX_DEVICE_NAME_LENGTH),
  push_token: z.string().nullable(),
  safe_mode_on: z.boolean(),
  adult_filter_on: z.boolean(),
  vpn_region: z.string().nullable(),
  last_contact_at: timestampSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceIdentitySchema = z.strictObject(
  deviceSchema.pick({id: true, platform: true, name: true}).shape,
);
export type DeviceIdentity = z.infer<typeof deviceIdentitySchema>;
