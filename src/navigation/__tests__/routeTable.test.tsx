import {parseAppLink} from '../routeTable';

const FEATURES = [
  {
    screens: [
      {name: 'SafeMode', path: 'safe-mode'},
      {name: 'Block', path: 'block/:eventId'},
      {name: 'DeleteData'},
    ],
  },
];

it.each([
  ['porchlight://block/abc-1', {name: 'Block', params: {eventId: 'abc-1'}}],
  ['porchlight://safe-mode?shouldTurnOn=true', {name: 'SafeMode', params: undefined}],
  ['porchlight://DeleteData', null],
  ['porchlight://unknown/path', null],
  ['porchlight://block/%E0%A4%A', null],
  ['https://example.com/safe-mode', null],
])('parses %s', (url, expected) => {
  expect(parseAppLink(FEATURES, url)).toEqual(expected);
});
