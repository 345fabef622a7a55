import type { Pose } from '../../motion/types';
import { defineMove } from '../define';
import { forearmDown } from '../shared/floor-hands';
import { ON_HIPS } from '../shared/hands';

/** As her hips rise, her knees must point further down to stay on the mat. */
const kneesDropping = (drop: number): Pose => ({
  footL: { ankle: [-0.3, 0.6], knee: [1, -drop, 1], point: 35 },
  footR: { ankle: [0.3, 0.14, 0.6], knee: [-1, -0.12 - drop, 1], point: 35 },
});

export const move = defineMove({
  cues: ['Elbow under your shoulder', 'Lift your lower hip', 'Keep breathing'],
  instructions: [
    'Lie on your side, propped on your forearm, with your elbow under your shoulder.',
    'Bend your knees and stack them, with your feet behind you.',
    'Lift your hips until you make a straight line from head to knees.',
    'Hold and breathe steadily, then lower gently.',
  ],
  camera: { yaw: 70, pitch: 10 },
  poses: {
    down: {
      at: [0.02, 0.17, 0.04],
      rests: ['hips'],
      pelvis: { pitch: -72, twist: 90 },
      spine: { side: 26 },
      ...kneesDropping(0.12),
      handL: forearmDown([0.03, -0.42], [1, -0.4]),
      handR: ON_HIPS,
    },
    lifted: {
      at: [0.05, 0.27, 0.06],
      rests: [],
      pelvis: { pitch: -66, twist: 90 },
      spine: { side: 0 },
      ...kneesDropping(0.5),
    },
  },
  steps: [{ to: 'lifted', seconds: 1.6 }],
});
