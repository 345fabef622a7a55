import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { ALL_FOURS } from '../shared/all-fours';
import { palmDown } from '../shared/floor-hands';

const SUPPORT: Hand = { floor: [0.2, 0.4], turn: -25, elbow: [1, 0.5, -0.6] };

export const move = defineMove({
  cues: ['Hips stay over your knees', 'Turn from your ribs', 'Breathe out as you reach'],
  instructions: [
    'Start on all fours, with your hands under your shoulders and your knees under your hips.',
    'Slide one arm under the other, palm up.',
    'Let that shoulder and the side of your head sink towards the mat.',
    'Press into your other hand to come back up.',
  ],
  camera: { yaw: 62, pitch: 15 },
  anchor: 'knees',
  poses: {
    allFours: { ...ALL_FOURS, pelvis: { pitch: 81 }, handL: SUPPORT, handR: palmDown([0.17, 0.36]) },
    under: {
      pelvis: { pitch: 86 },
      spine: { bend: 4, twist: 14 },
      head: { turn: 15 },
      handL: SUPPORT,
      handR: { aim: [-0.7, -1, -0.3], bend: 92, elbow: [1, -0.5, -0.2], palm: [-0.5, 0.8, -0.5], curl: 0.1 },
    },
    threaded: {
      pelvis: { pitch: 120 },
      spine: { bend: 12, twist: 49 },
      head: { turn: 35, tilt: -26 },
      handL: SUPPORT,
      handR: { aim: [-1, 0, -0.15], bend: 12, rests: true, elbow: [0, -1, -0.7], palm: 'up', curl: 0.15 },
    },
  },
  steps: [
    { to: 'under', seconds: 0.9, pass: true },
    { to: 'threaded', seconds: 1.2, hold: 1 },
    { to: 'under', seconds: 1.1, pass: true },
    { to: 'allFours', seconds: 0.9, hold: 0.3 },
  ],
});
