import type {AsyncStorage} from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'
>;

export async function listKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

export async function removeKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  const keys = await listKeys(storage, prefix);
  await Promise.all(keys.map(key => storage.removeItem(key)));
}

/** Keys with this prefix are removed when the user signs out or another user signs in. */
export const USER_DATA_KEY_PREFIX = 'user-data:';
