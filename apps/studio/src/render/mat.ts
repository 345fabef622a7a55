/** The yoga mat as the camera sees it. */
import { length } from '../math';
import { over, PALETTE as P, type Colour } from '../model/palette';
import { levelHit, type Camera } from './camera';

export type MatLie = 'lengthways' | 'sideways';

const MAT = { halfWidth: 0.35, halfLength: 0.89, corner: 0.05, thickness: 0.009 };

/** The mat's corners, drawn in a little so that framing leaves them a narrower margin than the coach. */
export function matCorners(lie: MatLie): Float32Array {
  const [across, along] = [MAT.halfWidth * 0.91, MAT.halfLength * 0.91];
  const [x, z] = lie === 'sideways' ? [along, across] : [across, along];
  return Float32Array.of(x, 0, z, -x, 0, z, x, 0, -z, -x, 0, -z);
}

function matOutline({ x, z }: { x: number; z: number }, lie: MatLie): number {
  const dx = Math.abs(lie === 'sideways' ? z : x) - MAT.halfWidth + MAT.corner;
  const dz = Math.abs(lie === 'sideways' ? x : z) - MAT.halfLength + MAT.corner;
  return length(Math.max(dx, 0), Math.max(dz, 0)) + Math.min(Math.max(dx, dz), 0) - MAT.corner;
}

/** The colour at a point of the picture: the mat, its edge or the stage. */
export function paintMat(camera: Camera, lie: MatLie, px: number, py: number): Colour {
  const outline = (dx: number, dy: number, level = 0) =>
    matOutline(levelHit(camera, px + dx, py + dy, level), lie);
  const top = outline(0, 0);
  if (top >= 0.2) return P.studio;
  const feather = 1.3 * length(outline(1, 0) - top, outline(0, 1) - top) + 1e-6;
  return over(over(P.studio, P.matEdge, outline(0, 0, -MAT.thickness), feather), P.mat, top, feather);
}
