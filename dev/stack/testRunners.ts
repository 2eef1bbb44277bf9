import {mkdir, readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import {z} from 'zod';
import {CACHE_DIRECTORY, startProcess, type Command} from './processes';
import type {ServiceGroup} from './serviceGroup';

export interface TestCounts {
  passed: number;
  failed: number;
}

function getReportPath(projects: string[]): string {
  return path.join(CACHE_DIRECTORY, `test-report-${projects.join('-')}.json`);
}

const jestReportSchema = z
  .object({
    numPassedTests: z.number(),
    numFailedTests: z.number(),
    numRuntimeErrorTestSuites: z.number(),
  })
  .transform(report => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
  }));

const playwrightReportSchema = z
  .object({stats: z.object({expected: z.number(), unexpected: z.number(), flaky: z.number()})})
  .transform(({stats}) => ({passed: stats.expected, failed: stats.unexpected + stats.flaky}));

/** A runner that fails without a failed test, as on a configuration error, counts as one failure. */
async function runAndCount(
  services: ServiceGroup,
  command: Command,
  reportPath: string,
  reportSchema: z.ZodType<TestCounts>,
): Promise<TestCounts> {
  await mkdir(CACHE_DIRECTORY, {recursive: true});
  await rm(reportPath, {force: true});
  const exitCode = await services.add(startProcess(command)).exitCode;
  const {passed, failed} = await readFile(reportPath, 'utf8').then(
    json => reportSchema.parse(JSON.parse(json)),
    () => ({passed: 0, failed: 1}),
  );
  return {passed, failed: exitCode === 0 ? failed : Math.max(failed, 1)};
}

export function runJest(
  services: ServiceGroup,
  projects: string[],
  args: string[],
): Promise<TestCounts> {
  const reportPath = getReportPath(projects);
  const options = ['--json', `--outputFile=${reportPath}`, '--passWithNoTests'];
  const command = {
    program: process.execPath,
    args: [require.resolve('jest/bin/jest'), ...args, '--selectProjects', ...projects, ...options],
  };
  return runAndCount(services, command, reportPath, jestReportSchema);
}

export function runPlaywright(
  services: ServiceGroup,
  projects: string[],
  args: string[],
): Promise<TestCounts> {
  const reportPath = getReportPath(projects);
  const options = [
    ...projects.map(project => `--project=${project}`),
    '--reporter=list,json',
    '--pass-with-no-tests',
  ];
  const command = {
    program: process.execPath,
    args: [require.resolve('@playwright/test/cli'), 'test', ...args, ...options],
    env: {PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath},
  };
  return runAndCount(services, command, reportPath, playwrightReportSchema);
}
