import { defineMove } from '../define';
import { ON_HIPS } from '../shared/hands';
import { FROM_THE_FRONT, STANDING } from '../shared/standing';
import { SWEEP } from '../shared/sweep';

export const move = defineMove({
  cues: ['Reach up, then over', 'Chest faces forward', 'Weight on both feet'],
  instructions: [
    'Stand with your feet hip-width apart and one hand on your hip.',
    'Sweep the other arm up beside your ear.',
    'Grow tall, then lean gently towards the hand on your hip.',
    'Breathe into the side that is stretching.',
  ],
  ...FROM_THE_FRONT,
  poses: {
    tall: { ...STANDING, handL: SWEEP.low, handR: ON_HIPS },
    wide: { handL: SWEEP.level },
    up: { at: [0.01, 0.905, 0.02], spine: { side: 5 }, handL: SWEEP.high },
    over: { at: [0.045, 0.903, 0.02], pelvis: { roll: 3 }, spine: { side: 25 }, handL: SWEEP.over },
  },
  steps: [
    { to: 'wide', seconds: 0.7, pass: true },
    { to: 'up', seconds: 0.6, pass: true },
    { to: 'over', seconds: 1 },
  ],
});
