import type { Move } from '../catalogue/move';
import type { Block, Step } from '../workout/blocks';
import type { Swap } from './timeline';

/** A step on its way to her cut. `move` gives the slot its length; she does the swap's move, if any. */
export interface CutStep extends Step {
  move: Move;
  swap?: Swap;
}

export type CutBlock = Block<CutStep>;

export const herMove = (step: CutStep): Move => step.swap?.to ?? step.move;
