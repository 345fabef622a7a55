/** Arms that swing, reach and press. Angles run from hanging (0) through level (90) to overhead (180). */
import { DEG, type Vec } from '../../math';
import { raised } from '../../motion/direction';
import type { Hand, Pose } from '../../motion/types';

export const GRIP = 0.9;
const LOOSE_FIST = 0.75;

const ahead = (angle: number, out: number): Vec => [out, -Math.cos(angle * DEG), Math.sin(angle * DEG)];

/** A long arm raised in front of her. */
export function reaching(angle: number, curl = 0.12): Hand {
  return {
    aim: ahead(angle, angle < 30 ? 0.19 : 0.1),
    bend: 14,
    elbow: ahead(angle - 90, 0.5),
    palm: 'in',
    curl,
  };
}

/** A long arm raised to the side, as in a jack. */
export function sideways(angle: number): Hand {
  const bend = 12 + angle / 12;
  return { aim: raised(angle, 8), bend, elbow: raised(angle - 90, -40), palm: 'front', curl: 0.1 };
}

/** A bent arm swung forward, or back when the angle is negative. */
export function swung(angle: number, bend = 85): Hand {
  const forearm = ahead(angle + bend, (70 - angle - bend) / 200);
  return {
    axes: 'chest',
    upperArm: ahead(angle, angle < 0 ? 0.24 - angle / 400 : 0.24),
    forearm,
    curl: LOOSE_FIST,
  };
}

/** Walking arms: a positive swing goes with her left leg forward. */
export function pumping(swing: number): Pose {
  return { handL: swung(-5 - swing, 85 - swing / 4), handR: swung(-5 + swing, 85 + swing / 4) };
}

/** The three stages of pressing overhead. */
export const PRESS = {
  rack: { upperArm: [0.7, -0.75, 0.45], forearm: [0.05, 1, 0.05], palm: [-0.4, 0, 1], curl: GRIP },
  middle: { upperArm: [0.9, 0.2, 0.4], forearm: [-0.1, 1, 0], palm: [-0.3, 0, 1], curl: GRIP },
  top: { aim: [0.12, 1, 0.06], bend: 14, elbow: [1, 0, 0.45], palm: [-0.1, 0, 1], curl: GRIP },
} satisfies Record<string, Hand>;

export const WEIGHT_AT_SIDE: Hand = {
  aim: [0.21, -1, 0.04],
  bend: 10,
  elbow: [0.2, 0, -1],
  palm: 'in',
  curl: GRIP,
};

/** A weight hanging in front of her legs; `forward` tips the arm to keep it close to them. */
export function weightInFront(forward: number): Hand {
  return { aim: [0.03, -1, forward], bend: 8, elbow: [1, 0, -0.6], palm: 'back', curl: GRIP };
}

/** A skater's lean, with both arms swung to her right (1), hanging ahead of her (0) or swung to her left (-1). */
export function skating(swing: number, lean: number): Pose {
  const arm = (out: number): Hand => ({
    aim: [0.15 + 0.8 * out, -0.8, 0.4 - 0.4 * out],
    bend: 35 - 12 * out,
    elbow: [0.7 - 0.5 * out, 0, -0.7 - 0.5 * out],
    curl: 0.4,
  });
  const pitch = lean * (0.7 + 0.3 * swing ** 2);
  return {
    pelvis: { pitch, yaw: -6 * swing },
    spine: { twist: -20 * swing },
    head: { neck: -pitch / 3, chin: -pitch / 3, turn: 18 * swing },
    handL: arm(-swing),
    handR: arm(swing),
  };
}
