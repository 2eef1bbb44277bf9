import {classifyHostWithModel} from '@porchlight/core/links/hostRules';
import {getLinkVerdict} from '@porchlight/core/links/getLinkVerdict';
import {compareRisks, type Risk} from '@porchlight/core/schemas/risk';
import {getFoldIndex} from '../dataset';
import {trainBaseline} from '../links/baseline';
import {readLinkData, type LinkData, type LinkExample} from '../links/examples';
import {trainModels} from '../links/pipeline';
import {PART_COUNT, VALIDATION_RUNS, type ValidationRun} from '../links/validationRuns';
import {formatPercent, measureRates, measureRecallAt} from '../metrics';

interface Prediction {
  example: LinkExample;
  risk: Risk;
  baselineScore: number;
}

function summarizePredictions(
  predictions: readonly Prediction[],
  minRisk: Risk,
  baselineRate: number,
) {
  const decisions = predictions.map(({example, risk}) => ({
    isPositive: example.isPositive,
    score: Number(compareRisks(risk, minRisk) >= 0),
  }));
  const baseline = predictions.map(({example, baselineScore}) => ({
    isPositive: example.isPositive,
    score: baselineScore,
  }));
  const {recall, falsePositiveRate} = measureRates(decisions, 0);
  const benignCount = decisions.filter(decision => !decision.isPositive).length;
  return {
    phishingCount: decisions.length - benignCount,
    benignCount,
    recall: formatPercent(recall),
    falsePositives: formatPercent(falsePositiveRate, 3),
    baseline: `${formatPercent(measureRecallAt(baseline, baselineRate))} at ${formatPercent(baselineRate)}`,
    baselineAtEqualRate: formatPercent(measureRecallAt(baseline, falsePositiveRate)),
  };
}

function printSummary(
  title: string,
  links: Prediction[],
  hosts: Prediction[],
  isIncluded: (example: LinkExample) => boolean,
): void {
  const selectRows = (predictions: Prediction[]) =>
    predictions.filter(({example}) => isIncluded(example));
  console.log(title);
  console.table({
    'links, high': summarizePredictions(selectRows(links), 'high', 0.001),
    'links, medium or high': summarizePredictions(selectRows(links), 'medium', 0.01),
    'hosts, high': summarizePredictions(selectRows(hosts), 'high', 0.001),
  });
}

function runValidation(data: LinkData, run: ValidationRun, runIndex: number): void {
  const {seed, partIndex, unseenSources} = run;
  const isTestRow = (row: LinkExample) =>
    getFoldIndex(`${seed} ${row.campaignKey}`, PART_COUNT) === partIndex;
  const isTrainingRow = (row: LinkExample) =>
    !isTestRow(row) && !unseenSources.includes(row.source);
  const training = {
    ...data,
    hosts: data.hosts.filter(isTrainingRow),
    urls: data.urls.filter(isTrainingRow),
  };
  const models = trainModels(training);
  const scoreLinkBaseline = trainBaseline(training.urls);
  const scoreHostBaseline = trainBaseline(training.hosts);
  const links = data.urls.filter(isTestRow).map(example => ({
    example,
    risk: getLinkVerdict(models, example.url, {}).risk,
    baselineScore: scoreLinkBaseline(example),
  }));
  const hosts = data.hosts.filter(isTestRow).map((example): Prediction => ({
    example,
    risk: classifyHostWithModel(models.host, example.url.host) === null ? 'none' : 'high',
    baselineScore: scoreHostBaseline(example),
  }));

  console.log(`\nRun ${runIndex + 1}, trained without: ${unseenSources.join(', ') || 'no source'}`);
  printSummary('All sources', links, hosts, () => true);
  if (unseenSources.length > 0) {
    printSummary('Unseen sources only', links, hosts, row => unseenSources.includes(row.source));
  } else {
    printSummary(
      'Phishing from tweetfeed only',
      links,
      hosts,
      row => !row.isPositive || row.source === 'tweetfeed',
    );
  }
}

/** Repeats the whole training, thresholds included, on parts of the data. It writes no file. */
export function trainModel(dataDirectory: string): void {
  const data = readLinkData(dataDirectory);
  VALIDATION_RUNS.forEach((run, runIndex) => runValidation(data, run, runIndex));
}
