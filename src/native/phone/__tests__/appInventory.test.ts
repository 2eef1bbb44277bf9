import {ORDINARY_APPS} from '../../../../dev/sample-data/sampleApps';
import {createPhoneAppInventory} from '../appInventory';

const mockReadApps = jest.fn();

jest.mock('expo', () => ({requireNativeModule: () => ({readApps: mockReadApps})}));

const [APP] = ORDINARY_APPS;

function readApps(json) {
  mockReadApps.mockResolvedValue(json);
  return createPhoneAppInventory().readApps([APP.packageName]);
}

it('reads the apps from the module’s JSON string', async () => {
  const apps = [APP, {...APP, name: '__expo_dynamic_extension__#"📱"', installer: null}];

  expect(await readApps(JSON.stringify(apps))).toEqual(apps);
});

it.each([
  ['truncated JSON', JSON.stringify([APP]).slice(0, -1)],
  ['an app without an installer field', JSON.stringify([{...APP, installer: undefined}])],
])('rejects %s', async (_name, json) => {
  await expect(readApps(json)).rejects.toThrow();
});
