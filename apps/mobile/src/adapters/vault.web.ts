import type { Vault } from '@/services/account';

const KEY = 'account';

/** A browser has no keychain. Its storage is at least closed to every other origin. */
export function deviceVault(): Vault {
  return {
    read: () => localStorage.getItem(KEY),
    write: (secret) => new Promise((resolve) => resolve(localStorage.setItem(KEY, secret))),
    clear: () => Promise.resolve(localStorage.removeItem(KEY)),
  };
}
