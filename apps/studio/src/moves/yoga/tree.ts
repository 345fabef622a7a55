import type { Pose } from '../../motion/types';
import { defineMove } from '../define';
import { PRAYER } from '../shared/hands';
import { foot, FROM_THE_FRONT } from '../shared/standing';

const OVER_ONE_FOOT: Pose = { at: [-0.075, 0.911, 0.015], hands: PRAYER };

export const move = defineMove({
  cues: ['Fix your eyes on one spot', 'Keep your foot off the knee', 'Hips stay level'],
  instructions: [
    'Shift your weight onto one leg.',
    'Turn the other knee out and rest that sole on your inner calf, below the knee.',
    'Press foot and leg gently together.',
    'Bring your palms together and grow tall.',
  ],
  ...FROM_THE_FRONT,
  poses: {
    stand: { at: [0, 0.91, 0.015], feet: foot(0.07, { turn: 3 }), hands: PRAYER },
    lifting: { ...OVER_ONE_FOOT, footL: foot(0.08, { z: 0.09, heel: 40, turn: 30, lift: 0.04 }) },
    tree: {
      ...OVER_ONE_FOOT,
      footL: {
        on: 'otherShin',
        along: 0.33,
        face: 'in',
        gap: 0.08,
        knee: [1, 0, 0.55],
        point: 35,
        sickle: 25,
      },
    },
  },
  steps: [
    { to: 'lifting', seconds: 0.9, pass: true },
    { to: 'tree', seconds: 1.2 },
  ],
});
