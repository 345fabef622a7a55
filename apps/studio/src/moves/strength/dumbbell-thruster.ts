import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { GRIP } from '../shared/arms';
import { FROM_THE_CORNER, SQUAT_STANCE, squatting } from '../shared/standing';

const grip = { palm: 'in', curl: GRIP } as const;
const racked = (lift: number): Hand => ({
  ...grip,
  upperArm: [0.3, lift - 1, 0.75],
  forearm: [-0.02, 1, 0.12],
});

export const move = defineMove({
  cues: ['Legs drive, arms finish', 'Chest up in the squat', 'Ribs down as you press'],
  instructions: [
    'Hold the dumbbells at your shoulders, palms facing in.',
    'Squat with your chest lifted.',
    'Stand up strongly and press the weights overhead in one movement.',
    'Lower them to your shoulders before the next squat.',
  ],
  ...FROM_THE_CORNER,
  dumbbells: 'pair',
  still: 'top',
  poses: {
    stand: { ...squatting(0.04), feet: SQUAT_STANCE, hands: racked(0.1) },
    halfway: { ...squatting(0.48), hands: racked(0.15) },
    low: { ...squatting(0.92), hands: racked(0.25) },
    drive: { hands: racked(0.75) },
    top: { ...squatting(0), hands: { ...grip, aim: [0.13, 1, 0.05], bend: 14, elbow: [0.4, 0, 1] } },
  },
  steps: [
    { to: 'halfway', seconds: 0.45, pass: true },
    { to: 'low', seconds: 0.5 },
    { to: 'halfway', seconds: 0.42, pass: true },
    { to: 'drive', seconds: 0.3, pass: true },
    { to: 'top', seconds: 0.43, hold: 0.15 },
    { to: 'stand', seconds: 0.75, pass: true },
  ],
});
