import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createKeyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

it('opens the database under the name that installed apps use', () => {
  const database = { getItem: jest.fn() };
  createAsyncStorage.mockReturnValue(database);

  expect(createKeyValueStorage()).toBe(database);
  expect(createAsyncStorage).toHaveBeenCalledWith('domivo');
});
