import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { CHAIR, PERCHED, SITTING_HEIGHT } from '../shared/chair';

const reaching = (up: number): Hand => ({
  aim: [0.05, up, 1],
  bend: 12,
  elbow: [1, -0.8, -0.4],
  palm: [-0.3, -1, up],
  curl: 0.15,
});

export const move = defineMove({
  cues: ['Nose over toes', 'Press through your heels', 'Sit down slowly'],
  instructions: [
    'Sit near the front of a sturdy chair with your feet a little behind your knees.',
    'Lean forward from your hips with a long back.',
    'Press through your feet and stand up tall.',
    'Send your hips back and lower yourself slowly onto the seat.',
  ],
  camera: { yaw: 64, pitch: 7 },
  chair: CHAIR,
  still: 'rising',
  poses: {
    sit: { ...PERCHED, feet: { at: [0.15, 0, 0.56], turn: 9 }, hands: reaching(-0.45) },
    lean: {
      at: [0, SITTING_HEIGHT, 0.16],
      pelvis: { pitch: 32 },
      head: { neck: -8, chin: -6 },
      hands: reaching(-0.15),
    },
    rising: {
      at: [0, 0.67, 0.24],
      pelvis: { pitch: 38 },
      head: { neck: -10, chin: -8 },
      hands: reaching(-0.1),
    },
    stand: { at: [0, 0.908, 0.45], hands: reaching(-0.45) },
  },
  steps: [
    { to: 'lean', seconds: 0.5, pass: true },
    { to: 'rising', seconds: 0.45, pass: true },
    { to: 'stand', seconds: 0.7, hold: 0.2 },
    { to: 'rising', seconds: 0.8, pass: true },
    { to: 'lean', seconds: 0.65, pass: true },
    { to: 'sit', seconds: 0.55, hold: 0.15 },
  ],
});
