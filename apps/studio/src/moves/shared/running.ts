import { lerp } from '../../math';
import type { Foot, Move } from '../../motion/types';
import { pumping } from './arms';
import { foot } from './standing';

interface Stride {
  /** From one foot's landing to the other's. */
  seconds: number;
  /** The free leg's hip and knee at their highest. */
  flex: number;
  bend: number;
  armSwing: number;
  lean: number;
}

/** One stride of a run on the spot. A landing is the other leg's push-off, mirrored. */
export function running({ seconds, flex, bend, armSwing, lean }: Stride): Pick<Move, 'poses' | 'steps'> {
  const leg = (lift: number): Foot => ({
    flex: lerp(10 + lean, flex, lift),
    bend: lerp(20, bend, lift),
    point: 12,
  });
  return {
    poses: {
      stride: {
        at: [-0.018, 0.885, 0.03],
        pelvis: { pitch: lean },
        spine: { twist: armSwing / 5 },
        head: { turn: -armSwing / 5 },
        footL: leg(1),
        footR: foot(0.075, { heel: 5 }),
        ...pumping(armSwing),
      },
      pushOff: {
        at: [-0.011, 0.945, 0.035],
        spine: { twist: armSwing / 9 },
        head: { turn: -armSwing / 9 },
        footL: leg(0.6),
        footR: foot(0.075, { heel: 27 }),
        ...pumping(armSwing * 0.55),
      },
      air: { at: [0, 0.972, 0.037], spine: {}, head: {}, feet: leg(0.17), ...pumping(0) },
    },
    steps: [
      { to: 'pushOff', seconds: seconds * 0.31, pass: true },
      { to: 'air', seconds: seconds * 0.19, pass: true },
      { to: 'pushOff', seconds: seconds * 0.19, pass: true, mirrored: true },
      { to: 'stride', seconds: seconds * 0.31, mirrored: true },
    ],
  };
}
