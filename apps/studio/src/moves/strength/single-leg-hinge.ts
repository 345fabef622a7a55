import { raised } from '../../motion/direction';
import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { ONE_LEG } from '../shared/one-leg';
import { FROM_THE_SIDE } from '../shared/standing';
import { lowerThenLift } from '../shared/tempo';

const balancing = (angle: number): Hand => ({ aim: raised(angle, 3), bend: 14, elbow: 'back', curl: 0.15 });

export const move = defineMove({
  cues: ['Long from head to heel', 'Keep your hips level', 'Soften your standing knee'],
  instructions: [
    'Stand on one leg with a soft knee.',
    'Tip forward from your hip as the other leg lifts behind you.',
    'Keep your hips facing the floor and your arms a little out for balance.',
    'Squeeze your seat to come back up.',
  ],
  ...FROM_THE_SIDE,
  poses: {
    tall: { ...ONE_LEG.tall, hands: balancing(14) },
    tipping: { ...ONE_LEG.tipping, hands: balancing(32) },
    level: { ...ONE_LEG.level, hands: balancing(50) },
  },
  steps: lowerThenLift('tall', 'tipping', 'level'),
});
