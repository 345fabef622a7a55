import { defineMove } from '../define';
import { reaching } from '../shared/arms';
import { foot, FROM_THE_SIDE } from '../shared/standing';
import { lowerThenLift } from '../shared/tempo';

export const move = defineMove({
  cues: ['Hips back, arms forward', 'Knee follows your toes', 'Only as low as you control'],
  instructions: [
    'Stand on one leg with the other knee bent behind you.',
    'Send your hips back and lower the free knee towards the floor, reaching forward for balance.',
    'Press through your standing foot to rise.',
  ],
  ...FROM_THE_SIDE,
  poses: {
    stand: {
      at: [-0.06, 0.9, 0.03],
      pelvis: { pitch: 4 },
      footL: { flex: 10, bend: 70 },
      footR: foot(0.07),
      hands: reaching(15),
    },
    halfway: {
      at: [-0.06, 0.77, -0.09],
      pelvis: { pitch: 30 },
      head: { neck: -9, chin: -7 },
      footL: { flex: 25, spread: 2, bend: 82 },
      hands: reaching(55),
    },
    low: {
      at: [-0.06, 0.6, -0.16],
      pelvis: { pitch: 47 },
      head: { neck: -15, chin: -12 },
      footL: { flex: 36, spread: 2, bend: 98 },
      hands: reaching(88),
    },
  },
  steps: lowerThenLift('stand', 'halfway', 'low'),
});
