import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { ON_BACK } from '../shared/supine';

const GRIP = { palm: [-0.55, 0, 1], curl: 0.9 } satisfies Partial<Hand>;

export const move = defineMove({
  cues: ['Wrists over your elbows', 'Breathe out as you press', 'Touch down softly'],
  instructions: [
    'Lie on your back with your knees bent and a dumbbell in each hand.',
    'Rest your upper arms on the floor, angled away from your sides, with your forearms upright.',
    'Press the weights up until they are over your chest.',
    'Lower slowly until your elbows touch the floor.',
  ],
  camera: { yaw: 68, pitch: 20 },
  dumbbells: 'pair',
  poses: {
    low: { ...ON_BACK, hands: { ...GRIP, upperArm: [0.72, -0.1, 0.69], forearm: 'up' } },
    pressed: { hands: { ...GRIP, aim: [0.04, 1, 0.1], bend: 10, elbow: [0.72, 0, 0.69] } },
  },
  steps: [
    { to: 'pressed', seconds: 1.1, hold: 0.25 },
    { to: 'low', seconds: 1.4, hold: 0.25 },
  ],
});
