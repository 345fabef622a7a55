import { levelRank } from '../../catalogue/terms';
import { sumOf } from '../../numbers';
import { mainMoves } from '../blocks';
import { floorChanges } from '../posture';
import { perSide } from '../sides';
import { slotSec, type Slot } from '../slots';
import { HOLD_SEC, isStillness, MOST, mostFloorChanges, ONE_MOVE_SHARE } from '../thresholds';
import type { Layout, Rule } from './rule';

const workSec = (slots: Slot[]): number => sumOf(slots, (slot) => slot.step.sec);
const jumps = (slot: Slot | undefined): boolean => slot?.step.move.impact === 'high';

function* moves({ level, blocks, mainSlots }: Layout): Iterable<string> {
  for (const { move, sec } of blocks.flatMap((block) => block.steps)) {
    if (levelRank(move.level) > levelRank(level)) yield `${move.name} is above its level.`;
    const isEffort = move.mode === 'hold' && !isStillness(move);
    const heldSec = perSide(move, sec);
    if (isEffort && (heldSec < HOLD_SEC.min || heldSec > HOLD_SEC.max)) {
      yield `${move.name} is held for ${heldSec} s.`;
    }
  }
  const mainSec = sumOf(mainSlots, slotSec);
  for (const move of mainMoves(blocks)) {
    const turns = mainSlots.filter((slot) => slot.step.move === move);
    if (workSec(turns) > ONE_MOVE_SHARE * mainSec) yield `${move.name} takes too much of the main part.`;
  }
}

function* intervals({ category, level, mainSlots }: Layout): Iterable<string> {
  if (category !== 'cardio') return;
  const { intervalSec, workToRest } = MOST[level];
  for (const slot of mainSlots) {
    if (slot.block.style === 'steady' && !jumps(slot)) continue;
    const { move, sec } = slot.step;
    if (sec > intervalSec) yield `${move.name} goes on for over ${intervalSec} s.`;
    if (slot !== mainSlots[0] && sec > workToRest * slot.restSec) yield `${move.name} has too little rest.`;
  }
}

function* impact({ level, mainSlots }: Layout): Iterable<string> {
  if (workSec(mainSlots.filter(jumps)) > MOST[level].highImpactShare * workSec(mainSlots)) {
    yield 'Too much of it is high impact.';
  }
  if (
    mainSlots.some((slot, index) => jumps(slot) && jumps(mainSlots[index + 1]) && jumps(mainSlots[index + 2]))
  ) {
    yield 'It has three high-impact moves running.';
  }
}

function* upAndDown({ level, durationSec, slots }: Layout): Iterable<string> {
  const changes = floorChanges(slots.map((slot) => slot.step.move));
  if (changes > mostFloorChanges(level, durationSec)) yield `She gets down or up ${changes} times.`;
}

export const LOAD_RULES: Rule[] = [moves, intervals, impact, upAndDown];
