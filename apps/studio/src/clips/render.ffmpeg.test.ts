import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clipPath, stillPath } from '@coach/core/catalogue/move';
import { movesFileSchema } from '@coach/core/catalogue/schemas';
import { MEDIA_DIR } from '@coach/core/test/media';
import { afterEach, assert, beforeEach, describe, expect, it } from 'vitest';
import type { Move } from '../motion/types';
import { loadMove, REST_IDS } from '../moves/load';
import { ON_HIPS } from '../moves/shared/hands';
import { encodePictures } from './ffmpeg';
import { CLIP_FLAGS, CLIP_SIDE } from './format';
import { inspectClip } from './inspect';
import { filesOf, readLedger, writeLedger } from './ledger';
import { record } from './record';
import { renderMoves } from './render-moves';

const STAGE = [0xf6, 0xf1, 0xee];

let mediaDir: string;
beforeEach(() => {
  mediaDir = mkdtempSync(join(tmpdir(), 'coach-render-'));
});
afterEach(() => rmSync(mediaDir, { recursive: true }));

/** The first picture of a file as a small RGB image. */
function decode(path: string, filter = 'null'): Buffer {
  const filters = `scale=60:60:flags=area+accurate_rnd+full_chroma_int,format=rgb24,${filter}`;
  const output = ['-vf', filters, '-frames:v', '1', '-f', 'rawvideo', '-'];
  return execFileSync('ffmpeg', ['-v', 'error', '-i', join(mediaDir, path), ...output]);
}

const largestDifference = (a: Iterable<number>, b: Buffer) =>
  Math.max(...[...a].map((value, i) => Math.abs(value - b[i])));

/** A pose held on each side, with the shortest of ways in. */
async function briefHold(change: Partial<Move> = {}) {
  const tree = await loadMove('tree');
  const animation: Move = {
    name: 'Glance',
    camera: { yaw: 30, pitch: 8 },
    held: true,
    poses: { stand: { handL: ON_HIPS }, glance: { head: { turn: 10 } } },
    steps: [{ to: 'glance', seconds: 0.1 }],
    ...change,
  };
  return { ...tree, animation, stillPose: 'glance' };
}

function copyRests(): void {
  const restIds: string[] = Object.values(REST_IDS);
  const rests = new Map([...readLedger(MEDIA_DIR)].filter(([id]) => restIds.includes(id)));
  for (const file of [...rests.values()].flatMap(filesOf))
    cpSync(join(MEDIA_DIR, file), join(mediaDir, file));
  writeLedger(mediaDir, rests);
}

async function render(id: string): Promise<string[]> {
  const lines: string[] = [];
  await renderMoves([id], { mediaDir, jobs: 2, report: (line) => lines.push(line) });
  return lines;
}

describe('rendering', () => {
  it('makes a way in, a breath and their flipped twins, on the colour of the stage', async () => {
    const { take, otherSide, still } = await record(await briefHold(), mediaDir);
    assert(otherSide && still);
    expect([take, otherSide]).toMatchObject(Array(2).fill({ enter: { frames: 3 }, loop: { frames: 120 } }));

    const picture = decode(clipPath(take.loop));
    expect(largestDifference(picture, decode(clipPath(otherSide.loop)))).toBeGreaterThan(50);
    expect(largestDifference(picture, decode(clipPath(otherSide.loop), 'hflip'))).toBeLessThan(10);
    expect(largestDifference(STAGE, picture)).toBeLessThanOrEqual(1);
    expect(largestDifference(STAGE, decode(stillPath(still)))).toBeLessThanOrEqual(1);
  });

  it('publishes a move, clears away orphans, and renders it again only if it loses a file', async () => {
    copyRests();
    const orphan = join(mediaDir, 'clips/orphan.mp4');
    writeFileSync(orphan, '');

    expect(await render('high_knee_run')).toEqual(['1 to render', '[1/1] high_knee_run']);
    const { moves } = movesFileSchema.parse(JSON.parse(readFileSync(join(mediaDir, 'moves.json'), 'utf8')));
    expect(moves).toMatchObject([{ name: 'High-knee run', take: { loop: { frames: 21 } } }]);
    expect(existsSync(join(mediaDir, clipPath(moves[0].take.loop)))).toBe(true);
    expect(existsSync(orphan)).toBe(false);
    expect(await render('high_knee_run')).toEqual(['0 to render']);

    rmSync(join(mediaDir, clipPath(moves[0].take.loop)));
    expect(await render(REST_IDS.standing)).toEqual(['1 to render', '[1/1] high_knee_run']);
    expect(readFileSync(join(mediaDir, 'moves.json'), 'utf8')).toContain(moves[0].take.loop.md5);
  });

  it('refuses a move that fails its checks', async () => {
    const owl = await briefHold({ poses: { stand: {}, glance: { head: { turn: 150 } } } });
    await expect(record(owl, mediaDir)).rejects.toThrow(/fails its checks.*neck turn/);
    expect(readdirSync(mediaDir)).toEqual([]);
  });

  it.each([
    ['start with its only key frame', ['-x264-params', 'keyint=2']],
    ['show 30 frames a second in order', ['-r', '25']],
    ['end with one mdat box', ['-movflags', '-faststart']],
  ])('refuses a clip that does not %s', async (rule, flags) => {
    const path = join(mediaDir, 'odd.mp4');
    const pictures = Array.from({ length: 4 }, () => new Uint8Array(CLIP_SIDE * CLIP_SIDE * 3));
    await encodePictures(pictures, CLIP_SIDE, ['-pix_fmt', 'yuv420p', ...CLIP_FLAGS, ...flags, path]);
    await expect(inspectClip(readFileSync(path))).rejects.toThrow(rule);
  });
});
