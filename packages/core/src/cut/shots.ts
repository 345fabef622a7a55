import { FPS, type Clip, type Move, type MovesFile, type Take } from '../catalogue/move';
import { changeSec, postureOf } from '../workout/posture';
import type { Shot } from './timeline';

export type Rests = MovesFile['rests'];

const PREVIEW_SEC = 5;
/** Any less of the resting coach would only be a flicker. */
const SHORTEST_REST_FRAMES = 2 * FPS;

export function looped(clip: Clip, frames: number): Shot[] {
  const shots = new Array<Shot>(Math.floor(frames / clip.frames)).fill({ clip, frames: clip.frames });
  if (frames % clip.frames > 0) shots.push({ clip, frames: frames % clip.frames });
  return shots;
}

/** The way into a held pose plays once. The loop fills the time that is left. */
export function moveShots({ enter, loop }: Take, sec: number): Shot[] {
  if (!enter) return looped(loop, sec * FPS);
  const frames = Math.min(enter.frames, sec * FPS);
  return [{ clip: enter, frames }, ...looped(loop, sec * FPS - frames)];
}

/**
 * The coach rests where the last move left her, and then shows the next one for long enough to get there.
 * The preview is whole loops where there is room, so that it runs on into the move without a jump.
 */
export function restShots(last: Move | undefined, next: Move, sec: number, rests: Rests): Shot[] {
  const { loop } = next.take;
  const previewSec = last ? Math.max(PREVIEW_SEC, changeSec(last, next)) : PREVIEW_SEC;
  const previewFrames = Math.ceil((previewSec * FPS) / loop.frames) * loop.frames;
  const restFrames = sec * FPS - previewFrames;
  if (restFrames < SHORTEST_REST_FRAMES) return looped(loop, sec * FPS);
  return [...looped(rests[postureOf(last ?? next)], restFrames), ...looped(loop, previewFrames)];
}
