import path from 'node:path';
import {build, type Metafile} from 'esbuild';

const DEFERRED_MODULE = /^core\/.*\.generated\.ts$|^(postal-mime|htmlparser2)\b/;

let inputs: Metafile['inputs'];

beforeAll(async () => {
  const root = path.join(__dirname, '../..');
  const {metafile} = await build({
    absWorkingDir: root,
    entryPoints: ['index.js'],
    alias: {'@porchlight/core': './core'},
    packages: 'external',
    external: ['*.png', '*.ttf'],
    bundle: true,
    metafile: true,
    write: false,
  });
  inputs = metafile.inputs;
});

/** Lists the models and mail parsers that the phone entry reaches through imports of `kinds`. */
function listDeferredModules(kinds: string[]) {
  const modules = new Set(['index.js']);
  for (const name of modules) {
    const imports = inputs[name]?.imports.filter(({kind}) => kinds.includes(kind));
    imports?.forEach(target => modules.add(target.path));
  }
  return [...modules].filter(name => DEFERRED_MODULE.test(name));
}

it('loads no model and no mail parser at start-up', () => {
  expect(listDeferredModules(['import-statement', 'require-call'])).toEqual([]);
});

it('reaches the models and the mail parser through import()', () => {
  expect(listDeferredModules(['import-statement', 'dynamic-import'])).toEqual(
    expect.arrayContaining(['core/links/model/linkModel.generated.ts', 'postal-mime']),
  );
});
