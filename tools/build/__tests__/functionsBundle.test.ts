import {mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {syncEnvironmentFiles} from '../functionsBundle';

const sourceDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-functions-'));
const outputDirectory = path.join(sourceDirectory, 'dist');

afterAll(() => rmSync(sourceDirectory, {recursive: true}));

it('replaces the environment files of an earlier build', async () => {
  mkdirSync(outputDirectory);
  writeFileSync(path.join(outputDirectory, 'index.js'), '');
  writeFileSync(path.join(outputDirectory, '.env'), 'MAIL_FROM=old@porchlight.example');
  writeFileSync(path.join(sourceDirectory, '.env.production'), 'MAIL_FROM=new@porchlight.example');

  await syncEnvironmentFiles(sourceDirectory, outputDirectory);

  expect(readdirSync(outputDirectory).sort()).toEqual(['.env.production', 'index.js']);
});
