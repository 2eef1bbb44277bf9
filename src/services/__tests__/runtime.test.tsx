import AsyncStorage from '@react-native-async-storage/async-storage';
import {waitFor} from '@testing-library/react-native';
import {onAuthStateChanged, signOut} from 'firebase/auth';
import {z} from 'zod';
import {createTestServices} from '../../__tests__/support/createTestServices';
import {BACKEND_ACTION_HANDLERS, queueCall} from '../backendActions';
import {createRuntime, runBackgroundTasks, signOutDevice} from '../runtime';

jest.mock('firebase/auth', () => ({
  ...jest.requireActual('firebase/auth'),
  onAuthStateChanged: jest.fn(),
  signOut: jest.fn(),
}));

const SIGNED_IN_KEY = 'porchlight/phone/signed_in_user_id';
const CALLABLE = {name: 'change', requestSchema: z.object({}), responseSchema: z.unknown()};
const sessions = [];

afterEach(() => {
  sessions.splice(0).forEach(session => session.close());
  jest.mocked(signOut).mockClear();
});

async function restartSignedIn(features = []) {
  await AsyncStorage.setItem(SIGNED_IN_KEY, JSON.stringify({version: 1, value: 'first-user'}));
  const services = createTestServices();
  const runtime = await createRuntime(services, features);
  const session = runtime.currentSession.getState();
  sessions.push(session);
  const reportUser = jest.mocked(onAuthStateChanged).mock.lastCall[1];
  async function switchUser(uid: string | null) {
    reportUser(uid && {uid});
    await waitFor(async () =>
      expect(JSON.parse(await AsyncStorage.getItem(SIGNED_IN_KEY)).value).toBe(uid),
    );
  }
  return {services, runtime, session, switchUser};
}

it('opens the stored session before Firebase Auth answers', async () => {
  const {session} = await restartSignedIn();

  expect(session.userId).toBe('first-user');
});

it('removes the previous user’s values when another user signs in', async () => {
  const {session, switchUser} = await restartSignedIn();
  await session.storage.writeText('contacts', 'private');

  await switchUser('second-user');

  expect(await AsyncStorage.getAllKeys()).toEqual([SIGNED_IN_KEY]);
});

it('clears every feature’s data although a cleanup throws', async () => {
  const clearUserData = jest.fn().mockRejectedValue(new Error('Keychain locked'));
  const {session, switchUser} = await restartSignedIn([{clearUserData}, {clearUserData}]);
  session.addCleanup(() => {
    throw new Error('Already removed');
  });

  await switchUser(null);

  expect(clearUserData).toHaveBeenCalledTimes(2);
});

it('stays signed in while a queued change could not be sent', async () => {
  const {services, session} = await restartSignedIn([{actions: BACKEND_ACTION_HANDLERS}]);
  services.backend.call.mockImplementation(async ({name}) => {
    if (name === CALLABLE.name) throw {code: 'functions/internal'};
  });
  services.connectivity.setState({isOnline: true});
  await queueCall(session, CALLABLE, {});

  await expect(signOutDevice(session)).rejects.toMatchObject({code: 'unavailable'});

  expect(signOut).not.toHaveBeenCalled();
});

it('signs out when a call reports that the session is revoked', async () => {
  const {services, session} = await restartSignedIn();
  services.backend.call.mockRejectedValue({details: {reason: 'session_revoked'}});

  await expect(session.call(CALLABLE, {})).rejects.toBeDefined();

  expect(signOut).toHaveBeenCalled();
});

it('runs the other background tasks when one fails', async () => {
  const runBackgroundTask = jest.fn().mockRejectedValueOnce(new Error('Scan failed'));
  const {runtime} = await restartSignedIn([{runBackgroundTask}, {runBackgroundTask}]);

  expect(await runBackgroundTasks(runtime)).toBe(false);
  expect(runBackgroundTask).toHaveBeenCalledTimes(2);
});
