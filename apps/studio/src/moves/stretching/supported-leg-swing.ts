import { defineMove } from '../define';
import { BESIDE_WALL, WALL_BESIDE } from '../shared/wall';

export const move = defineMove({
  cues: ['Swing from the hip', 'Stay tall', 'Keep it easy and loose'],
  instructions: [
    'Stand side on to a wall with one hand on it.',
    'Swing the outer leg gently forward and back.',
    'Keep your body upright and your standing knee soft.',
    'Start small and let the swing grow.',
  ],
  camera: { yaw: 62, pitch: 5 },
  wall: WALL_BESIDE,
  still: 'front',
  poses: {
    back: {
      ...BESIDE_WALL,
      at: [-0.06, 0.911, 0.015],
      pelvis: { pitch: 8 },
      spine: { bend: -4 },
      footL: { thigh: [0.07, -1, -0.38], bend: 22, point: 20 },
    },
    under: {
      at: [-0.06, 0.914, 0],
      pelvis: { pitch: 2, roll: 2 },
      spine: { side: -2 },
      footL: { thigh: [0.07, -1, 0.28], bend: 30, point: -6 },
    },
    front: {
      at: [-0.06, 0.911, 0],
      pelvis: { pitch: -4 },
      spine: { bend: 4 },
      footL: { thigh: [0.07, -1, 1.05], bend: 10, point: 12 },
    },
  },
  steps: [
    { to: 'under', seconds: 0.45, pass: true },
    { to: 'front', seconds: 0.45 },
    { to: 'under', seconds: 0.45, pass: true },
    { to: 'back', seconds: 0.45 },
  ],
});
