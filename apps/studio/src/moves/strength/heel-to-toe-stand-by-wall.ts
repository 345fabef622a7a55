import { defineMove } from '../define';
import { BESIDE_WALL, WALL_BESIDE } from '../shared/wall';

export const move = defineMove({
  cues: ['Look straight ahead', 'Weight on both feet', 'Light touch on the wall'],
  instructions: [
    'Stand side on to a wall with one hand on it.',
    'Put one foot directly in front of the other, heel touching toes.',
    'Share your weight between your feet and look ahead.',
    'Use the wall only as much as you need.',
  ],
  camera: { yaw: 58, pitch: 8 },
  wall: WALL_BESIDE,
  poses: {
    stand: { ...BESIDE_WALL, footR: { at: [0.07, 0, 0.11] } },
    stepping: { at: [-0.05, 0.905, 0.03], footL: { at: [0.05, 0.04, 0.31], heel: 5 } },
    inLine: { at: [-0.07, 0.897, 0.11], footL: { at: [-0.07, 0, 0.355] } },
  },
  steps: [
    { to: 'stepping', seconds: 0.8, pass: true },
    { to: 'inLine', seconds: 0.9 },
  ],
});
