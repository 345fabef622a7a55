import { defineMove } from '../define';
import { weightInFront } from '../shared/arms';
import { FROM_THE_SIDE, hinged, STANDING } from '../shared/standing';
import { lowerThenLift } from '../shared/tempo';

export const move = defineMove({
  cues: ['Hips back, back long', 'Weights close to your legs', 'Squeeze your seat to stand'],
  instructions: [
    'Stand with soft knees and the dumbbells in front of your thighs.',
    'Send your hips back and slide the weights down your legs.',
    'Stop just below your knees, or before your back would round.',
    'Drive your hips forward to stand tall.',
  ],
  ...FROM_THE_SIDE,
  dumbbells: 'pair',
  poses: {
    stand: { ...STANDING, hands: weightInFront(0.27) },
    halfway: { ...hinged(38), hands: weightInFront(-0.03) },
    low: { ...hinged(76), hands: weightInFront(-0.16) },
  },
  steps: lowerThenLift('stand', 'halfway', 'low'),
});
