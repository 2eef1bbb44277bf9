import type {z} from 'zod';
import {tunnelConfigSchema} from './tunnelConfig';

/** The part of the tunnel's configuration that the DNS filter reads, on a phone or a gateway. */
export const filterSettingsSchema = tunnelConfigSchema.pick({
  safe_mode_on: true,
  adult_filter_on: true,
  overrides: true,
});
export type FilterSettings = z.infer<typeof filterSettingsSchema>;
