import {collectEmailEvidence, type EmailEvidence} from '@porchlight/core/email/emailEvidence';
import {MEDIUM_EMAIL_SCORE, scoreEmail} from '@porchlight/core/email/scoreEmail';
import {collectMessageEvidence} from '@porchlight/core/messages/messageEvidence';
import type {LinearModel} from '@porchlight/core/models/linearModel';
import {writeGeneratedModule} from '../generatedModule';
import type {HashedExample} from '../hashedExamples';
import {trainLogisticRegression} from '../logisticRegression';
import {
  readEmailCorpus,
  readTextCorpus,
  readWrittenExamples,
  type LabelledMessage,
} from '../messages/corpus';
import {
  hashBaselineFeatures,
  printValidation,
  WORDING_OPTIONS,
  type BaselineExample,
} from '../messages/validation';

type EmailExample = BaselineExample & {evidence: EmailEvidence};

/** Unweighted, the model learns that the vocabulary of accounts and payments means scam. */
const WEIGHT_BY_SOURCE: Record<string, number> = {
  'circuit-maintenance': 3,
  'mail-and-packages': 4,
  'transactional-templates': 6,
  'spamassassin-easy-ham': 0.5,
  nazario: 0.7,
  'emails-train': 8,
  'texts-train': 1.5,
  imc25: 0.4,
};

async function prepareExamples(messages: LabelledMessage[]): Promise<EmailExample[]> {
  const examples: EmailExample[] = [];
  for (const message of messages) {
    const rawMessage = new TextEncoder().encode(message.content);
    const evidence = await collectEmailEvidence(rawMessage, {authservId: null});
    examples.push({
      ...message,
      evidence,
      baselineHashes: hashBaselineFeatures(evidence.tokens.join(' ')),
    });
  }
  return examples;
}

function createWeightedExample(
  {isPositive, source}: LabelledMessage,
  hashes: number[],
): HashedExample {
  return {hashes, isPositive, weight: WEIGHT_BY_SOURCE[source] ?? 1};
}

/** Scam texts use the same pretexts as today's scam mail, of which the data has little. */
function readExtraBodies(dataDirectory: string): HashedExample[] {
  const serviceTexts = readTextCorpus(dataDirectory).filter(text => text.source !== 'mishra-soni');
  return [
    ...serviceTexts,
    ...readWrittenExamples('emails-train'),
    ...readWrittenExamples('texts-train'),
  ].map(message =>
    createWeightedExample(message, collectMessageEvidence(message.content, {}).wordingHashes),
  );
}

function trainWordingModel(examples: EmailExample[], extraBodies: HashedExample[]): LinearModel {
  const publicBodies = examples.map(example =>
    createWeightedExample(example, example.evidence.wordingHashes),
  );
  return trainLogisticRegression([...publicBodies, ...extraBodies], WORDING_OPTIONS);
}

export async function trainModel(dataDirectory: string): Promise<void> {
  const publicExamples = await prepareExamples(readEmailCorpus(dataDirectory));
  const extraBodies = readExtraBodies(dataDirectory);
  writeGeneratedModule('core/email/emailWording.generated.ts', {
    EMAIL_WORDING_MODEL: trainWordingModel(publicExamples, extraBodies),
  });
  printValidation({
    publicExamples,
    checkExamples: await prepareExamples(
      ['emails-tuning', 'emails-check'].flatMap(readWrittenExamples),
    ),
    threshold: MEDIUM_EMAIL_SCORE,
    fit(training) {
      const model = trainWordingModel(training, extraBodies);
      return example => scoreEmail(example.evidence, model).score;
    },
  });
}
