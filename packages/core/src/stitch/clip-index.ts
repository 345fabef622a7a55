import { box, findBox, joined, readBoxes, viewOf, words } from './boxes';

/** What stitching needs to know of a clip. It is small, and keeps no hold on the clip's bytes. */
export interface ClipIndex {
  /** The contents of its entry in `stsd`: picture size, colour and decoder settings. */
  description: Uint8Array;
  /** The size of each frame, as `stsz` lists them. */
  frameSizes: Uint8Array;
  /** Where each frame starts in the clip's file and, last, where the final one ends. */
  frameOffsets: number[];
}

const SAMPLE_TABLE = 'moov/trak/mdia/minf/stbl';

/** The fields of `stsd` before its one entry, and those of the entry before its boxes. */
const [STSD_FIELDS, ENTRY_FIELDS] = [8, 78];

/** Leaves out the bit rate, the one part that is true of this clip alone. */
function readDescription(stsd: Uint8Array): Uint8Array {
  const entry = findBox(stsd.subarray(STSD_FIELDS), 'avc1');
  const settings = readBoxes(entry.subarray(ENTRY_FIELDS)).filter(({ type }) => type !== 'btrt');
  return joined([
    entry.subarray(0, ENTRY_FIELDS),
    ...settings.flatMap(({ type, contents }) => box(type, contents)),
  ]);
}

function readFrameSizes(stsz: DataView): number[] {
  const sizeOfAll = stsz.getUint32(4);
  return Array.from({ length: stsz.getUint32(8) }, (_, frame) => sizeOfAll || stsz.getUint32(12 + frame * 4));
}

export function indexClip(file: Uint8Array): ClipIndex {
  const sizes = readFrameSizes(viewOf(findBox(file, `${SAMPLE_TABLE}/stsz`)));
  const frames = findBox(file, 'mdat');
  const start = frames.byteOffset - file.byteOffset;

  let offset = start;
  const frameOffsets = [start, ...sizes.map((size) => (offset += size))];
  if (offset !== start + frames.length) throw new Error('The clip holds something other than its frames');

  return {
    description: readDescription(findBox(file, `${SAMPLE_TABLE}/stsd`)),
    frameSizes: words(sizes),
    frameOffsets,
  };
}
