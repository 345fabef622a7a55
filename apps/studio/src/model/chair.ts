/** A wooden dining chair with a padded seat and back. The origin is the floor under the seat, and it faces +z. */
import { rotation, vec } from '../math';
import type { Bone } from '../skeleton';
import type { ChairPlace } from './kit';
import { over, PALETTE as P, type Colour } from './palette';
import { blend, cone, intersect, roundedBox, type Field, type Spatial } from './sdf';

export const SEAT = { height: 0.43, halfWidth: 0.23, halfDepth: 0.2 };

const cushion = roundedBox([0, SEAT.height - 0.022, 0], [SEAT.halfWidth, 0.022, SEAT.halfDepth], 0.02);
const apron = roundedBox([0, 0.372, 0], [SEAT.halfWidth - 0.014, 0.022, SEAT.halfDepth - 0.014], 0.01);
const backrest = roundedBox([0, 0.76, 0], [SEAT.halfWidth - 0.005, 0.085, 0.016], 0.015);
const frontLeg = cone([0.19, 0.37, 0.16], 0.021, [0.205, 0, 0.178], 0.014);
const backLeg = cone([0.19, 0.39, -0.185], 0.021, [0.205, 0, -0.235], 0.014);
const post = cone([0.19, 0.39, -0.185], 0.021, [0.185, 0.8, -0.252], 0.014);

const padding: Field = (x, y, z) => {
  const curveAndLean = -0.25 + 0.75 * x * x - 0.16 * (y - 0.76);
  return Math.min(cushion(x, y, z), backrest(x, y, z - curveAndLean));
};

const woodwork: Field = (signedX, y, z) => {
  const x = Math.abs(signedX);
  const uprights = Math.min(frontLeg(x, y, z), backLeg(x, y, z), post(x, y, z));
  return intersect(blend(uprights, apron(x, y, z), 0.012), -y, 0.004);
};

export const chair: Field = (x, y, z) => Math.min(padding(x, y, z), woodwork(x, y, z));

export const paintChair: Spatial<Colour> = (x, y, z) =>
  over(P.wood, P.cushion, padding(x, y, z) - woodwork(x, y, z));

export function chairFrame({ at: [x, z], yaw = 0 }: ChairPlace): Bone {
  return { position: vec(x, 0, z), rotation: rotation(0, yaw) };
}
