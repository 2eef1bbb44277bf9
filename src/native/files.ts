/** Files that only this app reads, that OS backups leave out, and that an uninstall removes. */
export interface PrivateDirectory {
  /** Resolves to null only if the file does not exist; any other failure rejects. */
  readText(name: string): Promise<string | null>;
  /** Writes and flushes. An interruption can truncate the file: see `writeFileAtomically`. */
  writeText(name: string, text: string): Promise<void>;
  /** Replaces `targetName` atomically. */
  renameFile(sourceName: string, targetName: string): Promise<void>;
}

export type PickedFile =
  {status: 'picked'; bytes: Uint8Array} | {status: 'too_large'} | {status: 'cancelled'};

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export type ShareResult = 'shared' | 'cancelled';

export interface Files {
  privateDirectory: PrivateDirectory;
  /** Opens the system's file picker. A file over `maxBytes` is not read. */
  pickFile(maxBytes: number): Promise<PickedFile>;
  /** Opens the share sheet, from which the user saves or sends the file. */
  shareFile(file: SharedFile): Promise<ShareResult>;
  /** Deletes the copies that `shareFile` keeps for the receiving app. */
  deleteSharedFiles(): Promise<void>;
  shareText(text: string): Promise<ShareResult>;
}

/** Leaves either the previous or the new text in `name`. Callers serialize writes to one name. */
export async function writeFileAtomically(
  directory: PrivateDirectory,
  name: string,
  text: string,
): Promise<void> {
  const temporaryName = `${name}.tmp`;
  await directory.writeText(temporaryName, text);
  if ((await directory.readText(temporaryName)) !== text) {
    throw new Error(`${temporaryName} differs from the text that was written`);
  }
  await directory.renameFile(temporaryName, name);
}
