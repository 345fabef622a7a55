import { PARTS, type Part } from '../../catalogue/move';
import { isDemanding } from '../../catalogue/terms';
import { sumOf } from '../../numbers';
import { isOnFloor } from '../posture';
import { slotSec, type Slot } from '../slots';
import { coolDownSec, STRETCH_OPENING_SEC, warmUpSec } from '../thresholds';
import type { Layout, Rule } from './rule';

const inPart = (slots: Slot[], part: Part): Slot[] => slots.filter((slot) => slot.block.part === part);

function* threeParts({ blocks, slots, durationSec }: Layout): Iterable<string> {
  const parts = blocks.map((block) => block.part).filter((part, index, all) => part !== all[index - 1]);
  if (parts.join() !== PARTS.join()) yield 'It does not run warm-up, main part, cool-down.';
  const totalSec = sumOf(slots, slotSec);
  if (totalSec !== durationSec) yield `Its steps take ${totalSec} s, not ${durationSec}.`;
  for (const { block, step } of slots) {
    if (!step.move.roles.includes(block.part)) yield `${step.move.name} has no place in the ${block.part}.`;
  }
}

function* warmUp({ category, slots, durationSec }: Layout): Iterable<string> {
  const opening = inPart(slots, 'warmup');
  for (const { move } of opening.map((slot) => slot.step)) {
    const loaded = move.equipment.includes('dumbbells') || move.equipment.includes('band');
    if (loaded || move.impact === 'high') yield `${move.name} is too much for a warm-up.`;
  }
  if (isDemanding(category) && sumOf(opening, slotSec) !== warmUpSec(durationSec)) {
    yield `Its warm-up does not last ${warmUpSec(durationSec)} s.`;
  }
  const movingSec = sumOf(opening, ({ step }) => (step.move.mode === 'hold' ? 0 : step.sec));
  if (category === 'stretching' && movingSec < STRETCH_OPENING_SEC) {
    yield `It opens with less than ${STRETCH_OPENING_SEC} s of movement.`;
  }
}

function* coolDown({ category, slots, durationSec }: Layout): Iterable<string> {
  const closing = inPart(slots, 'cooldown');
  if (sumOf(closing, slotSec) !== coolDownSec(durationSec)) {
    yield `Its cool-down does not last ${coolDownSec(durationSec)} s.`;
  }
  if (category === 'cardio' && closing[0] && isOnFloor(closing[0].step.move)) {
    yield 'Its cool-down starts on the floor, straight after cardio.';
  }
}

export const PART_RULES: Rule[] = [threeParts, warmUp, coolDown];
