import type { Foot } from '../../motion/types';
import { defineMove } from '../define';
import { onFingertips } from '../shared/floor-hands';
import { HALF_KNEELING } from '../shared/half-kneeling';

const FRONT_FOOT = { at: [0.1, 0, 0.752], knee: 'up' } satisfies Foot;

export const move = defineMove({
  cues: ['Hips over your back knee', 'Toes point up', 'Keep your back long'],
  instructions: [
    'Start in a low lunge with your fingertips on the floor or on a stack of books.',
    'Draw your hips back over your knee and straighten your front leg.',
    'Lift your toes and lean forward with a long back.',
    'Breathe into a gentle stretch behind your thigh.',
  ],
  camera: { yaw: -74, pitch: 10 },
  anchor: 'knees',
  poses: {
    lunge: {
      ...HALF_KNEELING,
      sitBack: -28,
      pelvis: { pitch: 47 },
      spine: { bend: 20 },
      footR: FRONT_FOOT,
      hands: onFingertips([0.24, 0.27]),
    },
    split: { sitBack: 0, pelvis: { pitch: 58 }, spine: { bend: 16 }, footR: { ...FRONT_FOOT, heel: -60 } },
  },
  steps: [{ to: 'split', seconds: 2.2 }],
});
