import AsyncStorage from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {defineStoredValue, openStorage} from '../storage';

const getCount = defineStoredValue({key: 'count', version: 1, schema: z.number(), initialValue: 0});
const openCount = async (scope = 'user/a') => getCount({storage: await openStorage(scope)});

const UNREADABLE_TEXTS = [
  '{"version":1,"val',
  '{"version":1,"value":"text"}',
  '{"version":2,"value":5}',
];

beforeEach(async () => {
  await AsyncStorage.clear();
});

it('reads a value back after a restart', async () => {
  await (await openCount()).write(7);

  expect((await openCount()).getState()).toBe(7);
});

it('keeps the values of two users apart', async () => {
  await (await openCount('user/a')).write(7);

  expect((await openCount('user/ab')).getState()).toBe(0);
});

it.each(UNREADABLE_TEXTS)('starts from the initial value when %s is stored', async text => {
  await AsyncStorage.setItem('porchlight/user/a/count', text);

  expect((await openCount()).getState()).toBe(0);
});

it.each(UNREADABLE_TEXTS)('keeps a copy of %s when it is replaced', async text => {
  await AsyncStorage.setItem('porchlight/user/a/count', text);

  await (await openCount()).write(1);

  expect(await AsyncStorage.getItem('porchlight/user/a/count.unreadable')).toBe(text);
});

it('leaves nothing behind when a write follows sign-out', async () => {
  const storage = await openStorage('user/a');
  await getCount({storage}).write(1);

  await storage.destroy();
  await getCount({storage}).write(2);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('reads the other values when one entry is too large for Android', async () => {
  await AsyncStorage.setItem('porchlight/user/a/oversized', 'text');
  await (await openCount()).write(7);
  const error = new Error('Row too big to fit into CursorWindow');
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(error);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(error);

  expect((await openCount()).getState()).toBe(7);
});
