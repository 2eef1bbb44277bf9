import {join, resolve} from 'node:path';
import {importModule, listModuleNames, runCommand} from '../commandModules';

/** Each file in `models/` exports this. */
interface ModelTrainer {
  trainModel(dataDirectory: string): void | Promise<void>;
}

const MODELS_DIRECTORY = join(__dirname, 'models');

runCommand(async () => {
  const [modelName = '', dataDirectory] = process.argv.slice(2);
  const modelNames = listModuleNames(MODELS_DIRECTORY);
  if (!modelNames.includes(modelName) || dataDirectory === undefined) {
    throw new Error(`Usage: npm run train -- <${modelNames.join('|')}> <data directory>`);
  }
  const trainer = await importModule<ModelTrainer>(MODELS_DIRECTORY, modelName);
  await trainer.trainModel(resolve(dataDirectory));
});
