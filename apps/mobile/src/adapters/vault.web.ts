import type { Vault } from '@/services/account';
import { siteStorage } from './site-storage.web';

const KEY = 'account';

/** A browser has no keychain. Its storage is at least closed to every other origin. */
export function deviceVault(): Vault {
  return {
    read: () => siteStorage()?.getItem(KEY) ?? null,
    write: (secret) => new Promise((resolve) => resolve(localStorage.setItem(KEY, secret))),
    clear: () => Promise.resolve(siteStorage()?.removeItem(KEY)),
  };
}
