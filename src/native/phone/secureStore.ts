import {requireNativeModule} from 'expo';
import {Linking, Platform} from 'react-native';
import * as Keychain from 'react-native-keychain';
import {getErrorCode} from '../../services/log';
import {writeFileAtomically, type PrivateDirectory} from '../files';
import {AuthenticationError, type AuthenticationFailure, type SecureStore} from '../secureStore';

const SERVICE_PREFIX = 'porchlight.secret.';
/** A protected iOS item cannot be listed without a prompt, so a plain item records its name. */
const INDEX_SUFFIX = '.index';
const USERNAME = 'porchlight';
const INSTALL_MARKER_NAME = 'installed.json';
const FIRST_API_LEVEL_WITH_PASSCODE_PROMPT = 30;

const FAILURES_BY_ERROR_CODE: Record<string, AuthenticationFailure> = {
  [Keychain.ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [Keychain.ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED]: 'cancelled',
  [Keychain.ERROR_CODE.AUTH_ERROR]: 'cancelled',
  [Keychain.ERROR_CODE.BIOMETRIC_TIMEOUT]: 'cancelled',
  [Keychain.ERROR_CODE.BIOMETRIC_TEMPORARILY_UNAVAILABLE]: 'cancelled',
  [Keychain.ERROR_CODE.BIOMETRIC_VENDOR_ERROR]: 'cancelled',
  [Keychain.ERROR_CODE.BIOMETRIC_LOCKOUT]: 'locked_out',
  [Keychain.ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT]: 'locked_out',
  [Keychain.ERROR_CODE.PASSCODE_NOT_SET]: 'no_screen_lock',
};

const MISSING_BIOMETRIC_ERROR_CODES: string[] = [
  Keychain.ERROR_CODE.BIOMETRIC_NOT_ENROLLED,
  Keychain.ERROR_CODE.BIOMETRIC_UNAVAILABLE,
];

/** Android only. */
interface ScreenLockModule {
  isDeviceSecure(): Promise<boolean>;
  confirmCredential(title: string): Promise<boolean>;
}

/** iOS keeps Keychain items after an uninstall, but not the marker file. */
async function deleteSecretsOfPreviousInstall(directory: PrivateDirectory): Promise<void> {
  if (Platform.OS !== 'ios' || (await directory.readText(INSTALL_MARKER_NAME)) !== null) {
    return;
  }
  const services = await Keychain.getAllGenericPasswordServices({skipUIAuth: true});
  for (const service of services.filter(name => name.startsWith(SERVICE_PREFIX))) {
    if (service.endsWith(INDEX_SUFFIX)) {
      await Keychain.resetGenericPassword({service: service.slice(0, -INDEX_SUFFIX.length)});
    }
    await Keychain.resetGenericPassword({service});
  }
  await writeFileAtomically(directory, INSTALL_MARKER_NAME, JSON.stringify({version: 1}));
}

/** Before API 30, `isPasscodeAuthAvailable` returns false even on a phone with a screen lock. */
function hasScreenLock(): Promise<boolean> {
  return Platform.OS === 'android'
    ? requireNativeModule<ScreenLockModule>('ScreenLock').isDeviceSecure()
    : Keychain.isPasscodeAuthAvailable();
}

type KeychainOperation<Result> = (options: Keychain.GetOptions) => Promise<Result>;

/** Android's passcode screen authorizes the key for 5 s, so the library shows no prompt. */
async function runAfterPasscodeScreen<Result>(
  title: string,
  operation: KeychainOperation<Result>,
): Promise<Result> {
  if (!(await requireNativeModule<ScreenLockModule>('ScreenLock').confirmCredential(title))) {
    throw new AuthenticationError('cancelled');
  }
  const accessControl = Keychain.ACCESS_CONTROL.BIOMETRY_ANY;
  return operation({accessControl, authenticationPrompt: {title}});
}

async function runWithPrompt<Result>(
  title: string,
  operation: KeychainOperation<Result>,
): Promise<Result> {
  if (Platform.OS === 'android' && Platform.Version < FIRST_API_LEVEL_WITH_PASSCODE_PROMPT) {
    return runAfterPasscodeScreen(title, operation);
  }
  try {
    // Unlike BIOMETRY_CURRENT_SET, BIOMETRY_ANY survives the enrolment of a new fingerprint.
    const accessControl = Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;
    return await operation({accessControl, authenticationPrompt: {title}});
  } catch (error) {
    // An item written before API 30 keeps its biometric-only prompt after a system update.
    if (
      Platform.OS === 'android' &&
      MISSING_BIOMETRIC_ERROR_CODES.includes(getErrorCode(error) ?? '')
    ) {
      return runAfterPasscodeScreen(title, operation);
    }
    throw error;
  }
}

/** Runs `operation` with the options that make the Keychain authenticate the user. */
async function runAuthenticated<Result>(
  title: string,
  operation: KeychainOperation<Result>,
): Promise<Result> {
  if (!(await hasScreenLock())) {
    throw new AuthenticationError('no_screen_lock');
  }
  try {
    return await runWithPrompt(title, operation);
  } catch (error) {
    const failure = FAILURES_BY_ERROR_CODE[getErrorCode(error) ?? ''];
    throw failure ? new AuthenticationError(failure) : error;
  }
}

async function readPassword(options: Keychain.GetOptions): Promise<string | null> {
  const credentials = await Keychain.getGenericPassword(options);
  return credentials ? credentials.password : null;
}

async function writePassword(value: string, options: Keychain.SetOptions): Promise<void> {
  if (!(await Keychain.setGenericPassword(USERNAME, value, options))) {
    throw new Error(`setGenericPassword refused service ${options.service}`);
  }
}

export function createPhoneSecureStore(directory: PrivateDirectory): SecureStore {
  let cleanup: Promise<void> | null = null;

  async function resolveService(name: string): Promise<string> {
    cleanup ??= deleteSecretsOfPreviousInstall(directory).catch((error: unknown) => {
      cleanup = null;
      throw error;
    });
    await cleanup;
    return SERVICE_PREFIX + name;
  }

  async function setSecret(name: string, value: string): Promise<void> {
    await writePassword(value, {
      service: await resolveService(name),
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  }

  return {
    getSecret: async name => readPassword({service: await resolveService(name)}),

    setSecret,

    async deleteSecret(name) {
      await Keychain.resetGenericPassword({service: await resolveService(name)});
    },

    async getProtectedSecret(name, promptTitle) {
      const service = await resolveService(name);
      return runAuthenticated(promptTitle, options => readPassword({...options, service}));
    },

    async setProtectedSecret(name, value, promptTitle) {
      const service = await resolveService(name);
      if (Platform.OS === 'ios') {
        await setSecret(name + INDEX_SUFFIX, name);
      }
      await runAuthenticated(promptTitle, options =>
        writePassword(value, {
          ...options,
          service,
          accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
          // Without an explicit storage type, Android can select one that needs no authentication.
          storage: Keychain.STORAGE_TYPE.AES_GCM,
        }),
      );
    },

    hasScreenLock,

    openScreenLockSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.app.action.SET_NEW_PASSWORD')
        : Linking.openSettings(),
  };
}
