import type { Foot } from '../../motion/types';
import { defineMove } from '../define';
import { OPEN_HIPS_LIFT } from '../shared/sitting';

const solesTogether = (kneeLift: number, sickle: number): Foot => ({
  ankle: [0.09, 0.17],
  knee: [1, kneeLift, 0],
  point: 25,
  sickle,
});

export const move = defineMove({
  cues: ['Sit tall', 'Let your knees fall open', 'No pushing or bouncing'],
  instructions: [
    'Sit tall and bring the soles of your feet together.',
    'Hold your ankles and let your knees fall outwards.',
    'Lift your chest and breathe slowly.',
    'Move your feet further away if your knees or hips feel strained.',
  ],
  camera: { yaw: 18, pitch: 17 },
  mat: 'sideways',
  poses: {
    kneesUp: {
      at: [0, 0, -0.14],
      rests: ['hips'],
      seat: OPEN_HIPS_LIFT,
      pelvis: { pitch: 4 },
      spine: { bend: 18 },
      feet: solesTogether(0.42, 22),
      hands: {
        hold: 'shin',
        along: 0.92,
        face: [-1, 0, 0.35],
        fingers: [0.35, -1, 1],
        elbow: [1, 0.3, -0.4],
        curl: 0.4,
      },
    },
    open: {
      pelvis: { pitch: 12 },
      spine: { bend: 2 },
      head: { neck: -5, chin: -3 },
      feet: solesTogether(0.2, 20),
    },
  },
  steps: [{ to: 'open', seconds: 2 }],
});
