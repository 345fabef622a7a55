import { sumOf } from '../numbers';
import { isMain } from '../workout/blocks';
import { perSide, withBothSides } from '../workout/sides';
import { lengthOf } from '../workout/slots';
import { HOLD_SEC } from '../workout/thresholds';
import type { CutBlock, CutStep } from './cut-block';
import { dropAnyMove, dropOptionalMove, dropRound, dropSpareMove, shortenRests } from './trims';

export const SHORTEST_SEC = 10 * 60;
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

export function nearListedLength(blocks: CutBlock[], listedSec: number): CutBlock[] {
  const leastSec = listedSec - leewaySec(listedSec);
  if (lengthOf(blocks) < leastSec) return paddedTo(blocks, leastSec);
  return trimmedTo(blocks, listedSec + leewaySec(listedSec));
}

/** About half as long, and ten minutes at least. Only the main part shrinks. */
export function halved(blocks: CutBlock[]): CutBlock[] {
  const leastSec = Math.max(SHORTEST_SEC, 0.47 * lengthOf(blocks));
  let trimmed = blocks;
  for (const trim of [dropOptionalMove, dropRound, dropSpareMove]) {
    for (let next = trim(trimmed); next && lengthOf(next) >= leastSec; next = trim(next)) trimmed = next;
  }
  return trimmed;
}
