import { defineMove } from '../define';
import { forearmDown } from '../shared/floor-hands';

export const move = defineMove({
  cues: ['Elbow under your shoulder', 'Lift your hips high', 'One line, head to heels'],
  instructions: [
    'Lie on your side, propped on your forearm, with your elbow under your shoulder.',
    'Straighten your legs and stack your feet.',
    'Lift your hips until you make a straight line from head to heels.',
    'Hold and breathe steadily, then lower gently.',
  ],
  camera: { yaw: 70, pitch: 10 },
  poses: {
    down: {
      at: [0, 0.17, -0.06],
      rests: ['hips'],
      pelvis: { pitch: -77, twist: 90 },
      spine: { side: 36 },
      footL: { ankle: [0, 0.74], knee: 'out', point: 0 },
      footR: { ankle: [0, 0.135, 0.762], knee: 'in', point: 0 },
      handL: forearmDown([0, -0.53], [1, -0.4]),
      handR: { aim: [0, -0.3, 1], elbow: 'out', palm: 'down', curl: 0.1 },
    },
    lifted: {
      at: [0, 0.33, -0.043],
      rests: [],
      pelvis: { pitch: -73.3, twist: 90 },
      spine: { side: 0 },
      handR: { aim: [0, 1, 0.12], elbow: [1, 0, 0.6], palm: 'in', curl: 0.05 },
    },
  },
  steps: [{ to: 'lifted', seconds: 1.6 }],
});
