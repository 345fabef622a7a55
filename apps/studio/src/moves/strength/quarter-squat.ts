import { defineMove } from '../define';
import { reaching } from '../shared/arms';
import { foot, FROM_THE_CORNER, squatting } from '../shared/standing';
import { lowerThenLift } from '../shared/tempo';

export const move = defineMove({
  cues: ['Hips back, a small dip', 'Knees follow your toes', 'Heels stay down'],
  instructions: [
    'Stand with your feet a little wider than your hips.',
    'Send your hips back and bend your knees a little, as if perching on a high stool.',
    'Press through your feet and stand tall.',
  ],
  ...FROM_THE_CORNER,
  poses: {
    stand: { ...squatting(0), feet: foot(0.17, { turn: 12 }), hands: reaching(4) },
    halfway: { ...squatting(0.11), hands: reaching(42) },
    low: { ...squatting(0.29), hands: reaching(80) },
  },
  steps: lowerThenLift('stand', 'halfway', 'low'),
});
