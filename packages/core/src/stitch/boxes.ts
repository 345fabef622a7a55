import { sumOf } from '../numbers';

/** An MP4 box starts with its size and a four-letter type. */
export const BOX_HEAD = 8;

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const letters = (text: string): Uint8Array => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

/** Big-endian 32-bit numbers. */
export function words(values: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, i) => view.setUint32(i * 4, value));
  return new Uint8Array(view.buffer);
}

/** Bytes in parts, so that nesting a long table in five boxes does not copy it five times. */
export type Parts = Uint8Array[];

export const sizeOf = (parts: Parts): number => sumOf(parts, (part) => part.length);

export function box(type: string, ...contents: (Uint8Array | Parts)[]): Parts {
  const body = ([] as Parts).concat(...contents);
  return [words([BOX_HEAD + sizeOf(body)]), letters(type)].concat(body);
}

export function joined(parts: Parts): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sizeOf(parts));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

interface Box {
  type: string;
  contents: Uint8Array;
}

/** The whole boxes that lie end to end in these bytes. */
export function readBoxes(bytes: Uint8Array): Box[] {
  const size = bytes.length < BOX_HEAD ? 0 : viewOf(bytes).getUint32(0);
  if (size < BOX_HEAD || size > bytes.length) return [];
  const type = String.fromCharCode(...bytes.subarray(4, BOX_HEAD));
  return [{ type, contents: bytes.subarray(BOX_HEAD, size) }, ...readBoxes(bytes.subarray(size))];
}

/** The contents of the box at a path such as `moov/trak`, as a view of the file's bytes. */
export function findBox(file: Uint8Array, path: string): Uint8Array {
  return path.split('/').reduce((parent, type) => {
    const child = readBoxes(parent).find((found) => found.type === type);
    if (!child) throw new Error(`The clip has no whole ${type} box`);
    return child.contents;
  }, file);
}
