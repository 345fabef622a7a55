import { defineMove } from '../define';
import { weightInFront } from '../shared/arms';
import { ONE_LEG } from '../shared/one-leg';
import { FROM_THE_SIDE } from '../shared/standing';
import { lowerThenLift } from '../shared/tempo';

export const move = defineMove({
  cues: ['Long from head to heel', 'Weights under your shoulders', 'Keep your hips level'],
  instructions: [
    'Stand on one leg with a dumbbell in each hand.',
    'Tip forward from your hip as the other leg lifts behind you.',
    'Lower the weights past your knee, keeping your back long.',
    'Press through your standing foot to come back up.',
  ],
  ...FROM_THE_SIDE,
  dumbbells: 'pair',
  poses: {
    tall: { ...ONE_LEG.tall, hands: weightInFront(0.33) },
    tipping: { ...ONE_LEG.tipping, hands: weightInFront(-0.02) },
    level: { ...ONE_LEG.level, hands: weightInFront(-0.14) },
  },
  steps: lowerThenLift('tall', 'tipping', 'level'),
});
