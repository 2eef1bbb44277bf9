/** Usage: npm run build:filter [-- <output file>]. Gradle and Xcode run it in every build. */
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {buildFilterBundle} from './filterBundle';

async function writeFilterBundle(outputFile: string): Promise<void> {
  const source = await buildFilterBundle();
  await mkdir(path.dirname(outputFile), {recursive: true});
  await writeFile(outputFile, source);
  console.log(`Wrote ${outputFile} (${source.length} bytes)`);
}

writeFilterBundle(process.argv[2] ?? 'dist/filter.js').catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
