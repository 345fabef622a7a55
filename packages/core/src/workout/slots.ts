import { sumOf } from '../numbers';
import type { Block, Step } from './blocks';
import { changeSec } from './posture';
import { SET_RECOVERY_SEC } from './thresholds';

/** One turn of one move: the rest before it, and then its work. */
export interface Slot<S extends Step = Step> {
  block: Block<S>;
  step: S;
  /** Counts from 1. */
  round: number;
  restSec: number;
}

/** A circuit of few moves needs a longer rest between rounds, for its muscles to recover. */
function restBetweenRounds({ style, steps, rest }: Block): number {
  if (style !== 'sets') return rest;
  const longest = Math.max(...steps.map((step) => step.sec));
  const otherMovesSec = sumOf(steps, (step) => step.sec + rest) - longest - rest;
  return Math.max(rest, SET_RECOVERY_SEC - otherMovesSec);
}

export function slotsOf<S extends Step>(blocks: readonly Block<S>[]): Slot<S>[] {
  const slots: Slot<S>[] = [];
  let previous: S | undefined;
  for (const block of blocks) {
    for (let round = 1; round <= block.rounds; round++) {
      let rest = round === 1 ? block.lead : restBetweenRounds(block);
      for (const step of block.steps) {
        slots.push({ block, step, round, restSec: Math.max(rest, changeSec(previous?.move, step.move)) });
        previous = step;
        rest = block.rest;
      }
    }
  }
  return slots;
}

export const slotSec = (slot: Slot): number => slot.restSec + slot.step.sec;

export const lengthOf = (blocks: readonly Block[]): number => sumOf(slotsOf(blocks), slotSec);
