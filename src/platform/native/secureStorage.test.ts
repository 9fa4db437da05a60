import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createSecureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const storage = createSecureStorage();

it('stores a secret on this device only, without user authentication', async () => {
  setGenericPassword.mockResolvedValue({ service: 'session' });

  await storage.setSecret('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the library reports a failed write as false', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(storage.setSecret('session', 'token')).rejects.toThrow(
    'key=session',
  );
});

it('reads the password of the service named by the key', async () => {
  getGenericPassword.mockResolvedValue({
    username: 'session',
    password: 'token',
  });

  await expect(storage.getSecret('session')).resolves.toBe('token');
  expect(getGenericPassword).toHaveBeenCalledWith({ service: 'session' });
});

it('returns null for an absent key', async () => {
  getGenericPassword.mockResolvedValue(false);

  await expect(storage.getSecret('session')).resolves.toBeNull();
});

it('distinguishes a failed read from an absent key', async () => {
  const error = new Error('Keystore operation failed');
  getGenericPassword.mockRejectedValue(error);

  await expect(storage.getSecret('session')).rejects.toBe(error);
});

it('removes only the service named by the key', async () => {
  await storage.removeSecret('session');

  expect(resetGenericPassword.mock.calls).toEqual([[{ service: 'session' }]]);
});
