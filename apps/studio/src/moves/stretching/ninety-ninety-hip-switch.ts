import type { Spot } from '../../motion/types';
import { defineMove } from '../define';

const FOOT: Spot = [0.37, 0.25];

export const move = defineMove({
  cues: ['Move from your hips', 'Keep your chest lifted', 'Heels stay in place'],
  instructions: [
    'Sit with your knees bent, your feet wide and your hands on the floor behind you.',
    'Lower both knees slowly to one side, pivoting on your heels.',
    'Pause where your hips allow, without forcing your knees down.',
    'Lift them through the middle and lower them to the other side.',
  ],
  camera: { yaw: 36, pitch: 28 },
  poses: {
    middle: {
      at: [0, 0, -0.2],
      rests: ['hips'],
      pelvis: { pitch: -30 },
      spine: { bend: 10 },
      head: { neck: 10, chin: 5 },
      feet: { ankle: FOOT, knee: [0.1, 1, 0], point: 15 },
      hands: { floor: [0.26, -0.46], turn: 110, elbow: [0, 0, -1] },
    },
    dropped: {
      pelvis: { pitch: -27, yaw: 22, twist: 31 },
      spine: { bend: 10, twist: -36, side: -3 },
      footL: { ankle: FOOT, knee: [1, -0.05, -0.5], point: 15 },
      footR: { ankle: FOOT, knee: [-1, 0.26, 0.6], point: 15 },
    },
  },
  steps: [
    { to: 'dropped', seconds: 1.2, hold: 0.7 },
    { to: 'middle', seconds: 1.1, pass: true },
  ],
});
