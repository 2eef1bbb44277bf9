import {parseThreatIndicators} from '@porchlight/core/apps/threatIndicators';
import {readFile, stat} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {replaceThreatList} from '../src/app-security/threatList';
import type {OperatorCommand} from './command';

const MAX_FILE_BYTES = 5_000_000;

export const importAppThreatsCommand: OperatorCommand = {
  name: 'import-app-threats',
  usage: '<file>',
  summary: 'Replaces the list of harmful apps: one package name or certificate fingerprint a line.',
  async run(dependencies, args) {
    const [path, ...extraPaths] = parseArgs({args, allowPositionals: true}).positionals;
    if (path === undefined || extraPaths.length > 0) {
      throw new Error('Expected exactly one file.');
    }
    if ((await stat(path)).size > MAX_FILE_BYTES) {
      throw new RangeError(`${path} is larger than ${MAX_FILE_BYTES} bytes.`);
    }
    const indicators = parseThreatIndicators(await readFile(path, 'utf8'));
    await replaceThreatList(dependencies, indicators);
    const {packages, certificates} = indicators;
    console.log(`Imported ${packages.length} packages and ${certificates.length} certificates.`);
  },
};
