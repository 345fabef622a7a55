/** Lays a move's steps out in time. */
import { FPS } from '@coach/core/catalogue/move';
import type { Move, Step } from './types';

export const HELD_BREATH_SECONDS = 4;

export interface Key {
  /** Not always a whole number. */
  frame: number;
  pose: string;
  mirrored: boolean;
  pass: boolean;
}

export interface Schedule {
  keys: Key[];
  frameCount: number;
  /** Where each repetition begins: after the way in of a held move, otherwise 0. */
  loopStart: number;
}

function stepsOf({ steps, alternates }: Move): Step[] {
  if (!alternates) return steps;
  return [...steps, ...steps.map((step) => ({ ...step, mirrored: !step.mirrored }))];
}

export function scheduleOf(move: Move): Schedule {
  const steps = stepsOf(move);
  const authored = steps.reduce((sum, { seconds, hold = 0 }) => sum + seconds + hold, 0);
  const frames = Math.round((move.seconds ?? authored) * FPS);
  const [firstPose] = Object.keys(move.poses);
  const keys: Key[] = [{ frame: 0, pose: firstPose, mirrored: false, pass: steps.at(-1)?.pass ?? false }];
  let elapsed = 0;
  for (const { to, seconds, hold, pass = false, mirrored = false } of steps) {
    for (const span of hold ? [seconds, hold] : [seconds]) {
      elapsed += span;
      keys.push({ frame: (elapsed / authored) * frames, pose: to, mirrored, pass });
    }
  }
  if (!move.held) return { keys, frameCount: frames, loopStart: 0 };

  const held = keys[keys.length - 1];
  const breath = HELD_BREATH_SECONDS * FPS;
  keys.push(
    { ...held, frame: frames + breath / 2, pose: move.inhale ?? held.pose },
    { ...held, frame: frames + breath },
  );
  return { keys, frameCount: frames + breath, loopStart: frames };
}
