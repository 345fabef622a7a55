import { defineMove } from '../define';
import { reaching } from '../shared/arms';
import { FROM_THE_CORNER, SQUAT_STANCE, squatting } from '../shared/standing';
import { lowerThenLift } from '../shared/tempo';

export const move = defineMove({
  cues: ['Knees follow your toes', 'Sit back, chest lifted', 'Press through your heels'],
  instructions: [
    'Stand with your feet a little wider than your hips, toes turned slightly out.',
    'Send your hips back and bend your knees, reaching your arms forward.',
    'Go as low as you can with your heels down and your back long.',
    'Breathe out and stand tall.',
  ],
  ...FROM_THE_CORNER,
  poses: {
    stand: { ...squatting(0), feet: SQUAT_STANCE, hands: reaching(4) },
    halfway: { ...squatting(0.45), hands: reaching(48) },
    low: { ...squatting(1), hands: reaching(90) },
  },
  steps: lowerThenLift('stand', 'halfway', 'low'),
});
