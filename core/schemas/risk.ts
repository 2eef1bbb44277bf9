import {z} from 'zod';

/** In ascending order. */
export const RISK_LEVELS = ['none', 'low', 'medium', 'high'] as const;

export const riskSchema = z.enum(RISK_LEVELS);
export type Risk = z.infer<typeof riskSchema>;

/** Negative when `first` is the lower risk, as `Array.prototype.sort` expects. */
export function compareRisks(first: Risk, second: Risk): number {
  return RISK_LEVELS.indexOf(first) - RISK_LEVELS.indexOf(second);
}

export function getHighestRisk(risks: readonly Risk[]): Risk {
  return risks.reduce(
    (highest, risk) => (compareRisks(risk, highest) > 0 ? risk : highest),
    'none',
  );
}
