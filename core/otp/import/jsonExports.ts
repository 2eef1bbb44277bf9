import {z} from 'zod';
import {MAX_ACCOUNT_COUNT} from '../../schemas/authAccount';
import {parseEntry, skipMalformedEntry, type ParsedEntry, type RawEntry} from '../entry';
import {ImportError} from './importError';

const textSchema = z
  .string()
  .nullish()
  .transform(text => text ?? '');
const settingSchema = z.union([z.string(), z.number()]).nullish();
const entriesSchema = z.array(z.unknown());

const aegisEntrySchema = z
  .object({
    type: z.string(),
    name: textSchema,
    issuer: textSchema,
    info: z.object({
      secret: textSchema,
      algo: settingSchema,
      digits: settingSchema,
      period: settingSchema,
    }),
  })
  .transform(({type, name, issuer, info}): RawEntry => ({
    ...info,
    type,
    issuer,
    account: name,
    algorithm: info.algo,
  }));

const twoFasEntrySchema = z
  .object({
    name: textSchema,
    secret: textSchema,
    otp: z
      .object({
        account: textSchema,
        issuer: textSchema,
        tokenType: settingSchema,
        algorithm: settingSchema,
        digits: settingSchema,
        period: settingSchema,
      })
      .nullish(),
  })
  .transform(({name, secret, otp}): RawEntry => ({
    ...otp,
    type: otp?.tokenType,
    issuer: name || (otp?.issuer ?? ''),
    account: otp?.account ?? '',
    secret,
  }));

const encryptedExportSchema = z.union([
  // Aegis, 2FAS and Ente Auth, in that order.
  z.object({header: z.object({slots: z.array(z.unknown())}), db: z.string()}),
  z.object({servicesEncrypted: z.string().min(1)}),
  z.object({kdfParams: z.object({}), encryptedData: z.string()}),
]);
const aegisExportSchema = z.object({db: z.object({entries: entriesSchema})});
const twoFasExportSchema = z.object({services: entriesSchema});

export interface JsonExport {
  source: 'aegis' | '2fas';
  entries: ParsedEntry[];
}

function parseEntries(entries: unknown[], entrySchema: z.ZodType<RawEntry>): ParsedEntry[] {
  if (entries.length > MAX_ACCOUNT_COUNT) {
    throw new ImportError('too_many_accounts');
  }
  return entries.map((entry, index) => {
    const result = entrySchema.safeParse(entry);
    return result.success ? parseEntry(result.data) : skipMalformedEntry(`Entry ${index + 1}`);
  });
}

/** Reads a plain Aegis or 2FAS export, and throws `ImportError` for any other JSON. */
export function parseJsonExport(json: unknown): JsonExport {
  if (encryptedExportSchema.safeParse(json).success) {
    throw new ImportError('encrypted_export');
  }
  const aegis = aegisExportSchema.safeParse(json);
  if (aegis.success) {
    return {source: 'aegis', entries: parseEntries(aegis.data.db.entries, aegisEntrySchema)};
  }
  const twoFas = twoFasExportSchema.safeParse(json);
  if (twoFas.success) {
    return {source: '2fas', entries: parseEntries(twoFas.data.services, twoFasEntrySchema)};
  }
  throw new ImportError('unrecognized');
}
