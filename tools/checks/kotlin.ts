import {existsSync, readFileSync, realpathSync} from 'node:fs';
import path from 'node:path';
import which from 'which';
import {listFiles, resolvePath, runCommand} from '../repository';

const TEST_JAR = resolvePath('.cache/kotlin-tests.jar');

function findProgram(name: string): string {
  const programPath = which.sync(name, {nothrow: true});
  if (programPath === null) throw new Error(`${name} is not on PATH; see docs/phone-builds.md`);
  return programPath;
}

/** Returns kotlin-test.jar of the Kotlin distribution, or of its conda-forge or Homebrew package. */
function findKotlinTestLibrary(): string {
  const prefix = path.resolve(realpathSync(findProgram('kotlinc')), '../..');
  const library = ['lib', 'libexec/lib', 'libexec/kotlin/lib']
    .map(directory => path.join(prefix, directory, 'kotlin-test.jar'))
    .find(existsSync);
  if (library === undefined) throw new Error(`kotlin-test.jar was not found under ${prefix}`);
  return library;
}

function getFileClassName(file: string): string {
  const packageName = /^package (\S+)/m.exec(readFileSync(resolvePath(file), 'utf8'))?.[1];
  if (packageName === undefined) throw new Error(`${file} has no package declaration`);
  return `${packageName}.${path.basename(file, '.kt')}Kt`;
}

export function lintKotlin(): void {
  runCommand(findProgram('ktlint'), ['--relative', ...listFiles('*.kt')]);
}

/** Compiles each module's `pure` package, which imports no SDK, and runs its tests on the JVM. */
export function testKotlin(): void {
  const sources = listFiles('modules/*/android/src/main/*/pure/*.kt');
  const testSources = listFiles('modules/*/android/src/pureTest/*.kt');
  const testClassNames = testSources.filter(file => file.endsWith('Test.kt')).map(getFileClassName);
  const library = findKotlinTestLibrary();
  runCommand('kotlinc', [
    ...sources,
    ...testSources,
    'tools/checks/KotlinTestRunner.kt',
    ...['-classpath', library, '-include-runtime', '-nowarn', '-d', TEST_JAR],
  ]);
  const classPath = [TEST_JAR, library].join(path.delimiter);
  runCommand('java', ['-classpath', classPath, 'KotlinTestRunnerKt', ...testClassNames]);
}
