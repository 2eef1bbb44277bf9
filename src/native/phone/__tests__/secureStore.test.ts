import {Platform} from 'react-native';
import * as Keychain from 'react-native-keychain';
import {createFilesStandIn} from '../../../../dev/stand-ins/files';
import {createPhoneSecureStore} from '../secureStore';

const mockConfirmCredential = jest.fn();
const mockIsDeviceSecure = jest.fn();

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    confirmCredential: mockConfirmCredential,
    isDeviceSecure: mockIsDeviceSecure,
  }),
}));
jest.mock('react-native', () => ({Platform: {}}));
jest.mock('react-native-keychain', () => {
  // Each enum member evaluates to its own name.
  const enumeration = new Proxy({}, {get: (_, name) => name});
  return {
    ACCESS_CONTROL: enumeration,
    ACCESSIBLE: enumeration,
    ERROR_CODE: enumeration,
    STORAGE_TYPE: enumeration,
    getAllGenericPasswordServices: jest.fn(),
    getGenericPassword: jest.fn(),
    isPasscodeAuthAvailable: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
  };
});

function createStoreOn(OS, Version, directory = createFilesStandIn().privateDirectory) {
  Object.assign(Platform, {OS, Version});
  return createPhoneSecureStore(directory);
}

beforeEach(() => {
  jest.resetAllMocks();
  mockIsDeviceSecure.mockResolvedValue(true);
  // As in the library's DeviceAvailability.kt.
  Keychain.isPasscodeAuthAvailable.mockImplementation(
    async () => Platform.OS === 'ios' || Platform.Version >= 30,
  );
  Keychain.setGenericPassword.mockResolvedValue({});
  Keychain.getAllGenericPasswordServices.mockResolvedValue(['porchlight.secret.mail', 'tunnel']);
});

it('protects a secret on this device in a way that survives a new fingerprint', async () => {
  await createStoreOn('android', 34).setProtectedSecret('key', 'value', 'Unlock');

  expect(Keychain.setGenericPassword.mock.calls[0][2]).toMatchObject({
    accessControl: 'BIOMETRY_ANY_OR_DEVICE_PASSCODE',
    accessible: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
    storage: 'AES_GCM',
  });
});

it('keeps a plain secret readable in the background', async () => {
  await createStoreOn('ios', '17').setSecret('mail', 'value');

  expect(Keychain.setGenericPassword.mock.calls[0][2]).toEqual({
    service: 'porchlight.secret.mail',
    accessible: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
    storage: 'AES_GCM_NO_AUTH',
  });
});

it('writes no protected secret without a screen lock', async () => {
  mockIsDeviceSecure.mockResolvedValue(false);

  const write = createStoreOn('android', 34).setProtectedSecret('key', 'value', 'Unlock');

  await expect(write).rejects.toMatchObject({reason: 'no_screen_lock'});
  expect(Keychain.setGenericPassword).not.toHaveBeenCalled();
});

it('recognizes a screen lock on Android 10', async () => {
  await expect(createStoreOn('android', 29).hasScreenLock()).resolves.toBe(true);
});

it('opens an Android 10 secret with the passcode after a system update', async () => {
  mockConfirmCredential.mockResolvedValue(true);
  Keychain.getGenericPassword
    .mockRejectedValueOnce(Object.assign(new Error(), {code: 'BIOMETRIC_NOT_ENROLLED'}))
    .mockResolvedValueOnce({password: 'value'});

  const read = createStoreOn('android', 30).getProtectedSecret('key', 'Unlock');

  await expect(read).resolves.toBe('value');
});

it('reads nothing on Android 10 when the user cancels the passcode screen', async () => {
  mockConfirmCredential.mockResolvedValue(false);

  const read = createStoreOn('android', 29).getProtectedSecret('key', 'Unlock');

  await expect(read).rejects.toMatchObject({reason: 'cancelled'});
  expect(Keychain.getGenericPassword).not.toHaveBeenCalled();
});

it.each([
  ['AUTH_CANCELED', {reason: 'cancelled'}],
  ['AUTH_ERROR', {reason: 'cancelled'}],
  ['BIOMETRIC_VENDOR_ERROR', {reason: 'cancelled'}],
  ['BIOMETRIC_LOCKOUT', {reason: 'locked_out'}],
  ['AUTH_INVALIDATED', {code: 'AUTH_INVALIDATED'}],
])('reports the error %s as %j, never as a missing secret', async (code, expected) => {
  Keychain.getGenericPassword.mockRejectedValue(Object.assign(new Error(), {code}));

  const read = createStoreOn('ios', '17').getProtectedSecret('key', 'Unlock');

  await expect(read).rejects.toMatchObject(expected);
});

it("deletes a previous iOS installation's secrets on the first launch only", async () => {
  const {privateDirectory} = createFilesStandIn();

  await createStoreOn('ios', '17', privateDirectory).getSecret('mail');
  await createStoreOn('ios', '17', privateDirectory).getSecret('mail');

  expect(Keychain.resetGenericPassword.mock.calls).toEqual([[{service: 'porchlight.secret.mail'}]]);
});

it("deletes a previous iOS installation's protected secret, which cannot be listed", async () => {
  await createStoreOn('ios', '17').setProtectedSecret('key', 'value', 'Unlock');
  const writeOptions = Keychain.setGenericPassword.mock.calls.map(([, , options]) => options);
  Keychain.getAllGenericPasswordServices.mockResolvedValue(
    writeOptions.filter(options => !options.accessControl).map(options => options.service),
  );

  await createStoreOn('ios', '17').getSecret('mail');

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({service: 'porchlight.secret.key'});
});

it('deletes nothing when the first-run marker cannot be read', async () => {
  const directory = {readText: () => Promise.reject(new Error('EIO'))};

  await expect(createStoreOn('ios', '17', directory).getSecret('mail')).rejects.toThrow('EIO');

  expect(Keychain.resetGenericPassword).not.toHaveBeenCalled();
});
