import { defineMove } from '../define';
import { ON_BACK } from '../shared/supine';

export const move = defineMove({
  cues: ['Let your knees be heavy', 'Both shoulders stay down', 'Breathe into your ribs'],
  instructions: [
    'Lie on your back with your arms out wide and your knees bent over your hips.',
    'Lower both knees slowly to one side.',
    'Keep both shoulders down, and look the other way if your neck likes it.',
    'Rest here and breathe. Put a cushion under your knees if they do not reach the floor.',
  ],
  camera: { yaw: 52, pitch: 30 },
  poses: {
    centre: {
      ...ON_BACK,
      at: [-0.06, 0, 0.08],
      feet: { thigh: [-0.04, 1, 0.05], bend: 105, point: 30 },
      hands: { aim: [1, 0, 0.22], bend: 12, rests: true, elbow: [0, -0.3, 1], palm: 'up' },
    },
    twisted: {
      at: [-0.04, 0, 0.08],
      pelvis: { pitch: -98, twist: 69 },
      spine: { twist: -49 },
      head: { turn: -45 },
      footL: { thigh: [1, -0.06, 0.3], shin: [-0.35, -0.04, 1], point: 30, rests: true },
      footR: { thigh: [-1, -0.12, 0.4], shin: [0.3, -0.2, 1], point: 30 },
    },
  },
  steps: [{ to: 'twisted', seconds: 2.4 }],
});
