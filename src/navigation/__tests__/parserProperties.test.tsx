import fc from 'fast-check';
import {getRunParameters, mixTokens} from '../../../dev/testing/properties';
import {parseAppLink} from '../routeTable';

const FEATURES = [{screens: [{name: 'Block', path: 'block/:eventId'}, {name: 'DeleteData'}]}];

it('opens a screen that has a path, or nothing, for any link', () => {
  const paths = mixTokens('block/', 'DeleteData', '__proto__', '/', '?', '#', '%', '..');
  const property = fc.property(paths, path => {
    const target = parseAppLink(FEATURES, `porchlight://${path}`);

    expect([undefined, 'Block']).toContain(target?.name);
  });

  fc.assert(property, getRunParameters(300));
});
