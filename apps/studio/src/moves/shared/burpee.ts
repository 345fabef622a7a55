/** Standing and crouching just behind where the plank has her hands. */
import type { Foot, Pose } from '../../motion/types';
import { PLANK } from './plank';

export const burpeeFoot = (heel: number, lift = 0): Foot => ({ at: [0.19, lift, 0.17], turn: 14, heel });

export const BURPEE = {
  stand: { at: [0, 0.9, 0.07], feet: burpeeFoot(0) },
  lowering: {
    at: [0, 0.66, -0.1],
    pelvis: { pitch: 42 },
    spine: { bend: 12 },
    head: { neck: -8 },
    hands: { aim: [0.03, -1, 0.4], bend: 15, elbow: [0.5, -0.2, -1], palm: [0, -0.6, -1], curl: 0.1 },
  },
  crouch: {
    at: [0, 0.5, 0.02],
    pelvis: { pitch: 66 },
    spine: { bend: 35 },
    head: { neck: -14 },
    feet: burpeeFoot(28),
    hands: PLANK.hands,
  },
} satisfies Record<string, Pose>;
