import type { Workout } from '@coach/core/catalogue/video';
import { isMain } from '@coach/core/workout/blocks';

const MOST_SHARED = 0.7;
const COMPARED_UP_TO_SEC = 30 * 60;

export type Outline = Pick<Workout, 'category' | 'level' | 'durationSec' | 'script'>;

const moveIdsIn = (script: Outline['script']): string[] =>
  script.flatMap((block) => block.steps.map(([id]) => id));

/** The moves of a workout in order, as text that no other workout may have. */
export const sequenceOf = ({ script }: Outline): string => moveIdsIn(script).join();

export function sitTogether(a: Omit<Outline, 'script'>, b: Outline): boolean {
  return a.category === b.category && a.level === b.level && a.durationSec === b.durationSec;
}

/** Long workouts use most of the moves there are, and so does all beginner yoga. Others must differ. */
export function tooAlike(a: Outline, b: Outline): boolean {
  const isExempt = a.durationSec > COMPARED_UP_TO_SEC || (a.category === 'yoga' && a.level === 'beginner');
  if (isExempt || !sitTogether(a, b)) return false;
  const [ours, theirs] = [a, b].map(({ script }) => new Set(moveIdsIn(script.filter(isMain))));
  const shared = [...ours].filter((id) => theirs.has(id));
  return shared.length / Math.min(ours.size, theirs.size) > MOST_SHARED;
}
