import { defineMove } from '../define';
import { GRIP } from '../shared/arms';
import { foot, FROM_THE_SIDE, hinged } from '../shared/standing';
import { liftThenLower } from '../shared/tempo';

const grip = { palm: 'in', curl: GRIP } as const;

export const move = defineMove({
  cues: ['Elbows to your back pockets', 'Keep your back long', 'Lower with control'],
  instructions: [
    'Tip forward from your hips with soft knees, dumbbells hanging under your shoulders.',
    'Pull them to your lower ribs, keeping your elbows close.',
    'Squeeze your shoulder blades, then lower slowly.',
  ],
  ...FROM_THE_SIDE,
  dumbbells: 'pair',
  poses: {
    hang: {
      ...hinged(58),
      feet: foot(0.13),
      hands: { ...grip, aim: [0.08, -1, 0], bend: 12, elbow: [0.2, 0, -1] },
    },
    halfway: { hands: { ...grip, upperArm: [0.2, -0.62, -0.8], forearm: [0.02, -1, 0.3] } },
    top: {
      shoulders: { forward: -8 },
      hands: { ...grip, upperArm: [0.25, 0.12, -1], forearm: [0.02, -1, 0.25] },
    },
  },
  steps: liftThenLower('hang', 'halfway', 'top'),
});
