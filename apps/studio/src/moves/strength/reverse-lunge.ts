import { defineMove } from '../define';
import { ON_HIPS } from '../shared/hands';
import { FRONT_FOOT, LUNGE, rearFoot } from '../shared/lunging';
import { foot, FROM_THE_SIDE } from '../shared/standing';

export const move = defineMove({
  cues: ['Step back, lower straight', 'Front knee over your foot', 'Push through the front heel'],
  instructions: [
    'Stand tall with your hands on your hips.',
    'Take a long step back and lower that knee towards the floor.',
    'Press through your front heel to step back in.',
    'Change legs each time.',
  ],
  ...FROM_THE_SIDE,
  poses: {
    stand: { at: [0, 0.908, 0.32], feet: FRONT_FOOT, hands: ON_HIPS },
    swing: {
      at: [0.05, 0.87, 0.23],
      pelvis: { pitch: 11 },
      footR: foot(0.1, { z: -0.05, heel: 35, turn: 0, lift: 0.07 }),
    },
    touch: { at: [0.02, 0.725, 0.03], pelvis: { pitch: 17 }, spine: { bend: -7 }, footR: rearFoot(52) },
    low: LUNGE.low,
  },
  steps: [
    { to: 'swing', seconds: 0.45, pass: true },
    { to: 'touch', seconds: 0.4, pass: true },
    { to: 'low', seconds: 0.65, hold: 0.1 },
    { to: 'touch', seconds: 0.55, pass: true },
    { to: 'swing', seconds: 0.35, pass: true },
    { to: 'stand', seconds: 0.45, hold: 0.15 },
  ],
});
