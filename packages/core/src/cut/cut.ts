import type { Catalogue } from '../catalogue/catalogue';
import type { Workout } from '../catalogue/video';
import { sumOf } from '../numbers';
import { blocksOf } from '../workout/blocks';
import { halved, nearListedLength } from './length';
import { segmentsOf } from './segments';
import { swapsIn, withHerMoves, withMoveEased } from './swaps';
import { atTargets, STANDARD_TENTHS } from './targets';
import type { CutOptions, Timeline } from './timeline';

const EASIER_TODAY_STEPS = 2;

/** Turns a workout's script into what she will see: her moves, at the day's targets, second by second. */
export function cut(workout: Workout, catalogue: Catalogue, options: CutOptions): Timeline {
  const { fit, targets, easier, shorter, easedMoves = [] } = options;

  let blocks = withHerMoves(blocksOf(workout.script, catalogue.moveById), catalogue, options);
  if (targets || easier) {
    blocks = atTargets(blocks, targets ?? { tenths: STANDARD_TENTHS }, easier ? EASIER_TODAY_STEPS : 0);
    blocks = nearListedLength(blocks, workout.durationSec);
  }
  if (shorter) blocks = halved(blocks);
  for (const moveId of easedMoves) blocks = withMoveEased(blocks, moveId, catalogue, fit);

  const segments = segmentsOf(blocks, catalogue, fit);
  return { durationSec: sumOf(segments, (segment) => segment.durationSec), segments, swaps: swapsIn(blocks) };
}
