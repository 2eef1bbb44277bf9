import {hasAnyConcept} from '@porchlight/core/messages/findConcepts';
import {
  collectMessageEvidence,
  type MessageEvidence,
} from '@porchlight/core/messages/messageEvidence';
import {
  MEDIUM_MESSAGE_SCORE,
  ROUTINE_CONCEPTS,
  scoreMessage,
} from '@porchlight/core/messages/scoreMessage';
import type {LinearModel} from '@porchlight/core/models/linearModel';
import {getFoldIndex} from '../dataset';
import {writeGeneratedModule} from '../generatedModule';
import type {HashedExample} from '../hashedExamples';
import {trainLogisticRegression} from '../logisticRegression';
import {readTextCorpus, readWrittenExamples, type LabelledMessage} from '../messages/corpus';
import {
  hashBaselineFeatures,
  printValidation,
  WORDING_OPTIONS,
  type BaselineExample,
} from '../messages/validation';

type TextExample = BaselineExample & {evidence: MessageEvidence};

/** Genuine service texts are scarce in the data and are what the model must learn to pass. */
const WEIGHT_BY_SOURCE: Record<string, number> = {
  'bank-sms-parser': 3,
  'parse-otp-message': 2,
  smishx: 4,
  'texts-train': 5,
};
/** One source's personal chat is 93% of the genuine texts, and would otherwise define the label. */
const PERSONAL_CHAT_WEIGHT = 0.3;

/** Many user reports without any pretext are genuine service texts with a wrong label. */
const UNCERTAIN_REPORT_WEIGHT = 0.5;
const NO_CHANNEL_REPORT_WEIGHT = 0.2;

/** One text in this many is reserved: do not read it when changing rules or thresholds. */
const RESERVED_FOLD_COUNT = 4;

/** The stronger penalty gave the best recall on sources that were left out. */
const TEXT_WORDING_OPTIONS = {...WORDING_OPTIONS, l2Penalty: 0.006};

function prepareExample(message: LabelledMessage): TextExample {
  return {
    ...message,
    evidence: collectMessageEvidence(message.content, {}),
    baselineHashes: hashBaselineFeatures(message.content),
  };
}

function getWeight({evidence, source, isPositive}: TextExample): number {
  if (source === 'mishra-soni' && !isPositive) {
    return PERSONAL_CHAT_WEIGHT;
  }
  const hasPretext = evidence.patterns.some(
    pattern => pattern.strength !== 'dispute' || evidence.linkTrust !== null,
  );
  if (source !== 'imc25' || hasPretext) {
    return WEIGHT_BY_SOURCE[source] ?? 1;
  }
  if (hasAnyConcept(evidence.concepts, ROUTINE_CONCEPTS)) {
    return 0;
  }
  const hasChannel = evidence.linkTrust !== null || evidence.hasPhoneNumber;
  return hasChannel ? UNCERTAIN_REPORT_WEIGHT : NO_CHANNEL_REPORT_WEIGHT;
}

/** Gives both labels the same total weight, so that the bias does not depend on their counts. */
function balanceLabels(examples: Required<HashedExample>[]): HashedExample[] {
  function sumWeights(isPositive: boolean): number {
    return examples
      .filter(example => example.isPositive === isPositive)
      .reduce((sum, {weight}) => sum + weight, 0);
  }

  const positiveWeight = sumWeights(true);
  const negativeWeight = sumWeights(false);
  const meanWeight = (positiveWeight + negativeWeight) / 2;
  return examples.map(example => ({
    ...example,
    weight: (example.weight * meanWeight) / (example.isPositive ? positiveWeight : negativeWeight),
  }));
}

function trainWordingModel(examples: TextExample[]): LinearModel {
  const weightedExamples = examples.map(example => ({
    hashes: example.evidence.wordingHashes,
    isPositive: example.isPositive,
    weight: getWeight(example),
  }));
  return trainLogisticRegression(balanceLabels(weightedExamples), TEXT_WORDING_OPTIONS);
}

export function trainModel(dataDirectory: string): void {
  const publicExamples = readTextCorpus(dataDirectory).map(prepareExample);
  const writtenExamples = readWrittenExamples('texts-train').map(prepareExample);
  writeGeneratedModule('core/messages/textWording.generated.ts', {
    TEXT_WORDING_MODEL: trainWordingModel([...publicExamples, ...writtenExamples]),
  });
  printValidation({
    publicExamples,
    checkExamples: readWrittenExamples('texts-check').map(prepareExample),
    isReserved: ({content}) => getFoldIndex(`reserved ${content}`, RESERVED_FOLD_COUNT) === 0,
    threshold: MEDIUM_MESSAGE_SCORE,
    fit(training) {
      const model = trainWordingModel([...training, ...writtenExamples]);
      return example => scoreMessage(example.evidence, model);
    },
  });
}
