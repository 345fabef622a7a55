import { raised } from '../../motion/direction';
import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { GRIP } from '../shared/arms';
import { foot, FROM_THE_FRONT, STANDING } from '../shared/standing';
import { liftThenLower } from '../shared/tempo';

const lifted = (angle: number): Hand => ({
  aim: raised(angle, 4 + angle / 5),
  bend: 12 + angle / 8,
  elbow: 'back',
  palm: raised(angle - 90),
  curl: GRIP,
});

export const move = defineMove({
  cues: ['Lift to shoulder height', 'Shoulders away from ears', 'Keep your elbows soft'],
  instructions: [
    'Stand tall with a light dumbbell in each hand.',
    'Lift your arms out to the sides and a little forward, elbows soft.',
    'Stop at shoulder height, then lower slowly.',
  ],
  ...FROM_THE_FRONT,
  dumbbells: 'pair',
  poses: {
    down: { ...STANDING, feet: foot(0.13), hands: lifted(13) },
    halfway: { hands: lifted(50) },
    top: { shoulders: { shrug: -3 }, hands: lifted(87) },
  },
  steps: liftThenLower('down', 'halfway', 'top'),
});
