import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';
import { describe, expect, it } from 'vitest';
import { MEDIA_DIR, shippedCatalogue } from '../../test/media';
import { shippedWorkout } from '../../test/workouts';
import { clipPath, clipsOfMove, FPS, type Clip } from '../catalogue/move';
import { clipsOf } from '../cut/clips';
import { cut } from '../cut/cut';
import type { Shot, Timeline } from '../cut/timeline';
import { STANDARD_FIT } from '../profile/fit';
import { indexClip } from './clip-index';
import { sliceStitched, stitch, type Stitched } from './stitch';
import { stitchParts } from './stitch-parts';

const catalogue = shippedCatalogue();
const everyClip = [...Object.values(catalogue.rests), ...catalogue.moves.flatMap(clipsOfMove)];
const files = new Map(everyClip.map((clip) => [clip.md5, readFileSync(join(MEDIA_DIR, clipPath(clip)))]));
const indexes = new Map([...files].map(([md5, bytes]) => [md5, indexClip(bytes)]));
const bytesOf = (clip: Clip) => files.get(clip.md5)!;

const cutOf = (minutes: number) => cut(shippedWorkout('yoga', minutes), catalogue, { fit: STANDARD_FIT });
const showing = (shots: Shot[]) => ({ segments: [{ shots }] }) as Timeline;

const assembled = ({ header, ranges }: Stitched) =>
  Buffer.concat([header, ...ranges.map(({ clip, start, end }) => bytesOf(clip).subarray(start, end))]);

async function readIndependently(file: Uint8Array) {
  const track = (await new Input({ source: new BufferSource(file), formats: [MP4] }).getPrimaryVideoTrack())!;
  return { track, frames: new EncodedPacketSink(track) };
}

async function framesOf(file: Uint8Array) {
  const frames = [];
  for await (const frame of (await readIndependently(file)).frames.packets()) frames.push(frame);
  return frames;
}

const clipFrames = new Map<string, ReturnType<typeof framesOf>>();

function framesOfClip(clip: Clip) {
  if (!clipFrames.has(clip.md5)) clipFrames.set(clip.md5, framesOf(bytesOf(clip)));
  return clipFrames.get(clip.md5)!;
}

describe('stitch, as another MP4 reader sees it', () => {
  it('gives a 60-minute cut its length, and each segment its own first and last frame', async () => {
    const timeline = cutOf(60);
    const { track, frames } = await readIndependently(assembled(stitch(timeline, indexes)));

    expect(await track.computeDuration()).toBeCloseTo(3600, 6);
    expect([track.codec, track.displayWidth, track.displayHeight]).toEqual(['avc', 1080, 1080]);
    for (const { startSec, durationSec, shots } of timeline.segments) {
      const first = (await frames.getPacket(startSec))!;
      const last = (await frames.getPacket(startSec + durationSec - 0.5 / FPS))!;
      const lastShot = shots.at(-1)!;
      expect([first.type, first.timestamp]).toEqual(['key', startSec]);
      expect(Buffer.compare(first.data, (await framesOfClip(shots[0].clip))[0].data)).toBe(0);
      expect(Buffer.compare(last.data, (await framesOfClip(lastShot.clip))[lastShot.frames - 1].data)).toBe(
        0,
      );
    }
  });

  it('holds exactly the frames of any shots, with a key frame where each starts', async () => {
    const shot = fc
      .constantFrom(...everyClip)
      .chain((clip) => fc.integer({ min: 1, max: clip.frames }).map((frames) => ({ clip, frames })));
    await fc.assert(
      fc.asyncProperty(fc.array(shot, { minLength: 1, maxLength: 6 }), async (shots) => {
        const perShot = shots.map(async ({ clip, frames }) => (await framesOfClip(clip)).slice(0, frames));
        const expected = (await Promise.all(perShot)).flat();
        const found = await framesOf(assembled(stitch(showing(shots), indexes)));

        expect(found.map(({ type }) => type)).toEqual(expected.map(({ type }) => type));
        expect(found.findIndex(({ data }, i) => Buffer.compare(data, expected[i].data) !== 0)).toBe(-1);
      }),
      { numRuns: 25 },
    );
  });
});

describe('stitch', () => {
  const [clip] = everyClip;

  it('can join every shipped clip, whole, to every other', () => {
    const { ranges } = stitch(
      showing(everyClip.map((each) => ({ clip: each, frames: each.frames }))),
      indexes,
    );
    expect(ranges).toHaveLength(everyClip.length);
  });

  it('refuses what would play as garbage', () => {
    const other = everyClip.find(({ md5 }) => md5 !== clip.md5)!;
    const reencoded = Buffer.from(bytesOf(other));
    reencoded[reencoded.indexOf('avcC') + 5] ^= 1;
    const both = showing([clip, other].map((each) => ({ clip: each, frames: 1 })));

    expect(() => stitch(both, new Map([...indexes, [other.md5, indexClip(reencoded)]]))).toThrow(
      'not encoded alike',
    );
    expect(() => stitch(both, new Map())).toThrow('is missing');
    expect(() => stitch(showing([{ clip, frames: clip.frames + 1 }]), indexes)).toThrow('cannot give');
    expect(() => stitch(showing([]), indexes)).toThrow('nothing to stitch');
  });

  it('refuses a truncated clip and a file that is no clip', () => {
    expect(() => indexClip(bytesOf(clip).subarray(0, -1))).toThrow('no whole');
    expect(() => indexClip(Buffer.from('<!doctype html><title>Sign in to the Wi-Fi</title>'))).toThrow(
      'no whole',
    );
  });
});

describe('other ways to the same bytes', () => {
  const timeline = cutOf(10);
  const stitched = stitch(timeline, indexes);
  const whole = assembled(stitched);

  it('sliceStitched answers any range', () => {
    const start = fc.oneof(fc.nat(stitched.header.length + 10), fc.nat(stitched.size));
    fc.assert(
      fc.property(start, fc.nat(300_000), (from, length) => {
        const slice = sliceStitched(stitched, from, from + length);
        const expected = whole.subarray(from, from + length);
        expect([slice.size, assembled(slice).equals(expected)]).toEqual([expected.length, true]);
      }),
    );
    expect(stitched.size).toBe(whole.length);
  });

  it('stitchParts gives the whole file, reading each clip once', async () => {
    const paths: string[] = [];
    const parts = await stitchParts(timeline, (path) => {
      paths.push(path);
      return readFile(join(MEDIA_DIR, path));
    });
    expect(Buffer.concat(parts).equals(whole)).toBe(true);
    expect(paths).toEqual(clipsOf(timeline).map(clipPath));
    expect(new Set(parts).size).toBeLessThan(parts.length);
  });
});
