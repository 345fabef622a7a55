/** A stretch of wall, just wide enough for her to use. */
import { chain, rotated, rotation } from '../math';
import type { Bone } from '../skeleton';
import type { WallPlace } from './kit';

export const WALL = { halfWidth: 0.68, halfHeight: 1, thickness: 0.09 };

const FACING = { back: 0, right: 90, front: 180, left: -90 };

/** The middle of the wall's face, set up like a floor: y points out into the room, x runs along it and z down it. */
export function wallFrame({ side, distance }: WallPlace): Bone {
  const facing = rotation(0, FACING[side]);
  return {
    position: rotated([0, WALL.halfHeight, -distance], facing),
    rotation: chain(facing, rotation(90)),
  };
}
