import {existsSync} from 'node:fs';
import path from 'node:path';
import {assertNoProblems, listFiles, REPOSITORY_ROOT, resolvePath, runCommand} from '../repository';
import {
  findDanglingIds,
  listCompiledFiles,
  listReferencedFiles,
  readXcodeObjects,
} from './xcodeProject';

const SWIFT_PARSER_DIRECTORY = 'tools/checks/swift-parser';
/** Files that `pod install` or a build phase creates. */
const BUILD_OUTPUT_PATTERN = /(^|\/)(Pods|dist|build)\//;

export function parseSwift(): void {
  if (!existsSync(resolvePath(SWIFT_PARSER_DIRECTORY, 'node_modules'))) {
    throw new Error(`The Swift parser is not installed; run npm ci in ${SWIFT_PARSER_DIRECTORY}`);
  }
  runCommand('node', [`${SWIFT_PARSER_DIRECTORY}/parseSwift.js`, ...listFiles('*.swift')]);
}

export function checkXcodeProject(): void {
  const objects = readXcodeObjects(REPOSITORY_ROOT);
  const compiledFiles = listCompiledFiles(objects).map(file => path.join('ios', file));
  assertNoProblems([
    ...findDanglingIds(objects).map(id => `project.pbxproj references the undefined object ${id}`),
    ...listReferencedFiles(objects)
      .filter(file => !BUILD_OUTPUT_PATTERN.test(file) && !existsSync(resolvePath('ios', file)))
      .map(file => `project.pbxproj references the missing file ${file}`),
    ...listFiles('ios/*.swift')
      .filter(file => !compiledFiles.includes(file))
      .map(file => `${file} is in no target`),
  ]);
}
