import {collectEmailEvidence, type EmailEvidence} from '@porchlight/core/email/emailEvidence';
import {MEDIUM_EMAIL_SCORE, scoreEmail} from '@porchlight/core/email/scoreEmail';
import {collectMessageEvidence} from '@porchlight/core/messages/messageEvidence';
import type {LinearModel} from '@porchlight/core/models/linearModel';
import {writeGeneratedModule} from '../generatedModule';
import {trainLogisticRegression, type HashedExample} from '../logisticRegression';
import {readEmailCorpus, readWrittenExamples, type LabelledMessage} from '../messages/corpus';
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
  'emails-train': 6,
  'texts-train': 1,
};

export async function prepareExamples(messages: LabelledMessage[]): Promise<EmailExample[]> {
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

function weighExample({isPositive, source}: LabelledMessage, hashes: number[]): HashedExample {
  return {hashes, isPositive, weight: WEIGHT_BY_SOURCE[source] ?? 1};
}

export function readWrittenBodies(): HashedExample[] {
  return [...readWrittenExamples('emails-train'), ...readWrittenExamples('texts-train')].map(
    message => weighExample(message, collectMessageEvidence(message.content, {}).wordingHashes),
  );
}

export function trainWordingModel(
  examples: EmailExample[],
  writtenBodies: HashedExample[],
): LinearModel {
  const publicBodies = examples.map(example =>
    weighExample(example, example.evidence.wordingHashes),
  );
  return trainLogisticRegression([...publicBodies, ...writtenBodies], WORDING_OPTIONS);
}

export async function train(dataDirectory: string): Promise<void> {
  const publicExamples = await prepareExamples(readEmailCorpus(dataDirectory));
  const writtenBodies = readWrittenBodies();
  writeGeneratedModule('core/email/emailWording.generated.ts', {
    EMAIL_WORDING_MODEL: trainWordingModel(publicExamples, writtenBodies),
  });
  printValidation({
    publicExamples,
    checkExamples: await prepareExamples(readWrittenExamples('emails-check')),
    threshold: MEDIUM_EMAIL_SCORE,
    fit(training) {
      const model = trainWordingModel(training, writtenBodies);
      return example => scoreEmail(example.evidence, model).score;
    },
  });
}
