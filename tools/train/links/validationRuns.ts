export const PART_COUNT = 3;

/** A run tests on one of `PART_COUNT` parts of the campaigns, and trains without `unseenSources`. */
export interface ValidationRun {
  /** Runs with equal seeds divide the campaigns in the same way. */
  seed: string;
  partIndex: number;
  unseenSources: readonly string[];
}

export const VALIDATION_RUNS: readonly ValidationRun[] = [
  {seed: 'test', partIndex: 0, unseenSources: []},
  {
    seed: 'test',
    partIndex: 1,
    unseenSources: [
      'tweetfeed',
      'durablenapkin',
      'majestic-tail',
      'oxcgrt',
      'kagi-bangs',
      'justdeleteme',
      'alltheplaces',
      'simple-icons',
    ],
  },
  {
    seed: 'test',
    partIndex: 2,
    unseenSources: [
      'validin',
      'phishdestroy',
      'phishing-database-backlog',
      'umbrella-tail',
      'free-programming-books',
      'hannousse',
      'datenanfragen',
      'kagi-smallweb',
      'wikidata-official',
      '2fa-directory',
    ],
  },
  // The control run. Choose no feature, rule or parameter by its results.
  {
    seed: 'fresh',
    partIndex: 0,
    unseenSources: [
      'phishing-database',
      'phishing-database-backlog',
      'crux-login',
      'umbrella-head',
      'apple-change-password',
      'tracking-number-data',
      'hannousse',
      'kagi-bangs',
    ],
  },
];
