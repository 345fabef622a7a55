import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '@/services/data';

export function mmkvStorage(): KeyValueStorage {
  // Left to itself, MMKV answers one bad checksum by discarding the whole file.
  const mmkv = createMMKV({ id: 'records', recoveryStrategy: 'recover-on-error' });
  return {
    keys: () => mmkv.getAllKeys(),
    read: (key) => mmkv.getString(key),
    write: (key, text) => mmkv.set(key, text),
    remove: (key) => mmkv.remove(key),
    clear: () => mmkv.clearAll(),
  };
}
