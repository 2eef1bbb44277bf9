import {join} from 'node:path';
import {z} from 'zod';
import {readLines} from '../dataset';

export interface LabelledMessage {
  /** A text, or an RFC 5322 message. */
  content: string;
  isPositive: boolean;
  source: string;
}

const rowSchema = z.object({label: z.enum(['scam', 'legitimate']), source: z.string()});
const textRowSchema = rowSchema.extend({text: z.string()});
const emailRowSchema = rowSchema.extend({raw: z.string()});

export function readTextCorpus(dataDirectory: string): LabelledMessage[] {
  return readLines(join(dataDirectory, 'messages/texts.jsonl.gz')).map(line => {
    const {text, label, source} = textRowSchema.parse(JSON.parse(line));
    return {content: text, isPositive: label === 'scam', source};
  });
}

export function readEmailCorpus(dataDirectory: string): LabelledMessage[] {
  return readLines(join(dataDirectory, 'messages/emails.jsonl.gz')).map(line => {
    const {raw, label, source} = emailRowSchema.parse(JSON.parse(line));
    return {content: raw, isPositive: label === 'scam', source};
  });
}

/**
 * Reads `examples/<name>.txt`: one message per line under a `[scam]` or `[legitimate]` heading,
 * with `\n` for a line break and `#` before a comment.
 */
export function readWrittenExamples(name: string): LabelledMessage[] {
  const examples: LabelledMessage[] = [];
  let isPositive = false;
  for (const line of readLines(join(__dirname, 'examples', `${name}.txt`))) {
    if (line === '[scam]' || line === '[legitimate]') {
      isPositive = line === '[scam]';
    } else if (!line.startsWith('#')) {
      examples.push({content: line.replaceAll('\\n', '\n'), isPositive, source: name});
    }
  }
  return examples;
}
