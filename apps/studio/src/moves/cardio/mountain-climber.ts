import { defineMove } from '../define';
import { PLANK } from '../shared/plank';

export const move = defineMove({
  cues: ['Shoulders over your hands', 'Knee towards your chest', 'Keep your hips steady'],
  instructions: [
    'Start in a plank with your hands under your shoulders.',
    'Draw one knee towards your chest.',
    'Step it back and change legs straight away.',
    'Keep your back flat and find a pace that you can hold.',
  ],
  camera: { yaw: 76, pitch: 10 },
  poses: {
    plank: { ...PLANK, at: [0, 0.5, 0.05], pelvis: { pitch: 85 } },
    passing: {
      at: [0, 0.53, 0.035],
      pelvis: { pitch: 86 },
      spine: { bend: 4 },
      footL: { thigh: [0, -1, -0.15], bend: 108, point: 20 },
    },
    driven: {
      at: [0, 0.53, 0.035],
      pelvis: { pitch: 80 },
      spine: { bend: 15 },
      footL: { thigh: [0, -1, 0.85], bend: 128, point: 45 },
    },
  },
  steps: [
    { to: 'passing', seconds: 0.27, pass: true },
    { to: 'driven', seconds: 0.2 },
    { to: 'passing', seconds: 0.19, pass: true },
    { to: 'plank', seconds: 0.27 },
  ],
});
