import { hashText } from '../random';

/**
 * The checksum of no records, which every other builds on. It is the hash of the schemas, so that what passed
 * earlier ones is checked again. Its test gives the new value when they change.
 */
export const EMPTY_CHECKSUM = 4083870395;

/** Puts records' texts into a checksum or, if they are in it, takes them out. Their order does not matter. */
export function toggled(
  checksum: number,
  texts: readonly (readonly [key: string, text: string | undefined])[],
): number {
  return texts.reduce(
    (sum, [key, text]) => (text === undefined ? sum : (sum ^ hashText(key + text)) >>> 0),
    checksum,
  );
}
