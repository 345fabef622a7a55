import type { Catalogue } from '../catalogue/catalogue';
import type { Move, MoveFacts, Part } from '../catalogue/move';
import { isDemanding, levelRank } from '../catalogue/terms';
import { missingEquipment, type Equipment, type Fit, type Limit } from '../profile/fit';
import { postureOf } from '../workout/posture';
import { hasTwoSides } from '../workout/sides';

/** The limit or the missing equipment that rules a move out for her, if any does. */
export function obstacleTo(move: MoveFacts, fit: Fit): Limit | Equipment | undefined {
  const limit = move.excludedBy.find((candidate) => fit.limits.includes(candidate));
  return limit ?? missingEquipment(move.equipment, fit.equipment)[0];
}

/** The move's easier version, the easier version of that and so on, without those ruled out for her. */
export function easierVersions(move: Move, { moveById }: Catalogue, fit: Fit): Move[] {
  const versions: Move[] = [];
  let next = moveById.get(move.easierId ?? '');
  while (next && !versions.includes(next)) {
    versions.push(next);
    next = moveById.get(next.easierId ?? '');
  }
  return versions.filter((version) => !obstacleTo(version, fit));
}

export function isHarder(move: MoveFacts, than: MoveFacts): boolean {
  return (
    levelRank(move.level) > levelRank(than.level) ||
    (move.impact === 'high' && than.impact !== 'high') ||
    (move.level === than.level &&
      move.equipment.includes('dumbbells') &&
      !than.equipment.includes('dumbbells'))
  );
}

/** Strength is about the muscles worked. In a flow it matters more not to be sent up and down. */
function likeness(move: Move, original: Move): number {
  const postureWeight = isDemanding(original.category) ? 4 : 16;
  return (
    (move.pattern === original.pattern ? 8 : 0) +
    (move.focus === original.focus ? 7 : 0) +
    (postureOf(move) === postureOf(original) ? postureWeight : 0) +
    (move.position === original.position ? 1 : 0) +
    (hasTwoSides(move) === hasTwoSides(original) ? 3 : 0) +
    (move.mode === original.mode ? 1 : 0) +
    levelRank(move.level)
  );
}

interface Place {
  part: Part;
  inBlock: ReadonlySet<Move>;
  inWorkout: ReadonlySet<Move>;
}

/** The move most like `original` that she can do in its place. */
export function replacementFor(original: Move, place: Place, catalogue: Catalogue, fit: Fit): Move {
  const [easier] = easierVersions(original, catalogue, fit);
  let best: { move: Move; score: number } | undefined;
  for (const move of catalogue.moves) {
    if (!move.roles.includes(place.part) || !sameKind(move, original)) continue;
    const staleness = (place.inBlock.has(move) ? 8 : 0) + (place.inWorkout.has(move) ? 5 : 0);
    const kinship = (move === easier ? 4 : 0) + (move.category === original.category ? 3 : 0);
    const score = likeness(move, original) + kinship - staleness;
    if (best && score <= best.score) continue;
    if (!isHarder(move, original) && !obstacleTo(move, fit)) best = { move, score };
  }
  if (!best) throw new Error(`No move can stand in for "${original.id}".`);
  return best.move;
}

/** Stretches and poses stand in for each other, but a backbend or a final rest needs its place in the order. */
function sameKind(move: Move, original: Move): boolean {
  if (isDemanding(original.category)) return move.category === original.category;
  const needsItsPlace = move.pattern === 'backbend' || move.pattern === 'rest';
  return !isDemanding(move.category) && (!needsItsPlace || move.pattern === original.pattern);
}
