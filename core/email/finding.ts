import type {EmailSignal} from './emailVerdict';

/** One piece of evidence. See `scoreEmail.ts` for the scale of `points`. */
export interface Finding {
  signal: EmailSignal;
  points: number;
}

/** Sums the highest points of each signal, so that repeating one signal adds nothing. */
export function sumPoints(findings: readonly Finding[]): number {
  const pointsBySignal = new Map<EmailSignal, number>();
  for (const {signal, points} of findings) {
    pointsBySignal.set(signal, Math.max(points, pointsBySignal.get(signal) ?? 0));
  }
  return [...pointsBySignal.values()].reduce((sum, points) => sum + points, 0);
}
