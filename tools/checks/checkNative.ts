// Runs the native checks that need no platform SDK. Arguments select checks by name.
import {readFileSync} from 'node:fs';
import {XML} from 'expo/config-plugins';
import {checkXcodeProject, parseSwift} from './apple';
import {checkAutolinking} from './autolinking';
import {lintKotlin, testKotlin} from './kotlin';
import {listFiles, resolvePath} from '../repository';

async function parseXmlFiles(): Promise<void> {
  const extensions = ['xml', 'plist', 'entitlements', 'xcprivacy', 'storyboard', 'xcscheme'];
  const pathspecs = ['android', 'ios', 'modules'].flatMap(directory =>
    extensions.map(extension => `${directory}/*.${extension}`),
  );
  for (const file of listFiles(...pathspecs)) {
    await XML.parseXMLAsync(readFileSync(resolvePath(file), 'utf8')).catch((cause: unknown) => {
      throw new Error(`${file}: ${String(cause)}`, {cause});
    });
  }
}

const CHECKS: Record<string, () => void | Promise<void>> = {
  ktlint: lintKotlin,
  kotlin: testKotlin,
  swift: parseSwift,
  xcode: checkXcodeProject,
  xml: parseXmlFiles,
  autolinking: checkAutolinking,
};

async function runChecks(names: string[]): Promise<void> {
  for (const name of names) {
    try {
      const check = CHECKS[name];
      if (!check) throw new Error(`Unknown check; expected ${Object.keys(CHECKS).join(', ')}`);
      await check();
      console.log(`${name}: passed`);
    } catch (error) {
      console.error(`${name}: failed\n${error instanceof Error ? error.message : String(error)}`);
      process.exitCode = 1;
    }
  }
}

const selectedNames = process.argv.slice(2);
void runChecks(selectedNames.length > 0 ? selectedNames : Object.keys(CHECKS));
