import type { KeyValueStorage } from '@/services/data';

/** A key and its new text, or no text to remove it. */
export type Write = readonly [key: string, text: string | undefined];

function apply(storage: KeyValueStorage, [key, text]: Write): void {
  if (text === undefined) storage.remove(key);
  else storage.write(key, text);
}

/** Makes the writes in order. If one fails, undoes the rest and throws. */
export function writeAll(storage: KeyValueStorage, writes: readonly Write[]): void {
  const undo: Write[] = [];
  try {
    for (const write of writes) {
      const before: Write = [write[0], storage.read(write[0])];
      apply(storage, write);
      undo.push(before);
    }
  } catch (error) {
    for (const write of undo.reverse()) apply(storage, write);
    throw error;
  }
}
