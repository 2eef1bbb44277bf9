import coreManifest from '../../../../core/package.json';
import appManifest from '../../../../package.json';
import {LICENSES} from '../licenses';

it('lists every dependency of the app (npm run build:licenses renews the list)', () => {
  const dependencyNames = Object.keys({...appManifest.dependencies, ...coreManifest.dependencies});
  const listedNames = new Set(LICENSES.map(({name}) => name));

  expect(dependencyNames.filter(name => !listedNames.has(name))).toEqual(['@porchlight/core']);
});
