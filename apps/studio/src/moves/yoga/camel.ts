import { KNEE_HEIGHT } from '../../motion/leg';
import type { Hand } from '../../motion/types';
import { defineMove } from '../define';

const ON_LOWER_BACK: Hand = {
  on: 'pelvis',
  offset: [0.11, 0.13, -0.085],
  elbow: [0.3, 0, -1],
  palm: [-0.6, 0, 1],
  fingers: [0.1, -1, -0.25],
  curl: 0.08,
};

export const move = defineMove({
  cues: ['Lift your chest first', 'Hips over your knees', 'Keep your neck long'],
  instructions: [
    'Kneel tall with your knees hip-width apart, your toes tucked and your hands on your lower back.',
    'Lift your chest and arch back, keeping your hips over your knees.',
    'Reach for your heels only if your back feels easy.',
    'To come up, return your hands to your back and lead with your chest.',
  ],
  camera: { yaw: 80, pitch: 8 },
  anchor: 'knees',
  poses: {
    tall: {
      at: [0, KNEE_HEIGHT, 0.22],
      feet: { kneel: [0.095, 0.22], heel: 88 },
      hands: ON_LOWER_BACK,
      shoulders: { forward: -8 },
    },
    lifting: { sitBack: -4, pelvis: { pitch: -14 }, spine: { bend: -24 }, head: { chin: 4 } },
    camel: {
      sitBack: 5,
      pelvis: { pitch: -25 },
      spine: { bend: -32 },
      head: { neck: -12, chin: -6 },
      hands: {
        at: [0.135, 0.222, -0.17],
        fingers: [0, -1, -0.15],
        palm: 'in',
        elbow: [0.3, 0, -1],
        curl: 0.25,
      },
    },
  },
  steps: [
    { to: 'lifting', seconds: 1.4, pass: true },
    { to: 'camel', seconds: 1.4 },
  ],
});
