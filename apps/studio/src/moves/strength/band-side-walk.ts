import type { Foot } from '../../motion/types';
import { defineMove } from '../define';
import { ON_HIPS } from '../shared/hands';

const footAt = (out: number, lift = 0): Foot => ({
  at: [out, lift, 0.12],
  turn: 7,
  heel: lift * 150,
  knee: [0.25, 0.2, 1],
});

export const move = defineMove({
  cues: ['Knees press out', 'Stay low', 'Keep the band taut'],
  instructions: [
    'Tie or loop the band round your thighs, just above your knees.',
    'Sit back into a shallow squat with your feet hip-width apart.',
    'Step wide to one side, then follow slowly with the other foot.',
    'Step back the other way, keeping your knees over your toes.',
  ],
  camera: { yaw: 16, pitch: 8 },
  mat: 'sideways',
  band: 'thighs',
  still: 'wide',
  poses: {
    narrow: {
      at: [-0.15, 0.81, -0.1],
      pelvis: { pitch: 24 },
      head: { neck: -8, chin: -8 },
      footL: footAt(-0.02),
      footR: footAt(0.28),
      hands: ON_HIPS,
    },
    leading: { at: [-0.15, 0.815, -0.1], footL: footAt(0.13, 0.05) },
    wide: { at: [0, 0.785, -0.11], footL: footAt(0.28) },
    following: { at: [0.15, 0.815, -0.1], footL: footAt(0.28), footR: footAt(0.13, 0.05) },
  },
  steps: [
    { to: 'leading', seconds: 0.4, pass: true },
    { to: 'wide', seconds: 0.45, pass: true },
    { to: 'following', seconds: 0.5, pass: true },
    { to: 'narrow', mirrored: true, seconds: 0.45, hold: 0.2 },
  ],
});
