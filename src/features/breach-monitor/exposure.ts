import type {Breach} from '@porchlight/core/schemas/breach';

interface Exposure {
  /** Matches the HIBP data classes of this kind, which are an open set. */
  pattern: RegExp;
  /** The data alone lets a criminal take money, an account or an identity. */
  isSevere: boolean;
  steps: string[];
}

/** Worst first. */
const EXPOSURES: Exposure[] = [
  {
    pattern:
      /government issued|passport|social security|driver'?s licen[cs]e|tax(ation)? (records|id)/i,
    isSevere: true,
    steps: [
      'Ask a credit agency to freeze or watch your credit, so nobody can borrow in your name.',
      'Tell the office that issued your ID.',
    ],
  },
  {
    pattern: /^(credit cards?( cvv)?|bank account numbers|pins)$/i,
    isSevere: true,
    steps: [
      'Call your bank on the number on your card. Ask if you need a new one.',
      'Check your statements for payments you don’t know.',
    ],
  },
  {
    pattern: /passwords|password hints|auth tokens/i,
    isSevere: true,
    steps: ['Change your password on that site.', 'Change it anywhere else you use it.'],
  },
  {
    pattern: /security questions/i,
    isSevere: true,
    steps: ['Change your security questions wherever you gave the same answers.'],
  },
  {
    pattern: /partial credit card/i,
    isSevere: false,
    steps: ['Don’t trust a caller just because they know part of your card number.'],
  },
  {
    pattern: /phone numbers/i,
    isSevere: false,
    steps: ['Expect scam calls and texts that know your name.'],
  },
];

const GENERAL_STEPS = [
  'Be wary of emails that seem to come from this site.',
  'Open the site yourself instead of tapping a link.',
];

/** Lower is worse. Data of no listed kind ranks last. */
function getRank(dataClass: string): number {
  const index = EXPOSURES.findIndex(({pattern}) => pattern.test(dataClass));
  return index === -1 ? EXPOSURES.length : index;
}

export function isSevereDataClass(dataClass: string): boolean {
  return EXPOSURES[getRank(dataClass)]?.isSevere ?? false;
}

export function sortDataClasses(dataClasses: readonly string[]): string[] {
  return [...dataClasses].sort((first, second) => getRank(first) - getRank(second));
}

export function getSuggestedSteps(dataClasses: readonly string[]): string[] {
  const ranks = new Set(dataClasses.map(getRank));
  const steps = EXPOSURES.flatMap((exposure, rank) => (ranks.has(rank) ? exposure.steps : []));
  return steps.length > 0 ? steps : GENERAL_STEPS;
}

/** Orders by the worst exposed data, then newest first. */
export function sortBreaches(breaches: readonly Breach[]): Breach[] {
  return breaches
    .map(breach => ({
      breach,
      rank: Math.min(EXPOSURES.length, ...breach.data_classes.map(getRank)),
    }))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        second.breach.breach_date.localeCompare(first.breach.breach_date),
    )
    .map(({breach}) => breach);
}
