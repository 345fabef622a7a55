import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { PLANK_LEG } from '../shared/plank';

const GRIP = { fingers: 'down', palm: 'in', curl: 0.9 } satisfies Partial<Hand>;

export const move = defineMove({
  cues: ['Keep your hips level', 'Elbow brushes your ribs', 'Wrists straight, feet wide'],
  instructions: [
    'Start in a plank with your feet wide, holding flat-sided dumbbells under your shoulders.',
    'Brace your middle and pull one dumbbell to your ribs.',
    'Keep your hips and shoulders facing the mat.',
    'Set it down softly, then change sides.',
  ],
  camera: { yaw: 52, pitch: 13 },
  dumbbells: 'pair',
  poses: {
    plank: {
      at: [0, 0.48, 0.055],
      pelvis: { pitch: 68.6 },
      feet: { ...PLANK_LEG, at: [0.22, 0, -0.74] },
      hands: { ...GRIP, at: [0.19, 0.118, 0.47], elbow: [0.15, 0, -1], straight: true },
    },
    rowed: {
      handL: { ...GRIP, at: [0.225, 0.44, 0.29], elbow: [0.15, 0.6, -1], shoulder: { forward: -8 } },
    },
  },
  steps: [
    { to: 'rowed', seconds: 1.05, hold: 0.35 },
    { to: 'plank', seconds: 1.25, hold: 0.35 },
  ],
});
