import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {parseMobileNumber} from '@porchlight/core/aliases/phoneNumbers';
import {parseNumberFile} from '../src/aliases/sms/numberFile';
import {addPoolNumbers, listPoolNumbers, removePoolNumber} from '../src/aliases/sms/numberPool';
import type {Dependencies} from '../src/shared/dependencies';
import type {OperatorCommand} from './command';

export const ALIAS_COMMANDS: OperatorCommand[] = [
  {
    name: 'add-alias-numbers',
    usage: '<file> [--country <code>]',
    summary: 'Adds numbers, one a line, to the pool of phone aliases.',
    async run(dependencies: Dependencies, args: string[]): Promise<void> {
      const {values, positionals} = parseArgs({
        args,
        allowPositionals: true,
        options: {country: {type: 'string'}},
      });
      if (!positionals[0]) throw new Error('Expected the path of a file of numbers');
      const text = await readFile(positionals[0], 'utf8');
      const numbers = parseNumberFile(text, values.country?.toUpperCase() ?? null);
      const addedCount = await addPoolNumbers(dependencies, numbers);
      console.log(
        `Added ${addedCount} numbers. ${numbers.length - addedCount} were known already.`,
      );
    },
  },
  {
    name: 'list-alias-numbers',
    usage: '',
    summary: 'Shows each number of the pool as available, assigned or quarantined.',
    async run(dependencies: Dependencies): Promise<void> {
      const entries = await listPoolNumbers(dependencies);
      entries.forEach(({number, country, status}) => console.log(`${number} ${country} ${status}`));
      const availableCount = entries.filter(({status}) => status === 'available').length;
      console.log(`${availableCount} of ${entries.length} numbers are available.`);
    },
  },
  {
    name: 'remove-alias-number',
    usage: '<number>',
    summary: 'Removes an available number from the pool.',
    async run(dependencies: Dependencies, args: string[]): Promise<void> {
      const entry = parseMobileNumber(args.join(' '));
      if (!entry) throw new Error('Expected a mobile number with its country code');
      await removePoolNumber(dependencies, entry.number);
      console.log(`Removed ${entry.number}.`);
    },
  },
];
