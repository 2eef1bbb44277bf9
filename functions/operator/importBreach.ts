import {createReadStream} from 'node:fs';
import {readFile, stat} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {parseBreachMetadata, type BreachMetadata} from '../src/breaches/breachMetadata';
import {importBreach} from '../src/breaches/importBreach';
import type {OperatorCommand} from './command';

const MAX_METADATA_BYTES = 1024 * 1024;
const USAGE = '<metadata.json> <addresses.csv>';

async function readMetadata(filePath: string): Promise<BreachMetadata> {
  if ((await stat(filePath)).size > MAX_METADATA_BYTES) {
    throw new RangeError(`${filePath} is too large for metadata. The arguments are ${USAGE}`);
  }
  const text = new TextDecoder('utf-8', {fatal: true});
  let json: unknown;
  try {
    json = JSON.parse(text.decode(await readFile(filePath)));
  } catch (cause) {
    // The parser's message quotes the file, which holds addresses if the arguments are swapped.
    const position = / at position \d+/.exec(String(cause))?.[0] ?? '';
    throw new SyntaxError(
      `${filePath} is not valid JSON${position}. Save one object as UTF-8, without comments or trailing commas.`,
      {cause},
    );
  }
  return parseBreachMetadata(json);
}

export const importBreachCommand: OperatorCommand = {
  name: 'import-breach',
  usage: USAGE,
  summary: 'Adds a breach to the corpus. Run it again to resume. Needs HASH_KEY.',
  async run({firestore}, args) {
    const [metadataPath, addressPath, ...extra] = parseArgs({
      args,
      allowPositionals: true,
    }).positionals;
    if (!metadataPath || !addressPath || extra.length > 0) {
      throw new TypeError(`Usage: import-breach ${USAGE}`);
    }
    const metadata = await readMetadata(metadataPath);
    const {totalCount, skippedCount} = await importBreach(firestore, {
      metadata,
      openAddressFile: () => createReadStream(addressPath, 'utf8'),
      onProgress: progress =>
        console.error(`Stored ${progress.importedCount} of ${progress.totalCount} addresses`),
    });
    console.log(`Published "${metadata.name}" with ${totalCount} addresses.`);
    if (skippedCount > 0) {
      console.log(`Skipped ${skippedCount} cells that contain "@" and are not an address.`);
    }
  },
};
