import { defineMove } from '../define';
import { ON_HIPS } from '../shared/hands';
import { LUNGE } from '../shared/lunging';
import { FROM_THE_SIDE } from '../shared/standing';
import { lowerThenLift } from '../shared/tempo';

export const move = defineMove({
  cues: ['Lower straight down', 'Front knee over your foot', 'Keep your back heel lifted'],
  instructions: [
    'Stand with one foot a long step ahead, feet as wide as your hips.',
    'Bend both knees and lower the back one towards the floor.',
    'Press through your front foot to rise, leaving your feet where they are.',
  ],
  ...FROM_THE_SIDE,
  poses: { ...LUNGE, high: { ...LUNGE.high, hands: ON_HIPS } },
  steps: lowerThenLift('high', 'halfway', 'low'),
});
