import type { KeyValueStorage } from '@/services/data';

export function memoryStorage(texts = new Map<string, string>()): KeyValueStorage {
  return {
    keys: () => [...texts.keys()],
    read: (key) => texts.get(key),
    write: (key, text) => texts.set(key, text),
    remove: (key) => texts.delete(key),
    clear: () => texts.clear(),
  };
}
