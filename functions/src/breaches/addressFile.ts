import {emailAddressSchema} from '@porchlight/core/schemas/fields';

const CELL_SEPARATOR = /[,;\t|\r\n]/;
const MAX_CELL_LENGTH = 1024 * 1024;

/** `Ann <ann@mail.test>`, `"ann@mail.test"`, `mailto:ann@mail.test` and `ann@mail.test:password`. */
const ADDRESS_IN_CELL = /(?:^|<)[\s"']*(?:mailto:)?([^\s"<>:]+@[^\s"'<>:]+)[\s"']*(?:$|>|:)/i;
const MAX_ADDRESS_CELL_LENGTH = 1024;

/** Splits on every separator alike, so that a file of one long line also needs constant memory. */
async function* readCells(chunks: AsyncIterable<string>): AsyncGenerator<string[]> {
  let unfinishedCell = '';
  for await (const chunk of chunks) {
    const cells = (unfinishedCell + chunk).split(CELL_SEPARATOR);
    unfinishedCell = cells.pop() ?? '';
    if (unfinishedCell.length > MAX_CELL_LENGTH) {
      throw new RangeError(`The address file has a cell of over ${MAX_CELL_LENGTH} characters`);
    }
    yield cells;
  }
  yield [unfinishedCell];
}

function parseAddress(cell: string): string | null {
  const text = cell.length <= MAX_ADDRESS_CELL_LENGTH ? ADDRESS_IN_CELL.exec(cell)?.[1] : undefined;
  return emailAddressSchema.safeParse(text).data ?? null;
}

/**
 * Yields, for each cell that contains `@`, its normalised address, or null if it is not one. Titles,
 * headers, names and blank lines contain none, so columns and their order do not matter.
 */
export async function* readAddresses(chunks: AsyncIterable<string>): AsyncGenerator<string | null> {
  for await (const cells of readCells(chunks)) {
    yield* cells.filter(cell => cell.includes('@')).map(parseAddress);
  }
}
