import {existsSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import manifest from '../../package.json';
import {assertNoProblems, listFiles, readCommandOutput, readJson, resolvePath} from '../repository';

const platformConfigSchema = z.object({modules: z.array(z.string())}).optional();
const moduleConfigSchema = z.object({android: platformConfigSchema, apple: platformConfigSchema});
const expoModulesSchema = z.object({modules: z.array(z.object({packageName: z.string()}))});
const reactNativeConfigSchema = z.object({dependencies: z.record(z.string(), z.unknown())});

const PLATFORMS = [
  {name: 'android', configKey: 'android', sourceExtension: 'kt'},
  {name: 'ios', configKey: 'apple', sourceExtension: 'swift'},
] as const;
type Platform = (typeof PLATFORMS)[number];

function runAutolinking(command: string, platform: string): unknown {
  const options = ['--platform', platform, '--json'];
  return JSON.parse(readCommandOutput('npx', ['expo-modules-autolinking', command, ...options]));
}

function listLinkedPackages({name, configKey}: Platform): string[] {
  const {modules} = expoModulesSchema.parse(runAutolinking('resolve', configKey));
  const {dependencies} = reactNativeConfigSchema.parse(runAutolinking('react-native-config', name));
  return [...modules.map(module => module.packageName), ...Object.keys(dependencies)];
}

function findProblems(platform: Platform): string[] {
  const problems: string[] = [];
  const nativePackages = Object.keys(manifest.dependencies).filter(name =>
    existsSync(resolvePath('node_modules', name, platform.name)),
  );

  for (const configFile of listFiles('modules/*/expo-module.config.json')) {
    const config = moduleConfigSchema.parse(readJson(configFile))[platform.configKey];
    if (config === undefined) continue;
    const directory = path.dirname(configFile);
    nativePackages.push(path.basename(directory));
    for (const className of config.modules) {
      const fileName = `${className.replaceAll('.', '/')}.${platform.sourceExtension}`;
      if (listFiles(`${directory}/*/${fileName}`).length === 0) {
        problems.push(`${configFile} names ${className}, but the module has no ${fileName}`);
      }
    }
  }

  const linkedPackages = listLinkedPackages(platform);
  const unlinkedPackages = nativePackages.filter(name => !linkedPackages.includes(name));
  return [
    ...problems,
    ...unlinkedPackages.map(name => `${name} is not linked on ${platform.name}`),
  ];
}

/** Checks that both builds link every native dependency and every module in modules/. */
export function checkAutolinking(): void {
  assertNoProblems(PLATFORMS.flatMap(findProblems));
}
