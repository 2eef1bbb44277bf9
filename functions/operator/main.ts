import {getDependencies} from '../src/shared/dependencies';
import {ALIAS_COMMANDS} from './aliasCommands';
import {BLOCKLIST_COMMANDS} from './blocklistCommands';
import type {OperatorCommand} from './command';
import {importAppThreatsCommand} from './importAppThreats';
import {importBreachCommand} from './importBreach';
import {VPN_COMMANDS} from './vpnCommands';

const COMMANDS: OperatorCommand[] = [
  ...BLOCKLIST_COMMANDS,
  ...VPN_COMMANDS,
  ...ALIAS_COMMANDS,
  importAppThreatsCommand,
  importBreachCommand,
];

function formatHelp(): string {
  const entries = COMMANDS.map(({name, usage, summary}) => `  ${name} ${usage}\n      ${summary}`);
  return ['Usage: npm run operator -- <command> [arguments]', '', ...entries].join('\n');
}

async function runCommand([name = '--help', ...args]: string[]): Promise<void> {
  if (name === '--help' || args.includes('--help')) {
    console.log(formatHelp());
    return;
  }
  const command = COMMANDS.find(candidate => candidate.name === name);
  if (!command) {
    throw new Error(`Unknown command "${name}".\n${formatHelp()}`);
  }
  if (!process.env.GOOGLE_CLOUD_PROJECT) {
    throw new Error('Set GOOGLE_CLOUD_PROJECT to the id of the Firebase project to change.');
  }
  await command.run(getDependencies(), args);
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
