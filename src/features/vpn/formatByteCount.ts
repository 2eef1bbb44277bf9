const UNITS = ['KB', 'MB', 'GB', 'TB'];
const UNIT_FACTOR = 1000;

/** "48.2 MB", in the decimal units that phone plans use. */
export function formatByteCount(byteCount: number): string {
  const exponent = Math.floor(Math.log10(Math.max(byteCount, UNIT_FACTOR)) / 3);
  const unitIndex = Math.min(exponent, UNITS.length) - 1;
  const value = byteCount / UNIT_FACTOR ** (unitIndex + 1);
  return `${value.toFixed(unitIndex === 0 ? 0 : 1)} ${UNITS[unitIndex]}`;
}
