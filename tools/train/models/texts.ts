import {
  collectMessageEvidence,
  type MessageEvidence,
} from '@porchlight/core/messages/messageEvidence';
import {MEDIUM_MESSAGE_SCORE, scoreMessage} from '@porchlight/core/messages/scoreMessage';
import type {LinearModel} from '@porchlight/core/models/linearModel';
import {writeGeneratedModule} from '../generatedModule';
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
  'bank-sms-parser': 2,
  'parse-otp-message': 2,
  smishx: 3,
  'texts-train': 4,
};

/** Many user reports without any pretext are genuine service texts with a wrong label. */
const UNCERTAIN_REPORT_WEIGHT = 0.5;

function prepareExample(message: LabelledMessage): TextExample {
  return {
    ...message,
    evidence: collectMessageEvidence(message.content, {}),
    baselineHashes: hashBaselineFeatures(message.content),
  };
}

function trainWordingModel(examples: TextExample[]): LinearModel {
  return trainLogisticRegression(
    examples.map(({evidence, isPositive, source}) => ({
      hashes: evidence.wordingHashes,
      isPositive,
      weight:
        source === 'imc25' && evidence.patterns.length === 0
          ? UNCERTAIN_REPORT_WEIGHT
          : (WEIGHT_BY_SOURCE[source] ?? 1),
    })),
    WORDING_OPTIONS,
  );
}

export function train(dataDirectory: string): void {
  const publicExamples = readTextCorpus(dataDirectory).map(prepareExample);
  const writtenExamples = readWrittenExamples('texts-train').map(prepareExample);
  writeGeneratedModule('core/messages/textWording.generated.ts', {
    TEXT_WORDING_MODEL: trainWordingModel([...publicExamples, ...writtenExamples]),
  });
  printValidation({
    publicExamples,
    checkExamples: readWrittenExamples('texts-check').map(prepareExample),
    threshold: MEDIUM_MESSAGE_SCORE,
    fit(training) {
      const model = trainWordingModel([...training, ...writtenExamples]);
      return example => scoreMessage(example.evidence, model);
    },
  });
}
