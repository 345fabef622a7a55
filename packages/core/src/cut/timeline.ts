import type { Clip, Move, Part } from '../catalogue/move';
import type { YogaPhase } from '../catalogue/script';
import type { Equipment, Fit, Limit } from '../profile/fit';

export interface Targets {
  /** The difficulty factor in whole tenths, from 7 to 13. */
  tenths: number;
  sets?: number;
  reps?: number;
}

export interface CutOptions {
  fit: Fit;
  /** Without targets the workout keeps its standard time slots, as a live session needs. */
  targets?: Targets;
  easier?: boolean;
  shorter?: boolean;
  /** The ids of the moves on which she tapped Easier in the Player, in order. No slot moves. */
  easedMoves?: string[];
}

export interface Swap {
  from: Move;
  to: Move;
  reason: Limit | Equipment | 'easier';
}

/** The first `frames` frames of a clip. */
export interface Shot {
  clip: Clip;
  frames: number;
}

export interface Segment {
  kind: 'move' | 'rest';
  startSec: number;
  durationSec: number;
  part: Part;
  phase?: YogaPhase;
  /** Counts the blocks of the cut from 0. */
  block: number;
  /** Counts its time slots from 0. A move, its two sides and the rest before it share one. */
  slot: number;
  /** Counts from 1, within the segment's block. */
  round: number;
  rounds: number;
  /** The move she does or, in a rest, the one that comes next. */
  move: Move;
  /** The rest in which she changes sides has `second` too. */
  side?: 'first' | 'second';
  /** Present when the move is counted: the segment plays exactly this many reps. */
  reps?: number;
  swap?: Swap;
  /** What Easier would give her in place of this move, if it has an easier version that fits her. */
  easier?: Move;
  shots: Shot[];
}

/** Her cut of a workout: segments that follow each other without a gap. */
export interface Timeline {
  durationSec: number;
  segments: Segment[];
  swaps: Swap[];
}
