import type { KeyValueStorage } from '@/services/data';
import { mmkvStorage } from './mmkv-storage';

/** In a browser MMKV keeps its keys in localStorage, which every tab shares. */
export function recordStorage(): KeyValueStorage {
  return {
    ...mmkvStorage(),
    onOutsideWrite(listener) {
      window.addEventListener('storage', listener);
      return () => window.removeEventListener('storage', listener);
    },
  };
}
