import {z} from 'zod';
import {MAX_ACCOUNT_COUNT} from '../../schemas/authAccount';
import {BACKUP_FORMAT, BACKUP_VERSION, backupFileSchema, type BackupFile} from '../backup';
import {skipMalformedEntry, type ParsedEntry} from '../entry';
import {parseOtpauthUri} from '../otpauth';
import {ImportError} from './importError';
import {parseJsonExport, type JsonExport} from './jsonExports';

/** Aegis embeds an icon in each entry, so real exports reach several megabytes. */
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

export type ImportFile =
  | JsonExport
  | {source: 'uri_list'; entries: ParsedEntry[]}
  | {source: 'backup'; backup: BackupFile};

const backupHeaderSchema = z.object({format: z.literal(BACKUP_FORMAT), version: z.number()});

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new ImportError('not_utf8');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('damaged');
  }
}

function parseJsonFile(json: unknown): ImportFile {
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) {
    return parseJsonExport(json);
  }
  const backup = backupFileSchema.safeParse(json);
  if (!backup.success) {
    throw new ImportError(header.data.version > BACKUP_VERSION ? 'newer_version' : 'damaged');
  }
  return {source: 'backup', backup: backup.data};
}

/** Reads one otpauth URI a line, as Ente Auth and other apps export them. */
function parseUriList(text: string): ImportFile {
  if (!/^[^\S\r\n]*otpauth:/im.test(text)) {
    throw new ImportError('unrecognized');
  }
  const entries: ParsedEntry[] = [];
  for (const [lineIndex, line] of text.split(/\r\n|\r|\n/).entries()) {
    if (line.trim() !== '') {
      entries.push(parseOtpauthUri(line) ?? skipMalformedEntry(`Line ${lineIndex + 1}`));
    }
    if (entries.length > MAX_ACCOUNT_COUNT) {
      throw new ImportError('too_many_accounts');
    }
  }
  return {source: 'uri_list', entries};
}

/** Recognizes a backup or another app's export by its content. Throws `ImportError`. */
export function parseImportFile(bytes: Uint8Array): ImportFile {
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw new ImportError('too_large');
  }
  const text = decodeText(bytes);
  const trimmedText = text.trim();
  if (trimmedText === '') {
    throw new ImportError('empty');
  }
  const file = trimmedText.startsWith('{')
    ? parseJsonFile(parseJson(trimmedText))
    : parseUriList(text);
  if (file.source !== 'backup' && file.entries.length === 0) {
    throw new ImportError('empty');
  }
  return file;
}
