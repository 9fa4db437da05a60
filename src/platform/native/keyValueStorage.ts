import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../PlatformServices';

/** Names the SQLite file: a new value abandons the data of installed apps. */
const DATABASE_NAME = 'domivo';

export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
