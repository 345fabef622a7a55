import type { Catalogue } from '../catalogue/catalogue';
import type { Workout } from '../catalogue/video';
import { sumOf } from '../numbers';
import { blocksOf, movesIn } from '../workout/blocks';
import { sized } from './length';
import { regrouped } from './regroup';
import { repertoireOf } from './repertoire';
import { segmentsOf } from './segments';
import { swapsIn, withHerMoves, withMoveEased } from './swaps';
import { atTargets } from './targets';
import type { CutOptions, Timeline } from './timeline';

/** Turns a workout's script into what she will see: her moves, at the day's targets, second by second. */
export function cut(workout: Workout, catalogue: Catalogue, options: CutOptions): Timeline {
  const { fit, targets, easier = false, shorter = false, easedMoves = [] } = options;
  const scripted = blocksOf(workout.script, catalogue.moveById);
  const repertoire = repertoireOf(catalogue, fit, movesIn(scripted));
  const keepsSlots = !targets && !easier;

  let blocks = withHerMoves(scripted, repertoire, { easier, keepsSlots });
  if (!keepsSlots) blocks = regrouped(atTargets(blocks, targets, easier));
  if (!keepsSlots || shorter) blocks = sized(blocks, workout.durationSec, shorter);
  for (const moveId of easedMoves) blocks = withMoveEased(blocks, moveId, repertoire);

  const segments = segmentsOf(blocks, repertoire, catalogue.rests);
  return { durationSec: sumOf(segments, (segment) => segment.durationSec), segments, swaps: swapsIn(blocks) };
}
