import type { Move } from '../motion/types';
import { shotOf, type Shot } from '../render/shot';
import { wholeNumber } from './options';

/** A square shot of the move, from its own camera unless another yaw is asked for. */
export function previewOf(move: Move, side: number, yaw?: string): Shot {
  const camera =
    yaw === undefined ? move.camera : { ...move.camera, yaw: wholeNumber('Yaw', yaw, -360, 360) };
  return shotOf({ ...move, camera }, { width: side, height: side });
}
