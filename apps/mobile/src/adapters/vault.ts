import { deleteItemAsync, getItem, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import type { Vault } from '@/services/account';

const KEY = 'account';

export function deviceVault(): Vault {
  // The iOS keychain outlives the app and MMKV does not, so the mark keeps a new install signed out.
  const marks = createMMKV({ id: 'vault' });
  if (!marks.contains(KEY)) deleteItemAsync(KEY).catch(() => undefined);
  return {
    read: () => (marks.contains(KEY) ? getItem(KEY) : null),
    async write(secret) {
      await setItemAsync(KEY, secret, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
      marks.set(KEY, true);
    },
    async clear() {
      marks.remove(KEY);
      await deleteItemAsync(KEY);
    },
  };
}
