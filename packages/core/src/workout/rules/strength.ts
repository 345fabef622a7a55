import type { Pattern } from '../../catalogue/move';
import { regionsOf, type Region } from '../../catalogue/traits';
import { sumOf } from '../../numbers';
import { isMain, mainMoves, mainSteps } from '../blocks';
import { withBothSides } from '../sides';
import { slotSec } from '../slots';
import { BASELINE_REPS, BIG_PATTERNS, isBig, MOST, OPTIONAL_SHARE, SET_RECOVERY_SEC } from '../thresholds';
import type { Layout, Rule } from './rule';

/** The patterns without which a workout does not train these regions. */
export function patternsFor(regions: readonly Region[]): Pattern[] {
  const upper = regions.includes('upper');
  const lower = regions.includes('lower');
  if (upper && lower) return [...BIG_PATTERNS, 'core'];
  if (upper) return ['push', 'pull'];
  return lower ? ['knee', 'hinge'] : ['core'];
}

/** A plan day has one target, so the whole workout has one baseline. */
function* baseline({ level, blocks, mainSlots }: Layout): Iterable<string> {
  const circuits = blocks.filter(isMain);
  for (const { style, rounds, reps = 0, steps } of circuits) {
    if (style !== 'sets' || rounds !== circuits[0]?.rounds || reps !== circuits[0].reps) {
      yield 'Its blocks do not share one baseline of sets and reps.';
    }
    if (reps < BASELINE_REPS.min || reps > BASELINE_REPS.max) yield `Its baseline is ${reps} reps.`;
    if (rounds > MOST[level].setsInBlock) yield `A block has ${rounds} sets.`;
    for (const { move, sec } of steps) {
      const mistimed = move.repSec !== undefined && sec !== withBothSides(move, reps * move.repSec);
      if (mistimed) yield `${move.name} is not timed for ${reps} reps.`;
    }
  }
  for (const move of mainMoves(blocks)) {
    const sets = mainSlots.filter((slot) => slot.step.move === move).length;
    if (sets > MOST[level].setsInAll) yield `${move.name} has ${sets} sets in all.`;
  }
}

function* recovery({ mainSlots }: Layout): Iterable<string> {
  const endedAt = new Map<string, number>();
  let now = 0;
  for (const { restSec, step } of mainSlots) {
    const gapSec = now + restSec - (endedAt.get(step.move.id) ?? -Infinity);
    if (gapSec < SET_RECOVERY_SEC) yield `${step.move.name} comes again after only ${gapSec} s.`;
    now += restSec + step.sec;
    endedAt.set(step.move.id, now);
  }
}

function* patterns({ blocks }: Layout): Iterable<string> {
  const steps = mainSteps(blocks);
  for (const pattern of patternsFor(regionsOf(mainMoves(blocks)))) {
    const isSure = steps.some((step) => step.move.pattern === pattern && !step.optional);
    if (!isSure) yield `It has no ${pattern} move that always plays.`;
  }
}

function* bigMovesFirst({ blocks }: Layout): Iterable<string> {
  const circuits = blocks.filter(isMain).map(({ steps }) => steps.map(({ move }) => isBig(move)));
  const opensSmall = circuits.flat().indexOf(true) > 0;
  const bigAfterSmall = (big: boolean[]): boolean => big.some((is, index) => !is && big[index + 1]);
  if (opensSmall || circuits.some(bigAfterSmall)) yield 'Its big moves do not come first.';
}

function* optionalMoves({ durationSec, mainSlots }: Layout): Iterable<string> {
  const optional = mainSlots.filter((slot) => slot.step.optional);
  const share = sumOf(optional, slotSec) / sumOf(mainSlots, slotSec);
  if (durationSec >= OPTIONAL_SHARE.fromSec && (share < OPTIONAL_SHARE.min || share > OPTIONAL_SHARE.max)) {
    yield `${Math.round(100 * share)}% of its main part is optional.`;
  }
}

export const STRENGTH_RULES: Rule[] = [baseline, recovery, patterns, bigMovesFirst, optionalMoves];
