import type { Pose } from '../../motion/types';
import { defineMove } from '../define';

const BALANCED = {
  pelvis: { pitch: -40 },
  spine: { bend: 8 },
  head: { neck: 12, chin: 8 },
  hands: { aim: [0.1, 0, 1], elbow: [0.4, -1, 0], palm: 'in', curl: 0.05 },
} satisfies Pose;

export const move = defineMove({
  cues: ['Lift your chest', 'Keep your back long', 'Bent knees are fine'],
  instructions: [
    'Sit with your knees bent and your feet flat.',
    'Lean back a little with a long spine and lift your feet.',
    'Reach your arms forward, and straighten your legs if your back stays long.',
    'Balance there and keep breathing.',
  ],
  camera: { yaw: 76, pitch: 9 },
  poses: {
    sitting: {
      at: [0, 0, -0.15],
      rests: ['hips'],
      pelvis: { pitch: -20 },
      spine: { bend: 14 },
      feet: { at: [0.075, 0, 0.55], knee: 'up' },
      hands: { aim: [0.12, -0.3, 1], bend: 20, elbow: [0.4, -1, 0], palm: 'in' },
    },
    feetUp: { ...BALANCED, feet: { thigh: [-0.03, 1, 0.66], bend: 62, point: 35 } },
    boat: { ...BALANCED, feet: { thigh: [-0.03, 1, 0.85], point: 40 } },
  },
  steps: [
    { to: 'feetUp', seconds: 1.3, pass: true },
    { to: 'boat', seconds: 1.1 },
  ],
});
