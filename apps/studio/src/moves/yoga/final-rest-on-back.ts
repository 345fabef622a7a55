import type { Pose } from '../../motion/types';
import { defineMove } from '../define';
import { ON_BACK } from '../shared/supine';

const RESTING: Pose = {
  spine: { bend: 2 },
  feet: { flex: 2, spread: 7, turn: 25, bend: 4, point: 30, rests: true },
};

export const move = defineMove({
  cues: ['Let your body be heavy', 'Soften your face', 'Breathe naturally'],
  instructions: [
    'Lie on your back and slide your legs out long.',
    'Let your feet fall outwards and rest your arms a little away from you, palms up.',
    'Close your eyes if you like, and let your breath settle.',
    'Keep your knees bent if that is kinder to your back.',
  ],
  camera: { yaw: 68, pitch: 27 },
  poses: {
    bent: {
      ...ON_BACK,
      at: [0, 0, -0.05],
      feet: { ankle: [0.14, 0.56], knee: 'up', point: 25 },
      hands: { aim: [0.28, 0, 1], rests: true, elbow: [-0.6, -1, 0], palm: [-0.3, 1, 0], curl: 0.3 },
    },
    resting: RESTING,
    breathingIn: { ...RESTING, inhale: 0.4 },
  },
  inhale: 'breathingIn',
  steps: [{ to: 'resting', seconds: 2 }],
});
