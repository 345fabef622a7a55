import type { Block } from '@coach/core/workout/blocks';
import { lengthOf } from '@coach/core/workout/slots';
import { coolDownSec, warmUpSec } from '@coach/core/workout/thresholds';

const FIRST_BREAK_SEC = { min: 10, max: 30 };
const LONGEST_BREAK_SEC = 70;

export const mainSecOf = (durationSec: number): number =>
  durationSec - warmUpSec(durationSec) - coolDownSec(durationSec);

/** Gives the time that the circuits leave of `sec` to the breaks before them, if that makes sensible breaks. */
export function withBreaks(circuits: Block[], sec: number): Block[] | undefined {
  const [first, ...later] = circuits.map((block) => ({
    ...block,
    lead: Math.max(block.rest, FIRST_BREAK_SEC.min),
  }));
  first.lead = FIRST_BREAK_SEC.min;
  const spareSec = sec - lengthOf([first, ...later]);
  const shareSec = later.length > 0 ? 5 * Math.floor(spareSec / later.length / 5) : 0;
  for (const block of later) block.lead += shareSec;
  first.lead += spareSec - shareSec * later.length;
  const tooLong = first.lead > FIRST_BREAK_SEC.max || later.some((block) => block.lead > LONGEST_BREAK_SEC);
  return spareSec < 0 || tooLong ? undefined : [first, ...later];
}
