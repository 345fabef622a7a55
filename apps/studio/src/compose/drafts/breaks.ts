import type { Block } from '@coach/core/workout/blocks';
import { lengthOf } from '@coach/core/workout/slots';
import { coolDownSec, warmUpSec } from '@coach/core/workout/thresholds';
import { BEAT_SEC } from './flow';

/** After the warm-up she only has to get set. Between circuits she has a drink. */
const GET_SET_SEC = { min: 10, max: 30 };
export const BREAK_SEC = { min: 20, max: 60 };

export const mainSecOf = (durationSec: number): number =>
  durationSec - warmUpSec(durationSec) - coolDownSec(durationSec);

/** Gives the time that the circuits leave of `sec` to the breaks before them, if that makes sensible breaks. */
export function withBreaks([opening, ...others]: Block[], sec: number): Block[] | undefined {
  const first = { ...opening, lead: GET_SET_SEC.min };
  const later = others.map((block) => ({ ...block, lead: Math.max(block.rest, BREAK_SEC.min) }));
  const spareSec = sec - lengthOf([first, ...later]);
  const shareSec = later.length > 0 ? BEAT_SEC * Math.floor(spareSec / later.length / BEAT_SEC) : 0;
  for (const block of later) block.lead += shareSec;
  first.lead += spareSec - shareSec * later.length;

  const longestSec = Math.min(BREAK_SEC.max, sec / 10);
  const tooLong = first.lead > GET_SET_SEC.max || later.some((block) => block.lead > longestSec);
  return spareSec < 0 || tooLong ? undefined : [first, ...later];
}
