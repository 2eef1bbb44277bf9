import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {prettifyError, ZodError} from 'zod';
import {importModule, listModuleNames, runCommand} from '../commandModules';
import type {Classifier} from './classifier';

const KINDS_DIRECTORY = join(__dirname, 'kinds');

function describeError(error: unknown): string {
  if (error instanceof ZodError) {
    return prettifyError(error);
  }
  return error instanceof Error ? error.message : String(error);
}

runCommand(async () => {
  const [kind = ''] = process.argv.slice(2);
  const kinds = listModuleNames(KINDS_DIRECTORY);
  if (!kinds.includes(kind)) {
    throw new Error(`Usage: npm run -s classify -- <${kinds.join('|')}> < input.jsonl`);
  }
  const classifier = await importModule<Classifier>(KINDS_DIRECTORY, kind);
  let lineNumber = 0;
  for await (const line of createInterface({input: process.stdin, crlfDelay: Infinity})) {
    lineNumber++;
    // trim() also removes a byte order mark.
    const json = line.trim();
    if (json === '') {
      continue;
    }
    try {
      const {risk, reasons} = await classifier.classifyInput(JSON.parse(json));
      console.log(JSON.stringify({risk, reasons}));
    } catch (error) {
      throw new Error(`Input line ${lineNumber}: ${describeError(error)}`, {cause: error});
    }
  }
});
