import { defineMove } from '../define';
import { BESIDE_WALL, WALL_BESIDE } from '../shared/wall';

export const move = defineMove({
  cues: ['Toes point forward', 'Stay tall', 'Lower slowly'],
  instructions: [
    'Stand side on to a wall with one hand on it.',
    'Lift the outer leg to the side, knee straight and toes forward.',
    'Go only as high as you can without leaning.',
    'Lower it slowly.',
  ],
  camera: { yaw: 14, pitch: 5 },
  wall: WALL_BESIDE,
  poses: {
    stand: { ...BESIDE_WALL, at: [-0.035, 0.909, 0] },
    lifted: {
      at: [-0.068, 0.912, 0],
      pelvis: { roll: 2 },
      spine: { side: -3 },
      footL: { thigh: [0.62, -1, -0.03], bend: 5, point: 3 },
    },
  },
  steps: [
    { to: 'lifted', seconds: 1.1, hold: 0.35 },
    { to: 'stand', seconds: 1.35, hold: 0.2 },
  ],
});
