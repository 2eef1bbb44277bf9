import {buildFunctionsBundle} from './functionsBundle';

buildFunctionsBundle().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
