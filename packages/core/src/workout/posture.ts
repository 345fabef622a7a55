import type { MoveFacts } from '../catalogue/move';

export type Posture = 'standing' | 'chair' | 'floor';

export const FLOOR_CHANGE_SEC = 10;
const POSITION_CHANGE_SEC = 5;

/** Where a move starts and ends. A burpee visits the floor, but leaves her on her feet. */
export function postureOf({ position }: MoveFacts): Posture {
  if (position === 'standing' || position === 'mixed') return 'standing';
  return position === 'chair' ? 'chair' : 'floor';
}

export const isOnFloor = (move: MoveFacts): boolean => postureOf(move) === 'floor';

/** The least time that she needs to get from one move to the next, or from her phone to the first. */
export function changeSec(from: MoveFacts | undefined, to: MoveFacts): number {
  if (!from || isOnFloor(from) !== isOnFloor(to)) return FLOOR_CHANGE_SEC;
  const staysPut = isOnFloor(to) ? from.position === to.position : postureOf(from) === postureOf(to);
  return staysPut ? 0 : POSITION_CHANGE_SEC;
}

/** How often she gets down or up. She arrives on her feet and leaves on them. */
export function floorChanges(moves: readonly MoveFacts[]): number {
  const onFloor = moves.map(isOnFloor);
  return 2 * onFloor.filter((down, index) => down && !onFloor[index - 1]).length;
}
