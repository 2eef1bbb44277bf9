import {z} from 'zod';
import {blockEventSchema} from '../schemas/blockEvent';
import {idSchema, timestampSchema} from '../schemas/fields';
import {tunnelConfigSchema} from '../schemas/tunnelConfig';
import {safeModeStatusSchema, vpnStatusSchema, vpnStopCauseSchema} from '../schemas/tunnelStatus';
import {decodeJson, encodeJson} from '../jsonBytes';

/** The directory that the app and the tunnel share. Writes are atomic, and there are no locks. */
export interface FileStore {
  /** True if `readFile` returns a memory mapping rather than a copy. */
  mapsFiles?: boolean;
  readFile(name: string): Promise<Uint8Array | null>;
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
}

interface JsonFile<Content> {
  name: string;
  schema: z.ZodType<Content>;
}

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({version: z.literal(FORMAT_VERSION), content: z.unknown()});

const storedConfigSchema = z.object({
  /** Increases with each change of `config`. */
  revision: z.int(),
  config: tunnelConfigSchema,
});

const tunnelStateSchema = z.object({
  config_revision: z.int(),
  safe_mode: safeModeStatusSchema,
  vpn: vpnStatusSchema,
  vpn_session: z
    .object({
      requested_at: timestampSchema,
      byte_count: z.int().nonnegative(),
      failure: vpnStopCauseSchema.nullable(),
    })
    .nullable(),
  is_lockdown_enabled: z.boolean(),
  gateway_list_built_at: timestampSchema.nullable(),
  unchecked_count: z.int().nonnegative(),
  /** Starts of the local filter since it last ran long enough to count as stable. */
  filter_start_count: z.int().nonnegative(),
});
export type TunnelState = z.infer<typeof tunnelStateSchema>;

export const INITIAL_TUNNEL_STATE: TunnelState = {
  config_revision: 0,
  safe_mode: {state: 'off', cause: null},
  vpn: {state: 'off', cause: null},
  vpn_session: null,
  is_lockdown_enabled: false,
  gateway_list_built_at: null,
  unchecked_count: 0,
  filter_start_count: 0,
};

/** Only the app writes these two. */
export const CONFIG_FILE = {name: 'config.json', schema: storedConfigSchema};
export const ACKNOWLEDGED_IDS_FILE = {name: 'acknowledged.json', schema: z.array(idSchema)};

/** Only the tunnel writes these two. */
export const STATE_FILE = {name: 'state.json', schema: tunnelStateSchema};
export const EVENTS_FILE = {name: 'events.json', schema: z.array(blockEventSchema)};

/** Either side replaces the list, and then its build time, so that a status need not read the list. */
export const BLOCKLIST_FILE_NAME = 'blocklist.bin';
export const LIST_BUILT_AT_FILE = {name: 'list-built-at.json', schema: timestampSchema};

/** Returns null if the file is missing, corrupt or of another version. Rejects if reading fails. */
export async function readJsonFile<Content>(
  store: FileStore,
  file: JsonFile<Content>,
): Promise<Content | null> {
  const bytes = await store.readFile(file.name);
  if (bytes === null) return null;
  try {
    return file.schema.parse(envelopeSchema.parse(decodeJson(bytes)).content);
  } catch {
    return null;
  }
}

export function writeJsonFile<Content>(
  store: FileStore,
  file: JsonFile<Content>,
  content: Content,
): Promise<void> {
  return store.writeFile(file.name, encodeJson({version: FORMAT_VERSION, content}));
}
