import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';

/** Reads the non-empty lines of a UTF-8 file, which is gzipped if `path` ends in `.gz`. */
export function readLines(path: string): string[] {
  const bytes = readFileSync(path);
  const text = new TextDecoder('utf-8', {fatal: true}).decode(
    path.endsWith('.gz') ? gunzipSync(bytes) : bytes,
  );
  return text.split(/\r?\n/).filter(line => line !== '');
}

/** Reads `columns` from a TSV file with a header row and no quoting. */
export function readTsv<Column extends string>(
  path: string,
  columns: readonly Column[],
): Record<Column, string>[] {
  const [header = [], ...rows] = readLines(path).map(line => line.split('\t'));
  return rows.map((cells, rowIndex) => {
    const entries = columns.map(column => {
      const cell = cells[header.indexOf(column)];
      if (cell === undefined) {
        throw new Error(`${path}: data row ${rowIndex + 1} has no column "${column}"`);
      }
      return [column, cell];
    });
    return Object.fromEntries(entries) as Record<Column, string>;
  });
}

/** Assigns every example with the same `groupKey` to the same cross-validation fold. */
export function getFoldIndex(groupKey: string, foldCount: number): number {
  return createHash('sha256').update(groupKey).digest().readUInt32BE() % foldCount;
}
