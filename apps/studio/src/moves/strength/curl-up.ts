import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { ON_BACK } from '../shared/supine';

const onThighs = (along: number): Hand => ({
  hold: 'thigh',
  along,
  face: [0.6, 0, 1],
  fingers: 'down',
  elbow: [1, -0.5, 0],
  curl: 0.05,
});

export const move = defineMove({
  cues: ['Ribs towards your hips', 'Keep your neck long', 'Breathe out as you lift'],
  instructions: [
    'Lie on your back with your knees bent and your hands on your thighs.',
    'Breathe out and curl your head and shoulder blades off the mat.',
    'Let your hands slide towards your knees, and keep a gap under your chin.',
    'Lower slowly as you breathe in.',
  ],
  camera: { yaw: 80, pitch: 13 },
  poses: {
    down: { ...ON_BACK, at: [0, 0, 0.02], hands: onThighs(0.3) },
    curled: {
      rests: ['hips'],
      pelvis: { pitch: -98 },
      spine: { bend: 14, upper: 28 },
      head: { neck: 10, chin: 6 },
      hands: onThighs(0.6),
    },
  },
  steps: [
    { to: 'curled', seconds: 1.1, hold: 0.4 },
    { to: 'down', seconds: 1.3, hold: 0.2 },
  ],
});
