import type { MoveFacts } from '../catalogue/move';
import type { Workout } from '../catalogue/video';
import { blocksOf, isMain } from './blocks';
import { LOAD_RULES } from './rules/load';
import { PART_RULES } from './rules/parts';
import { STRENGTH_RULES } from './rules/strength';
import { YOGA_RULES } from './rules/yoga';
import { slotsOf } from './slots';

/**
 * Says how a workout breaks the workout rules. Equal sides and time to reach the floor need no check:
 * laying a script out in slots gives them.
 */
export function workoutFaults(
  { category, level, durationSec, script }: Pick<Workout, 'category' | 'level' | 'durationSec' | 'script'>,
  moveById: ReadonlyMap<string, MoveFacts>,
): string[] {
  const blocks = blocksOf(script, moveById);
  const slots = slotsOf(blocks);
  const mainSlots = slots.filter((slot) => isMain(slot.block));
  const rules = [
    ...PART_RULES,
    ...LOAD_RULES,
    ...(category === 'strength' ? STRENGTH_RULES : []),
    ...(category === 'yoga' ? YOGA_RULES : []),
  ];
  const layout = { category, level, durationSec, blocks, slots, mainSlots };
  return [...new Set(rules.flatMap((rule) => [...rule(layout)]))];
}
