import { FPS } from '../catalogue/move';
import { sumOf } from '../numbers';
import { box, BOX_HEAD, joined, letters, sizeOf, viewOf, words, type Parts } from './boxes';

/** One run of frames in the file, starting on a key frame. */
export interface Chunk {
  frames: number;
  bytes: number;
  frameSizes: Uint8Array;
}

/** Finer than a frame, since players round a seek to the track's own ticks. */
const TICKS_PER_FRAME = 1000;
const TICKS_PER_SECOND = FPS * TICKS_PER_FRAME;

/** 1.0 in 16.16 fixed point. */
const ONE = 0x10000;
const IDENTITY_MATRIX = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000];
const FULL_VOLUME = 0x01000000;
const NO_LANGUAGE = 0x55c40000;
const TRACK_ID = 1;
const TRACK_ENABLED_IN_MOVIE = 3;
const DATA_IN_THIS_FILE = 1;
/** Where a clip's description keeps the picture's width, followed by its height. */
const PICTURE_SIZE_AT = 24;

const zeros = (count: number): number[] => new Array<number>(count).fill(0);

function movieHeader(ticks: number): Parts {
  const times = [...zeros(3), TICKS_PER_SECOND, ticks];
  const presentation = [ONE, FULL_VOLUME, ...zeros(2), ...IDENTITY_MATRIX];
  return box('mvhd', words([...times, ...presentation, ...zeros(6), TRACK_ID + 1]));
}

function trackHeader(ticks: number, description: Uint8Array): Parts {
  const width = viewOf(description).getUint16(PICTURE_SIZE_AT);
  const height = viewOf(description).getUint16(PICTURE_SIZE_AT + 2);
  const track = [TRACK_ENABLED_IN_MOVIE, ...zeros(2), TRACK_ID, 0, ticks];
  return box('tkhd', words([...track, ...zeros(4), ...IDENTITY_MATRIX, width * ONE, height * ONE]));
}

/** Where each chunk starts, in frames or in bytes, when the first starts at `first`. */
function startsOf(chunks: Chunk[], unit: 'frames' | 'bytes', first: number): number[] {
  let next = first;
  return chunks.map((chunk) => {
    const start = next;
    next += chunk[unit];
    return start;
  });
}

function sampleTable(description: Uint8Array, chunks: Chunk[], chunkOffsets: Uint8Array): Parts {
  const frames = sumOf(chunks, (chunk) => chunk.frames);
  const runs = chunks.flatMap((chunk, i) =>
    chunk.frames === chunks[i - 1]?.frames ? [] : [[i + 1, chunk.frames, 1]],
  );
  const frameSizes = chunks.map((chunk) => chunk.frameSizes);
  return box(
    'stbl',
    box('stsd', words([0, 1]), box('avc1', description)),
    box('stts', words([0, 1, frames, TICKS_PER_FRAME])),
    box('stss', words([0, chunks.length]), words(startsOf(chunks, 'frames', 1))),
    box('stsc', words([0, runs.length]), words(runs.flat())),
    box('stsz', words([0, 0, frames]), joined(frameSizes)),
    box('stco', words([0, chunks.length]), chunkOffsets),
  );
}

function media(ticks: number, samples: Parts): Parts {
  return box(
    'mdia',
    box('mdhd', words([...zeros(3), TICKS_PER_SECOND, ticks, NO_LANGUAGE])),
    box('hdlr', words(zeros(2)), letters('vide'), words(zeros(3)), letters('Coach\0')),
    box(
      'minf',
      box('vmhd', words([1, 0, 0])),
      box('dinf', box('dref', words([0, 1]), box('url ', words([DATA_IN_THIS_FILE])))),
      samples,
    ),
  );
}

/** All of an MP4 that comes before its frames: `ftyp`, `moov` and the head of `mdat` (ISO/IEC 14496-12). */
export function writeHeader(description: Uint8Array, chunks: Chunk[]): Uint8Array<ArrayBuffer> {
  const ticks = sumOf(chunks, (chunk) => chunk.frames) * TICKS_PER_FRAME;
  const chunkOffsets = words(zeros(chunks.length));
  const samples = sampleTable(description, chunks, chunkOffsets);
  const header = [
    ...box('ftyp', letters('isom'), words([0x200]), letters('isomiso2avc1mp41')),
    ...box('moov', movieHeader(ticks), box('trak', trackHeader(ticks, description), media(ticks, samples))),
    words([BOX_HEAD + sumOf(chunks, (chunk) => chunk.bytes)]),
    letters('mdat'),
  ];
  // The frames follow the header, so their offsets are known only once its size is.
  chunkOffsets.set(words(startsOf(chunks, 'bytes', sizeOf(header))));
  return joined(header);
}
