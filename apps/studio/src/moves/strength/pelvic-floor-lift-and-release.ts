import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { ON_SIDE } from '../shared/side-lying';

const onLowerBelly = (depth: number): Hand => ({
  on: 'pelvis',
  offset: [0.095, 0.1, depth],
  elbow: [1, 0.3, -0.3],
  palm: [-0.25, 0, -1],
  fingers: [-1, -0.5, 0.25],
  curl: 0.12,
});

export const move = defineMove({
  cues: ['Breathe out and lift', 'Breathe in and let go', 'Keep your buttocks soft'],
  instructions: [
    'Lie on your side with your knees bent and one hand low on your belly.',
    'Breathe out and gently squeeze and lift inside, as if holding in wind and urine.',
    'Keep your buttocks, thighs and jaw relaxed. Very little shows from the outside.',
    'Breathe in and let go completely before the next lift.',
  ],
  camera: { yaw: 82, pitch: 22 },
  poses: {
    released: { ...ON_SIDE, inhale: 1, handR: onLowerBelly(0.11) },
    lifted: { inhale: 0, spine: { bend: 3 }, handR: onLowerBelly(0.095) },
  },
  steps: [
    { to: 'lifted', seconds: 2, hold: 1 },
    { to: 'released', seconds: 2.4, hold: 0.6 },
  ],
});
