import type { Catalogue } from '../catalogue/catalogue';
import type { Workout } from '../catalogue/video';
import { blocksOf, movesIn } from '../workout/blocks';
import type { Timeline } from './timeline';

/** A workout's description, without any sentence that names a move which her cut leaves out. */
export function descriptionOf(workout: Workout, { moveById }: Catalogue, { segments }: Timeline): string {
  const hers = new Set(segments.map(({ move }) => move));
  const leftOut = movesIn(blocksOf(workout.script, moveById)).filter((move) => !hers.has(move));
  const holds = (sentence: string): boolean =>
    !leftOut.some(({ name }) => sentence.toLowerCase().includes(name.toLowerCase()));
  return (workout.description.match(/[^.]+\.?/g) ?? []).filter(holds).join('').trim();
}
