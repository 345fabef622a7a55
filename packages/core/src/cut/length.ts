import { sumOf } from '../numbers';
import { isMain } from '../workout/blocks';
import { perSide, withBothSides } from '../workout/sides';
import { lengthOf } from '../workout/slots';
import { HOLD_SEC } from '../workout/thresholds';
import type { CutBlock, CutStep } from './cut-block';
import { dropAnyMove, dropOptionalMove, dropRound, dropSpareMove, shortenRests } from './trims';

export const SHORTEST_SEC = 10 * 60;
const JUST_UNDER_HALF = 0.47;
const NEAR_SEC = 90;
const LONGER_STRETCH_SEC = 15;

/** How far a cut may be from its workout's listed length. */
export const leewaySec = (listedSec: number): number => Math.max(listedSec / 4, 5 * 60);

/** The day's sets go last of all: only targets far beyond the workout's own ever get that far. */
function trimmedTo(blocks: CutBlock[], mostSec: number): CutBlock[] {
  let trimmed = blocks;
  for (const trim of [dropOptionalMove, shortenRests, dropSpareMove, dropAnyMove, dropRound]) {
    for (let next: CutBlock[] | undefined = trimmed; next; next = trim(next)) {
      trimmed = next;
      if (lengthOf(trimmed) <= mostSec) return trimmed;
    }
  }
  return trimmed;
}

function heldLonger(step: CutStep): CutStep {
  const sideSec = Math.min(perSide(step.move, step.sec) + LONGER_STRETCH_SEC, HOLD_SEC.max);
  return { ...step, sec: Math.max(step.sec, withBothSides(step.move, sideSec)) };
}

function paddedTo(blocks: CutBlock[], leastSec: number): CutBlock[] {
  if (lengthOf(blocks) >= leastSec) return blocks;
  let padded = blocks.map((block) =>
    block.part === 'cooldown' ? { ...block, steps: block.steps.map(heldLonger) } : block,
  );
  const rests = sumOf(blocks.filter(isMain), (block) => block.rounds * block.steps.length);
  while (lengthOf(padded) < leastSec) {
    const extra = Math.ceil((leastSec - lengthOf(padded)) / rests);
    padded = padded.map((block) =>
      isMain(block) ? { ...block, lead: block.lead + extra, rest: block.rest + extra } : block,
    );
  }
  return padded;
}

/** Only the main part shrinks, and a step at a time for as long as `leastSec` is left. */
function shortenedTo(blocks: CutBlock[], leastSec: number): CutBlock[] {
  let trimmed = blocks;
  for (const trim of [dropOptionalMove, dropRound, dropSpareMove]) {
    for (let next = trim(trimmed); next && lengthOf(next) >= leastSec; next = trim(next)) trimmed = next;
  }
  // With no move to spare, a round goes even though that is too much, and the rests make up the difference.
  while (lengthOf(trimmed) > leastSec + NEAR_SEC) {
    const next = dropRound(trimmed) ?? shortenRests(trimmed);
    if (!next) break;
    trimmed = next;
  }
  return paddedTo(trimmed, leastSec);
}

/** Brings a cut near its workout's listed length or, for a shorter day, to about half of what that gives. */
export function sized(blocks: CutBlock[], listedSec: number, shorter: boolean): CutBlock[] {
  const trimmed = trimmedTo(blocks, listedSec + leewaySec(listedSec));
  const whole = paddedTo(trimmed, listedSec - leewaySec(listedSec));
  if (!shorter || lengthOf(whole) <= SHORTEST_SEC) return whole;
  return shortenedTo(trimmed, Math.max(SHORTEST_SEC, JUST_UNDER_HALF * lengthOf(whole)));
}
