import type { KeyValueStorage } from '@/services/data';
import { mmkvStorage } from './mmkv-storage';
import { siteStorage } from './site-storage.web';

/** MMKV would fall back to memory without a word, and her records would go when the page closed. */
const BLOCKED: KeyValueStorage = {
  isBlocked: true,
  keys: () => [],
  read: () => undefined,
  write() {
    throw new Error('This browser blocks site data');
  },
  remove() {},
  clear() {},
};

/** In a browser MMKV keeps its keys in localStorage, which every tab shares. */
export function recordStorage(): KeyValueStorage {
  if (!siteStorage()) return BLOCKED;
  return {
    ...mmkvStorage(),
    onOutsideWrite(listener) {
      window.addEventListener('storage', listener);
      return () => window.removeEventListener('storage', listener);
    },
  };
}
