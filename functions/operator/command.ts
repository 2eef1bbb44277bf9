import type {Dependencies} from '../src/shared/dependencies';

/** One subcommand of `npm run operator`. It reads `args` with `parseArgs` from node:util. */
export interface OperatorCommand {
  name: string;
  /** The arguments, as the help shows them. */
  usage: string;
  summary: string;
  run(dependencies: Dependencies, args: string[]): Promise<void>;
}
