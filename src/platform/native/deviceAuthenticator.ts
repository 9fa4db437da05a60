import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
  DeviceAuthenticator,
} from '../DeviceAuthenticator';

/** The item holds no secret: the system's prompt guards every read of it. */
const SERVICE = 'appLock';

/** Before Android 11, the library supports biometrics but no passcode. */
async function selectAccessControl(): Promise<ACCESS_CONTROL | null> {
  if (await isPasscodeAuthAvailable()) {
    return ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;
  }
  return (await getSupportedBiometryType())
    ? ACCESS_CONTROL.BIOMETRY_ANY
    : null;
}

async function readProtectedItem(
  authenticationPrompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  const accessControl = await selectAccessControl();
  if (!accessControl) {
    return 'unavailable';
  }
  const options = { service: SERVICE, accessControl, authenticationPrompt };
  if (await getGenericPassword(options)) {
    return 'authenticated';
  }
  // Android prompts for this write and allows a read for 5 s after it. iOS
  // prompts only for the read.
  await setGenericPassword(SERVICE, SERVICE, {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  });
  return (await getGenericPassword(options)) ? 'authenticated' : 'failed';
}

export function createDeviceAuthenticator(): DeviceAuthenticator {
  return {
    async authenticateUser(prompt) {
      try {
        return await readProtectedItem(prompt);
      } catch (error) {
        if ((error as { code?: string }).code === ERROR_CODE.AUTH_CANCELED) {
          return 'cancelled';
        }
        // A change of the screen lock can invalidate the item's key. The next
        // attempt creates a new one.
        await Promise.allSettled([resetGenericPassword({ service: SERVICE })]);
        return 'failed';
      }
    },
  };
}
