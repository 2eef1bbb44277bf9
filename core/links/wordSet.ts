/** Splits a whitespace-separated table into a set. */
export function parseWordSet(table: string): ReadonlySet<string> {
  return new Set(table.trim().split(/\s+/));
}
