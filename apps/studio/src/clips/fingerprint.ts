import { createHash } from 'node:crypto';
import { timelineOf } from '../motion/timeline';
import type { Move } from '../motion/types';
import type { LoadedMove } from '../moves/load';
import { CLIP_FLAGS, CLIP_SIDE, LOOK_VERSION, STILL_FLAGS, TO_VIDEO_COLOUR } from './format';
import { likenessesOf } from './likeness';

/** These matter only through the frames that they lead to. */
const CHOREOGRAPHY: string[] = [
  'name',
  'poses',
  'steps',
  'anchor',
  'alternates',
  'seconds',
  'held',
  'inhale',
] satisfies (keyof Move)[];

/** Not a half: poses are written in round numbers, and another machine's last digit would tip those either way. */
const ROUNDING = 0.371;
const toMillimetres = (metres: number): number => Math.floor(metres * 1000 + ROUNDING);

/** Changes when a move's pictures would, and not when only its words or the solver's code do. */
export function fingerprintOf({ animation, facts, stillPose }: LoadedMove): string {
  const timeline = timelineOf(animation);
  const staging = Object.entries(animation).filter(
    ([field, value]) => value && !CHOREOGRAPHY.includes(field),
  );
  const settings = {
    format: [LOOK_VERSION, CLIP_SIDE, TO_VIDEO_COLOUR, CLIP_FLAGS, STILL_FLAGS],
    staging: staging.sort(),
    loopStart: timeline.loopStart,
    still: Math.round(timeline.frameOf(stillPose)),
    flipped: facts?.sides === 'each_side',
  };
  const hash = createHash('md5').update(JSON.stringify(settings));
  for (const likeness of likenessesOf(timeline)) hash.update(likeness.map(toMillimetres).join());
  return hash.digest('hex');
}
