/** Draws one move and puts its clips and its still in the media store. */
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clipPath, stillPath, type Clip, type Still, type Take } from '@coach/core/catalogue/move';
import { checkMove } from '../checks/check-move';
import type { Timeline } from '../motion/timeline';
import type { LoadedMove } from '../moves/load';
import { shotOf } from '../render/shot';
import { writeWhole } from '../write-whole';
import { assetOf } from './asset';
import { encodePictures } from './ffmpeg';
import { fingerprintOf } from './fingerprint';
import { CLIP_FLAGS, CLIP_SIDE, STILL_FLAGS, TO_VIDEO_COLOUR } from './format';
import { inspectClip } from './inspect';
import type { Recording } from './ledger';
import { picturesOf } from './likeness';

/** A run of the move's frames that becomes one clip. */
interface Reel {
  from: number;
  to: number;
  flipped: boolean;
}

function reelsOf({ loopStart, frameCount }: Timeline, flipped: boolean): Reel[] {
  const loop = { from: loopStart, to: frameCount, flipped };
  return loopStart > 0 ? [{ from: 0, to: loopStart, flipped }, loop] : [loop];
}

const reelFile = (folder: string, { from, flipped }: Reel): string => join(folder, `${from}-${flipped}.mp4`);

/** One ffmpeg run makes every reel, so each picture is sent and converted once. */
function reelArgs(reels: Reel[], folder: string): string[] {
  const split = `${TO_VIDEO_COLOUR},split=${reels.length}${reels.map((_, i) => `[in${i}]`).join('')}`;
  const branches = reels.map(({ from, to, flipped }, i) => {
    const trim = `trim=start_frame=${from}:end_frame=${to},setpts=PTS-STARTPTS`;
    return `[in${i}]${trim}${flipped ? ',hflip' : ''}[out${i}]`;
  });
  const outputs = reels.flatMap((reel, i) => ['-map', `[out${i}]`, ...CLIP_FLAGS, reelFile(folder, reel)]);
  return ['-filter_complex_threads', '1', '-filter_complex', [split, ...branches].join(';'), ...outputs];
}

async function storeTake(reels: Reel[], folder: string, mediaDir: string): Promise<Take> {
  const clips: Clip[] = [];
  for (const reel of reels) {
    const file = readFileSync(reelFile(folder, reel));
    const { frames } = await inspectClip(file);
    if (frames !== reel.to - reel.from)
      throw new Error(`ffmpeg wrote ${frames} of ${reel.to - reel.from} frames.`);
    const clip = { ...assetOf(file), frames };
    writeWhole(join(mediaDir, clipPath(clip)), file);
    clips.push(clip);
  }
  return clips.length > 1 ? { enter: clips[0], loop: clips[1] } : { loop: clips[0] };
}

async function storeStill(picture: Uint8Array, folder: string, mediaDir: string): Promise<Still> {
  const draft = join(folder, 'still.webp');
  await encodePictures([picture], CLIP_SIDE, [...STILL_FLAGS, draft]);
  const file = readFileSync(draft);
  const still = assetOf(file);
  writeWhole(join(mediaDir, stillPath(still)), file);
  return still;
}

export async function record(move: LoadedMove, mediaDir: string): Promise<Recording> {
  const faults = checkMove(move.animation);
  if (faults.length > 0) throw new Error(`It fails its checks: ${faults.join('; ')}`);

  const { timeline, render } = shotOf(move.animation, { width: CLIP_SIDE, height: CLIP_SIDE });
  const reels = reelsOf(timeline, false);
  const flipped = move.facts?.sides === 'each_side' ? reelsOf(timeline, true) : undefined;
  const folder = mkdtempSync(join(tmpdir(), 'coach-clips-'));
  try {
    await encodePictures(
      picturesOf(timeline, render),
      CLIP_SIDE,
      reelArgs(reels.concat(flipped ?? []), folder),
    );
    return {
      fingerprint: fingerprintOf(move),
      still: move.facts && (await storeStill(render(timeline.frameOf(move.stillPose), 0), folder, mediaDir)),
      take: await storeTake(reels, folder, mediaDir),
      otherSide: flipped && (await storeTake(flipped, folder, mediaDir)),
    };
  } finally {
    rmSync(folder, { recursive: true });
  }
}
