import type { MoveFacts } from '../catalogue/move';

const SIDE_CHANGE_SEC = 5;

export const hasTwoSides = (move: MoveFacts): boolean => move.sides === 'each_side';

/** The seconds that a move takes in all, when each side gets `sideSec`. */
export function withBothSides(move: MoveFacts, sideSec: number): number {
  return hasTwoSides(move) ? 2 * sideSec + SIDE_CHANGE_SEC : sideSec;
}

/** The seconds that each side gets of `sec`. An odd second comes out of the change, so they stay equal. */
export function perSide(move: MoveFacts, sec: number): number {
  return hasTwoSides(move) ? Math.ceil((sec - SIDE_CHANGE_SEC) / 2) : sec;
}
