/** Writes the licences of the app's direct dependencies for Settings > About. */
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = path.join(
  ROOT_DIRECTORY,
  'src/features/settings/packageLicenses.generated.json',
);
const APP_WORKSPACES = ['.', 'core'];

const manifestSchema = z.object({
  license: z.string().default('See the package'),
  dependencies: z.record(z.string(), z.string()).default({}),
});

function readManifest(directory: string): z.infer<typeof manifestSchema> {
  return manifestSchema.parse(
    JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')),
  );
}

function readLicense(workspace: string, name: string): {license: string; text: string} {
  const directory = [workspace, '.']
    .map(parent => path.join(ROOT_DIRECTORY, parent, 'node_modules', name))
    .find(candidate => existsSync(candidate));
  if (!directory) {
    throw new Error(`${name} is not installed`);
  }
  const {license} = readManifest(directory);
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readFileSync(path.join(directory, fileName), 'utf8')
    : `Licensed under ${license}: https://www.npmjs.com/package/${name}`;
  // Licence files are wrapped for a terminal, which reads badly at a phone's width.
  return {license, text: text.trim().replace(/(?<=\S)[ \t]*\r?\n[ \t]*(?=\S)/g, ' ')};
}

const licensesByName = new Map(
  APP_WORKSPACES.flatMap(workspace =>
    Object.keys(readManifest(path.join(ROOT_DIRECTORY, workspace)).dependencies)
      .filter(name => !name.startsWith('@porchlight/'))
      .map(name => [name, {name, ...readLicense(workspace, name)}] as const),
  ),
);
const licenses = [...licensesByName.keys()].sort().map(name => licensesByName.get(name));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
