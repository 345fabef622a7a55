import { bestOf } from '../best-of';
import type { Move } from '../catalogue/move';
import { isDemanding, levelRank } from '../catalogue/terms';
import { sumOf } from '../numbers';
import { remembered } from '../remembered';
import type { Block } from '../workout/blocks';
import { changeSec, isOnFloor, postureOf } from '../workout/posture';
import { hasTwoSides, perSide } from '../workout/sides';
import { HOLD_SEC, isStillness } from '../workout/thresholds';
import type { Repertoire } from './repertoire';

/** Where a replacement has to fit in. */
export interface Place {
  block: Block;
  sec: number;
  /** Whether it has to be on the floor or off it, even at the cost of being a different kind of move. */
  mustBeOnFloor: boolean | undefined;
  previous: Move | undefined;
  /** Whether a backbend is still waiting for its neutral pose. */
  mustBeNeutral: boolean;
  /** The moves just before and after it, in any round and across the ends of its block. */
  neighbours: (Move | undefined)[];
  inBlock: ReadonlySet<Move>;
  inWorkout: ReadonlySet<Move>;
}

interface Candidate {
  move: Move;
  likeness: number;
}

/** When her moves are too few to keep every rule, the lightest gives way. */
const WEIGHT = {
  floor: 1600,
  posture: 800,
  neutral: 400,
  shortHold: 200,
  repeat: 100,
  shortSide: 50,
  lyingStill: 20,
} as const;

function isHarder(move: Move, than: Move): boolean {
  const addsLoad = move.equipment.includes('dumbbells') && !than.equipment.includes('dumbbells');
  const addsJumps = move.impact === 'high' && than.impact !== 'high';
  return addsJumps || levelRank(move.level) + Number(addsLoad) > levelRank(than.level);
}

/** Stretches and poses stand in for each other, but a backbend or a rest needs its place in the order. */
function belongs(move: Move, original: Move, { part, style }: Block): boolean {
  if (!move.roles.includes(part)) return false;
  if (style === 'steady' || style === 'intervals') return move.category === 'cardio';
  if (isDemanding(original.category)) return move.category === original.category;
  if (isDemanding(move.category) || isStillness(move) !== isStillness(original)) return false;
  return move.pattern !== 'backbend' || original.pattern === 'backbend';
}

/** Strength is about the muscles worked. Elsewhere it matters more that she stays on her mat, feet or chair. */
function likenessOf(move: Move, original: Move, { style }: Block): number {
  const merits: [holds: boolean, points: number][] = [
    [isOnFloor(move) === isOnFloor(original), 4],
    [postureOf(move) === postureOf(original), style === 'sets' ? 0 : WEIGHT.posture],
    [move.focus === original.focus, style === 'sets' ? 60 : 4],
    [move.pattern === original.pattern, 8],
    [hasTwoSides(move) === hasTwoSides(original), 5],
    [move.category === original.category, 3],
    [move.id === original.easierId, 3],
    [move.repSec === original.repSec, 3],
    [move.position === original.position, 1],
  ];
  return 2 * levelRank(move.level) + sumOf(merits, ([holds, points]) => (holds ? points : 0));
}

const ranked = new WeakMap<Repertoire, Map<string, Candidate[]>>();

/** The moves that could stand in, the most alike first. */
function candidatesFor(original: Move, block: Block, repertoire: Repertoire): Candidate[] {
  const known = remembered(ranked, repertoire, () => new Map<string, Candidate[]>());
  return remembered(known, `${original.id} ${block.part} ${block.style}`, () =>
    repertoire.moves
      .filter((move) => belongs(move, original, block) && !isHarder(move, original))
      .map((move) => ({ move, likeness: likenessOf(move, original, block) }))
      .sort((a, b) => b.likeness - a.likeness),
  );
}

/** Whether each side would get too little of the slot, once she has got into position. */
export function isRushed(move: Move, { block, sec, previous }: Place): boolean {
  if (!hasTwoSides(move)) return false;
  const lostSec = Math.max(0, changeSec(previous ?? move, move) - block.rest);
  return perSide(move, sec - lostSec) < HOLD_SEC.min;
}

function drawbackOf(move: Move, place: Place): number {
  const onFloor = isOnFloor(move);
  const rushWeight = move.mode === 'hold' ? WEIGHT.shortHold : WEIGHT.shortSide;
  return (
    (onFloor === (place.mustBeOnFloor ?? onFloor) ? 0 : WEIGHT.floor) +
    (place.mustBeNeutral && move.pattern !== 'neutral' ? WEIGHT.neutral : 0) +
    (isRushed(move, place) ? rushWeight : 0) +
    (place.neighbours.includes(move) ? WEIGHT.repeat : 0) +
    (place.inBlock.has(move) ? 8 : 0) +
    (place.inWorkout.has(move) ? 5 : 0)
  );
}

/** The move most like `original` that she can do in its place. */
export function replacementFor(original: Move, place: Place, repertoire: Repertoire): Move {
  let best: { move: Move; score: number } | undefined;
  for (const candidate of candidatesFor(original, place.block, repertoire)) {
    if (best && candidate.likeness <= best.score) break;
    const score = candidate.likeness - drawbackOf(candidate.move, place);
    if (!best || score > best.score) best = { move: candidate.move, score };
  }
  if (!best) throw new Error(`No move can stand in for "${original.id}".`);
  return best.move;
}

const isBreather = (move: Move): boolean => !isDemanding(move.category) && move.roles.includes('cooldown');

/**
 * When all that can stand in is the move next to it, a stretch or a rest takes the slot, and she stays where she is.
 * Cardio keeps its move: she must not lie down with her pulse up.
 */
export function unrepeated(move: Move, place: Place, { moves }: Repertoire): Move {
  if (!place.neighbours.includes(move) || isStillness(move) || move.category === 'cardio') return move;
  const breathers = moves.filter(
    (other) => isBreather(other) && postureOf(other) === postureOf(move) && !isHarder(other, move),
  );
  const costOf = (other: Move): number =>
    drawbackOf(other, place) + (isStillness(other) ? WEIGHT.lyingStill : 0);
  return bestOf([move, ...breathers], costOf) ?? move;
}
