import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { BESIDE_WALL, ON_INSIDE_LEG, WALL_BESIDE } from '../shared/wall';

const HOLDING_FOOT: Hand = {
  on: 'foot',
  offset: [0.055, -0.065, 0.04],
  palm: 'in',
  fingers: [0, 1, 0.15],
  elbow: [0.4, 0, 1],
  curl: 0.55,
};

export const move = defineMove({
  cues: ['Knees side by side', 'Tuck your tailbone under', 'Stand tall'],
  instructions: [
    'Stand side on to a wall with one hand on it.',
    'Bend the outer knee and take hold of that foot or ankle behind you.',
    'Point the knee at the floor, close to the other one.',
    'Tuck your tailbone under until you feel the front of your thigh stretch.',
  ],
  camera: { yaw: 78, pitch: 5 },
  wall: WALL_BESIDE,
  poses: {
    stand: { ...BESIDE_WALL, handL: { aim: [0.25, -1, -0.05], bend: 16, elbow: [0.3, 0, -1] } },
    lifting: { ...ON_INSIDE_LEG, footL: { thigh: [0.06, -1, 0.3], bend: 70 } },
    caught: {
      ...ON_INSIDE_LEG,
      pelvis: { pitch: 4 },
      footL: { thigh: [0.08, -1, -0.02], bend: 150, point: 45 },
      handL: HOLDING_FOOT,
    },
    stretched: {
      ...ON_INSIDE_LEG,
      pelvis: { pitch: -1 },
      spine: { bend: 3 },
      footL: { thigh: [0.04, -1, -0.16], bend: 146, point: 50 },
      handL: HOLDING_FOOT,
    },
  },
  steps: [
    { to: 'lifting', seconds: 0.7, pass: true },
    { to: 'caught', seconds: 0.7 },
    { to: 'stretched', seconds: 1 },
  ],
});
