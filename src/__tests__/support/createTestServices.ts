import AsyncStorage from '@react-native-async-storage/async-storage';
import {deleteApp, getApps} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {createStandIns} from '../../../dev/stand-ins/createStandIns';
import {EMULATOR_SETTINGS} from '../../../dev/stand-ins/emulatorBackend';
import {createFakePushGateway} from '../../../dev/stand-ins/pushGateway';
import {createBackend} from '../../services/backend';
import type {Feature} from '../../services/feature';
import {createSession} from '../../services/session';
import {openStorage} from '../../services/storage';

export const TEST_USER_ID = 'test-user';

const cleanups: (() => void)[] = [];

afterEach(async () => {
  cleanups.splice(0).forEach(cleanup => cleanup());
  await Promise.all(getApps().map(deleteApp));
  await AsyncStorage.clear();
});

/** Stand-ins for a phone that is offline, so that no listener starts. `backend.call` is a mock. */
export function createTestServices() {
  const standIns = createStandIns();
  standIns.connectivity.setState({isOnline: false});
  cleanups.push(standIns.tunnel.endProcess);
  const pushGateway = createFakePushGateway();
  const call = jest.fn().mockRejectedValue({code: 'functions/internal'});
  return {
    ...standIns,
    backend: {
      ...createBackend(EMULATOR_SETTINGS, inMemoryPersistence),
      call,
      getRefreshToken: async () => 'refresh-token',
    },
    pushGateway,
    createPushGateway: () => pushGateway,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

/** A second call with the same services reads what the first stored, as after a restart. */
export async function openTestSession(
  services: TestServices,
  allFeatures: readonly Feature[] = [],
) {
  const device = await services.deviceInfo.getIdentity();
  const features = allFeatures.filter(({platform}) => !platform || platform === device.platform);
  const storage = await openStorage(`user/${TEST_USER_ID}`);
  const session = createSession({userId: TEST_USER_ID, device, services, features, storage});
  cleanups.push(session.close);
  return session;
}

/** Stores the result of the cached query named `key`. Call it before the session opens. */
export async function seedCachedQuery(key: string, items: object[]) {
  const storage = await openStorage(`user/${TEST_USER_ID}`);
  await storage.writeText(`cache/${key}`, JSON.stringify({version: 1, value: items}));
}
