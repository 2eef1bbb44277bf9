import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import appManifest from '../../package.json';
import {readJson, resolvePath} from '../repository';

export const PACKAGE_LICENSES_FILE = 'src/features/settings/packageLicenses.generated.json';

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

const manifestSchema = z.object({
  name: z.string(),
  license: z.string(),
  author: z
    .union([z.string(), z.object({name: z.string()}).transform(({name}) => name)])
    .optional(),
});

export interface PackageLicense {
  name: string;
  license: string;
  text: string;
}

function readPackageLicense(directory: string): PackageLicense {
  const {name, license, author} = manifestSchema.parse(readJson(directory, 'package.json'));
  const texts = readdirSync(resolvePath(directory))
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map(fileName => readFileSync(resolvePath(directory, fileName), 'utf8').trim());
  const attribution = author ? `By ${author.replace(/\s*[<(].*/, '')}. ` : '';
  const text =
    texts.join('\n\n') ||
    `${attribution}Licensed under ${license}: spdx.org/licenses/${license}.html`;
  // Licence files are wrapped for a terminal, which reads badly at a phone's width.
  return {name, license, text: text.replace(/(?<=\S)[ \t]*\r?\n[ \t]*(?=\S)/g, ' ')};
}

/** Some direct dependencies are native code only, and have no module in a bundle. */
function listDirectDependencyDirectories(): string[] {
  return Object.keys(appManifest.dependencies)
    .filter(name => !name.startsWith('@porchlight/'))
    .map(name => path.posix.join('node_modules', name));
}

function joinDistinct(values: string[], separator: string): string {
  return [...new Set(values)].join(separator);
}

/**
 * Returns one entry for each package that owns one of `modules` (repository-relative paths) or is
 * a direct dependency. Several versions of a package share an entry.
 */
export function listPackageLicenses(modules: string[]): PackageLicense[] {
  const directories = new Set([
    ...modules.flatMap(file => PACKAGE_DIRECTORY_PATTERN.exec(file)?.[0] ?? []),
    ...listDirectDependencyDirectories(),
  ]);
  const versions = [...directories].sort().map(readPackageLicense);
  return [...new Set(versions.map(({name}) => name))].sort().map(name => {
    const matches = versions.filter(version => version.name === name);
    return {
      name,
      license: joinDistinct(
        matches.map(({license}) => license),
        ' and ',
      ),
      text: joinDistinct(
        matches.map(({text}) => text),
        '\n\n',
      ),
    };
  });
}

export function readListedLicenses(): PackageLicense[] {
  return z
    .array(z.object({name: z.string(), license: z.string(), text: z.string()}))
    .parse(readJson(PACKAGE_LICENSES_FILE));
}
