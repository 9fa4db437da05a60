import * as keychain from 'react-native-keychain';
import { createDeviceAuthenticator } from './deviceAuthenticator';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {
    BIOMETRY_ANY: 'BiometryAny',
    BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode',
  },
  ACCESSIBLE: {},
  ERROR_CODE: { AUTH_CANCELED: 'E_AUTH_CANCELED' },
  STORAGE_TYPE: { AES_GCM: 'KeystoreAESGCM' },
  getGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const authenticateUser = () =>
  createDeviceAuthenticator().authenticateUser({
    title: 'Unlock',
    cancel: 'Cancel',
  });

beforeEach(() => jest.resetAllMocks());

it.each([
  [true, 'BiometryAnyOrDevicePasscode'],
  [false, 'BiometryAny'],
])(
  'with hasPasscode=%s, creates a missing item under %s and reads it',
  async (hasPasscode, accessControl) => {
    keychain.isPasscodeAuthAvailable.mockResolvedValue(hasPasscode);
    keychain.getSupportedBiometryType.mockResolvedValue('Fingerprint');
    keychain.getGenericPassword
      .mockResolvedValueOnce(false)
      .mockResolvedValueOnce({ password: 'appLock' });

    await expect(authenticateUser()).resolves.toBe('authenticated');
    expect(keychain.setGenericPassword.mock.calls[0][2]).toMatchObject({
      accessControl,
      storage: 'KeystoreAESGCM',
    });
    expect(keychain.getGenericPassword).toHaveBeenCalledTimes(2);
  },
);

it('is unavailable without a screen lock', async () => {
  await expect(authenticateUser()).resolves.toBe('unavailable');
});

it.each([
  ['E_AUTH_CANCELED', 'cancelled', 0],
  ['E_AUTH_INVALIDATED', 'failed', 1],
])(
  'reports %s as %s, with %d resets of the item',
  async (code, expectedResult, resetCount) => {
    keychain.isPasscodeAuthAvailable.mockResolvedValue(true);
    keychain.getGenericPassword.mockRejectedValue({ code });

    await expect(authenticateUser()).resolves.toBe(expectedResult);
    expect(keychain.resetGenericPassword).toHaveBeenCalledTimes(resetCount);
  },
);
