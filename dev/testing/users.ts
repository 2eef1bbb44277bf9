import {randomUUID} from 'node:crypto';
import type {DeviceIdentity} from '@porchlight/core/schemas/device';
import {getDependencies} from '../../functions/src/shared/dependencies';
import type {Caller} from '../../functions/src/shared/sessions';
import {signInWithoutCode} from '../sample-data/accounts';

export interface TestUser extends Caller {
  email: string;
  customToken: string;
}

export interface TestUserOptions {
  /** Pass an existing user's address to add a second phone to that account. */
  email?: string;
  device?: DeviceIdentity;
}

/** Test files share one emulator and never clear it, so each test uses addresses of its own. */
export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 13)}@mail.example`;
}

export function createDeviceIdentity(overrides: Partial<DeviceIdentity> = {}): DeviceIdentity {
  return {id: randomUUID(), platform: 'android', name: 'Pixel 9', ...overrides};
}

/** Creates an account with one signed-in phone. The result serves as a handler's `caller`. */
export async function createTestUser({
  email = createUniqueEmail(),
  device = createDeviceIdentity(),
}: TestUserOptions = {}): Promise<TestUser> {
  const {userId, customToken} = await signInWithoutCode(getDependencies(), email, device);
  return {userId, deviceId: device.id, email, customToken};
}
